import { View } from 'react-native';
import { colors } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const OUTLINED = { fill: colors.surface, text: colors.ink, border: colors.outline };

/** A pressable pill, 32 points high inside a 44-point target. `palette` is { fill, text, border }. */
const Chip = ({ text, palette = OUTLINED, dotColor, icon, trailingIcon, ...touchableProps }) => (
  <Touchable
    label={text}
    android_ripple={null}
    className="min-h-11 max-w-full justify-center"
    {...touchableProps}
  >
    <View
      className="min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3"
      style={{ backgroundColor: palette.fill, borderColor: palette.border ?? palette.fill }}
    >
      {icon && <Icon name={icon} size={16} color={palette.text} />}
      {dotColor && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotColor }} />}
      <AppText
        variant="subtitle"
        weight="medium"
        numberOfLines={1}
        className="shrink"
        style={{ color: palette.text }}
      >
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={palette.text} />}
    </View>
  </Touchable>
);

export default Chip;
