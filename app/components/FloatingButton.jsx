import { useContext } from 'react';
import { View } from 'react-native';
import { BottomSnackbarContext } from '../hooks/useOverlays';
import Button from './Button';

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const BOTTOM_MARGIN = 16;
const BOTTOM_MARGIN_ABOVE_SNACKBAR = 84;

const FloatingButton = (buttonProps) => {
  const bottom = useContext(BottomSnackbarContext) ? BOTTOM_MARGIN_ABOVE_SNACKBAR : BOTTOM_MARGIN;
  return (
    <View className="absolute right-4" style={{ bottom }}>
      <Button size="floating" {...buttonProps} />
    </View>
  );
};

export default FloatingButton;
