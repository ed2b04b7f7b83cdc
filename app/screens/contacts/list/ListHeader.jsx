import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import TabHeader from '../../../components/TabHeader';

const ListHeader = ({ onSelect, onAdd }) => (
  <TabHeader
    title="Contacts"
    hasDivider={false}
    action={
      <View className="flex-row">
        <Button label="Select" variant="text" size="small" onPress={onSelect} />
        <Button label="Add" icon="plus" variant="tonal" size="small" onPress={onAdd} />
      </View>
    }
  />
);

export default memo(ListHeader);
