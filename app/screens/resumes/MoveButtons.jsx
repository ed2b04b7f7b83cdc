import { View } from 'react-native';
import MoveButton from './MoveButton';

/** Up and down buttons for the item at `index` of `count`. `onMove` gets the offset, -1 or 1. */
const MoveButtons = ({ itemName, index, count, onMove }) => (
  <View className="flex-row">
    <MoveButton
      direction="up"
      itemName={itemName}
      isDisabled={index === 0}
      onPress={() => onMove(-1)}
    />
    <MoveButton
      direction="down"
      itemName={itemName}
      isDisabled={index === count - 1}
      onPress={() => onMove(1)}
    />
  </View>
);

export default MoveButtons;
