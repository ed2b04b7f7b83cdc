import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarClearance } from '../hooks/useSnackbarClearance';

const MIN_BOTTOM_PADDING = 12;

/** The bar that holds a screen's main actions, clear of the home indicator. */
const Footer = ({ children }) => {
  const insets = useSafeAreaInsets();
  const handleLayout = useSnackbarClearance();
  return (
    <View
      className="gap-2.5 border-t border-divider bg-surface px-4 pt-3"
      onLayout={handleLayout}
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
};

export default Footer;
