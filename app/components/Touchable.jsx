import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { colors } from '../theme/tokens';

const RIPPLE = { color: `${colors.primaryPressed}80`, foreground: true };

/** The base of every control. An async `onPress` runs once at a time and its failure is shown. */
const Touchable = ({ label, onPress, isDisabled = false, className, ...pressableProps }) => {
  const handlePress = useGuardedAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      android_ripple={RIPPLE}
      onPress={() => handlePress()}
      className={clsx('android:overflow-hidden active:opacity-70', className)}
      {...pressableProps}
    />
  );
};

export default Touchable;
