import { clsx } from 'clsx';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color = 'secondary', size = 22, className, ...touchableProps }) => (
  <Touchable
    className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
    {...touchableProps}
  >
    <Icon name={icon} size={size} color={touchableProps.isDisabled ? 'outline' : color} />
  </Touchable>
);

export default IconButton;
