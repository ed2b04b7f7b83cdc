import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import RadioMark from '../../../components/RadioMark';
import Touchable from '../../../components/Touchable';

/** While selected, the option shows `note` and `children` instead of `description`. */
const RestoreOption = ({ title, note, description, isSelected, onPress, children }) => (
  <View
    className={clsx(
      'overflow-hidden rounded-button',
      isSelected ? 'border-2 border-focus bg-accent-faint' : 'border border-outline p-px',
    )}
  >
    <Touchable
      role="radio"
      label={`${title}. ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 flex-row gap-2.5 p-[11px]"
    >
      <RadioMark isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="rowTitle">{title}</AppText>
          {isSelected && (
            <AppText variant="metadata" color="secondary">
              {note}
            </AppText>
          )}
        </View>
        {!isSelected && (
          <AppText variant="subtitle" color="secondary">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
    {isSelected && <View className="gap-2.5 px-[11px] pb-[11px]">{children}</View>}
  </View>
);

export default RestoreOption;
