import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';

/** A grid of choices, three a row. `options` holds { value, label }. */
const PickerGrid = ({ options, selectedValue, onSelect }) => (
  <View className="-m-1 flex-row flex-wrap">
    {options.map(({ value, label }) => (
      <View key={value} className="w-1/3 p-1">
        <Touchable
          label={label}
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          className={clsx(
            'min-h-11 items-center justify-center rounded-input',
            value === selectedValue ? 'bg-primary' : 'bg-background',
          )}
        >
          <AppText weight={value === selectedValue ? 'bold' : 'medium'} maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </Touchable>
      </View>
    ))}
  </View>
);

export default PickerGrid;
