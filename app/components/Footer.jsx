import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** The bar that holds a screen's main actions, clear of the home indicator. */
const Footer = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-divider bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
};

export default Footer;
