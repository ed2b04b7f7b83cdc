import { clsx } from 'clsx';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';

const MoveButton = ({ direction, itemName, isDisabled, onPress }) => (
  <Touchable
    label={`Move ${itemName} ${direction}`}
    isDisabled={isDisabled}
    onPress={onPress}
    className="h-11 w-11 items-center justify-center rounded-button"
  >
    <View
      className={clsx(
        'h-9 w-9 items-center justify-center rounded-input',
        isDisabled ? 'bg-surface-muted' : 'border border-outline',
      )}
    >
      <Icon name={`arrow-${direction}`} size={18} color={isDisabled ? 'outline' : 'ink'} />
    </View>
  </Touchable>
);

export default MoveButton;
