import { View } from 'react-native';
import AppText from '../components/AppText';
import DividedList from '../components/DividedList';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Dialog from './Dialog';

/** A list of choices; one tap answers with its value. `options` holds { value, label, icon, description? }. */
const OptionDialog = ({ options, selectedValue, onAnswer, ...dialogProps }) => (
  <Dialog onClose={() => onAnswer(null)} {...dialogProps}>
    <View className="-mx-5">
      <DividedList inset={54}>
        {options.map(({ value, label, icon, description }) => (
          <Touchable
            key={value}
            label={label}
            accessibilityHint={description}
            aria-selected={value === selectedValue}
            onPress={() => onAnswer(value)}
            className="min-h-12 flex-row items-center gap-3 px-5 py-2.5"
          >
            <Icon name={icon} color="accent" />
            <View className="flex-1">
              <AppText weight={description ? 'semibold' : 'regular'} className="text-left">
                {label}
              </AppText>
              {description && (
                <AppText variant="subtitle" color="secondary">
                  {description}
                </AppText>
              )}
            </View>
            {value === selectedValue && <Icon name="check" color="accent" />}
          </Touchable>
        ))}
      </DividedList>
    </View>
  </Dialog>
);

export default OptionDialog;
