import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import TabHeader from '../../../components/TabHeader';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

const ListHeader = ({ onSelect, onAdd }) => {
  const addIcon = useIsNarrow() ? undefined : 'plus';
  return (
    <TabHeader
      title="Contacts"
      hasDivider={false}
      action={
        <View className="flex-row">
          <Button label="Select" variant="text" size="small" onPress={onSelect} />
          <Button label="Add" icon={addIcon} variant="tonal" size="small" onPress={onAdd} />
        </View>
      }
    />
  );
};

export default memo(ListHeader);
