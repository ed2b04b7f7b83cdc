import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import RadioMark from '../../../components/RadioMark';
import Touchable from '../../../components/Touchable';

const RestoreOption = ({ title, description, isSelected, onPress }) => (
  <Touchable
    role="radio"
    label={`${title}. ${description}`}
    aria-checked={isSelected}
    onPress={onPress}
    className={clsx(
      'flex-row gap-2.5 rounded-button',
      isSelected ? 'border-2 border-focus bg-accent-faint p-[11px]' : 'border border-outline p-3',
    )}
  >
    <RadioMark isSelected={isSelected} />
    <View className="flex-1">
      <AppText variant="rowTitle">{title}</AppText>
      <AppText variant="subtitle" color="secondary">
        {description}
      </AppText>
    </View>
  </Touchable>
);

export default RestoreOption;
