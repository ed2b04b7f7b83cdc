import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

/** A row of the preview that opens a dialog. `children` stand before its chevron. */
const ImportListRow = ({ text, label = text, onPress, children }) => (
  <Touchable
    label={label}
    onPress={onPress}
    className="min-h-12 flex-row items-center gap-2 py-2.5 pl-4 pr-3"
  >
    <AppText numberOfLines={2} className="flex-1">
      {text}
    </AppText>
    {children && <View className="max-w-[55%]">{children}</View>}
    <Icon name="chevron-right" color="muted" />
  </Touchable>
);

export default ImportListRow;
