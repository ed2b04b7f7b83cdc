import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

const DetailRow = ({ icon, label, text, isSelectable = false }) => (
  <View className="min-h-[54px] flex-row gap-3 px-4 py-2">
    <View className="pt-2">
      <Icon name={icon} size={20} color="muted" />
    </View>
    <View className="min-w-0 flex-1">
      <AppText variant="metadata" color="muted">
        {label}
      </AppText>
      <AppText selectable={isSelectable}>{text}</AppText>
    </View>
  </View>
);

export default memo(DetailRow);
