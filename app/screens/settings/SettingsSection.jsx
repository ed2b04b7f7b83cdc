import { View } from 'react-native';
import DividedList from '../../components/DividedList';
import SectionLabel from '../../components/SectionLabel';
import Surface from '../../components/Surface';

const ICON_ROW_INSET = 66;

const SettingsSection = ({ title, dividerInset = ICON_ROW_INSET, children }) => (
  <View className="mt-1 gap-2">
    <SectionLabel>{title}</SectionLabel>
    <Surface>
      <DividedList inset={dividerInset}>{children}</DividedList>
    </Surface>
  </View>
);

export default SettingsSection;
