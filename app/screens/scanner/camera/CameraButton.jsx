import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

/** A round button over the camera, with an optional caption `text`. */
const CameraButton = ({ icon, text, isActive = false, ...touchableProps }) => (
  <Touchable
    label={text}
    android_ripple={null}
    className={clsx('items-center gap-1', text && 'w-24')}
    {...touchableProps}
  >
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        text ? 'h-12 w-12' : 'h-11 w-11',
        isActive ? 'bg-primary' : 'bg-inverse',
      )}
    >
      <Icon name={icon} size={24} color={isActive ? 'onLight' : 'onDark'} />
    </View>
    {text && (
      <AppText
        variant="metadata"
        weight="medium"
        color="onDark"
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {text}
      </AppText>
    )}
  </Touchable>
);

export default CameraButton;
