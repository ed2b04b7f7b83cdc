import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

const CameraButton = ({ icon, text, isActive = false, ...touchableProps }) => (
  <Touchable
    label={text}
    android_ripple={null}
    className="w-24 items-center gap-1"
    {...touchableProps}
  >
    <View
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        isActive ? 'bg-accent-soft' : 'bg-background',
      )}
    >
      <Icon name={icon} size={24} color={isActive ? 'accent' : 'ink'} />
    </View>
    <AppText
      variant="metadata"
      weight="medium"
      color={isActive ? 'accent' : 'secondary'}
      maxFontSizeMultiplier={1.3}
      className="text-center"
    >
      {text}
    </AppText>
  </Touchable>
);

export default CameraButton;
