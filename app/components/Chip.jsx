import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pressable pill, 32 points high inside a 44-point target. `palette` is { fill, text, border }. */
const Chip = ({ text, palette, dotColor, icon, trailingIcon, ...touchableProps }) => {
  const { colors } = useTheme();
  const outlinedPalette = { fill: colors.surface, text: colors.ink, border: colors.outline };
  const { fill, text: textColor, border = fill } = palette ?? outlinedPalette;
  return (
    <Touchable
      label={text}
      android_ripple={null}
      className="min-h-11 max-w-full justify-center"
      {...touchableProps}
    >
      <View
        className="min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3"
        style={{ backgroundColor: fill, borderColor: border }}
      >
        {icon && <Icon name={icon} size={16} color={textColor} />}
        {dotColor && (
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotColor }} />
        )}
        <AppText
          variant="subtitle"
          weight="medium"
          numberOfLines={1}
          className="shrink"
          style={{ color: textColor }}
        >
          {text}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={textColor} />}
      </View>
    </Touchable>
  );
};

export default Chip;
