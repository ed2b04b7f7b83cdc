import { clsx } from 'clsx';
import { View } from 'react-native';
import Icon from './Icon';

const TONES = {
  accent: { className: 'bg-accent-soft', color: 'accent' },
  danger: { className: 'bg-danger-soft', color: 'dangerText' },
  success: { className: 'bg-success-soft', color: 'success' },
};

const SHAPES = {
  tile: { className: 'h-9 w-9 rounded-input', iconSize: 20 },
  circle: { className: 'h-12 w-12 rounded-full', iconSize: 24 },
};

const IconBadge = ({ icon, tone = 'accent', shape = 'tile' }) => (
  <View
    className={clsx('items-center justify-center', TONES[tone].className, SHAPES[shape].className)}
  >
    <Icon name={icon} size={SHAPES[shape].iconSize} color={TONES[tone].color} />
  </View>
);

export default IconBadge;
