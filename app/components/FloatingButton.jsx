import { View } from 'react-native';
import { useSnackbarClearance } from '../hooks/useSnackbarClearance';
import Button from './Button';

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const FloatingButton = (buttonProps) => {
  const handleLayout = useSnackbarClearance();
  return (
    <View className="absolute bottom-0 right-4 pb-4" onLayout={handleLayout}>
      <Button size="floating" {...buttonProps} />
    </View>
  );
};

export default FloatingButton;
