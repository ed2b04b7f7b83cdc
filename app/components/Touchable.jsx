import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useTheme } from '../theme/useTheme';

/** The base of buttons and rows. An async `onPress` runs once at a time and its failure is shown. */
const Touchable = ({ label, onPress, isDisabled = false, className, ...pressableProps }) => {
  const { colors } = useTheme();
  const handlePress = useGuardedAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      android_ripple={{ color: colors.pressOverlay, foreground: true }}
      onPress={() => handlePress()}
      className={clsx('android:overflow-hidden active:opacity-70', className)}
      {...pressableProps}
    />
  );
};

export default Touchable;
