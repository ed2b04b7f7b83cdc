import { clsx } from 'clsx';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

// Below this swatch size, adjacent labels would overlap.
const MIN_FULL_LABEL_SIZE = 44;

const ThemeOption = ({ theme, size, monogram, isSelected, onPress }) => (
  <Touchable
    role="radio"
    label={theme.label}
    aria-checked={isSelected}
    onPress={onPress}
    className="flex-1 items-center gap-1 rounded-button pt-1"
  >
    <View
      aria-hidden
      className={clsx(
        'rounded-[16px] border-2 p-0.5',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-button"
        style={{ width: size, height: size }}
      >
        <theme.Swatch size={size} monogram={monogram} />
        <View className="absolute inset-0 rounded-button border border-swatch-outline" />
      </View>
      {isSelected && (
        <View className="absolute -right-1 -top-1.5 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-surface bg-primary">
          <Icon name="check-bold" size={12} color="onLight" />
        </View>
      )}
    </View>
    <AppText
      variant="metadata"
      weight={isSelected ? 'semibold' : 'medium'}
      color={isSelected ? 'accent' : 'secondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={size < MIN_FULL_LABEL_SIZE && { fontSize: 11 }}
    >
      {theme.shortLabel}
    </AppText>
  </Touchable>
);

export default ThemeOption;
