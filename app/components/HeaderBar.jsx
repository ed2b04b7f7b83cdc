import { clsx } from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The area under the status bar that both kinds of header share. */
const HeaderBar = ({ hasDivider = true, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx('bg-surface', hasDivider && 'border-b border-divider')}
      style={{ paddingTop: insets.top }}
    >
      {children}
    </View>
  );
};

export default HeaderBar;
