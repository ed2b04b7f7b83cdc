import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Leaves room for the focused field's error message above the keyboard.
const KEYBOARD_CLEARANCE = 56;

/**
 * A screen's scrolling content with the standard margins. It keeps the focused field above the
 * keyboard; `hasInputs={false}` saves the cost of mounting that behavior. `isAboveBar` is true when
 * a footer or the tab bar already covers the home indicator.
 */
const ScrollArea = ({ hasInputs = true, isAboveBar = false, children, ...scrollViewProps }) => {
  const insets = useSafeAreaInsets();
  const Scroller = hasInputs ? KeyboardAwareScrollView : ScrollView;
  return (
    <Scroller
      {...(hasInputs && { bottomOffset: KEYBOARD_CLEARANCE })}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: isAboveBar ? 0 : insets.bottom }}
      {...scrollViewProps}
    >
      <View className="grow gap-3 px-4 pb-4 pt-3">{children}</View>
    </Scroller>
  );
};

export default ScrollArea;
