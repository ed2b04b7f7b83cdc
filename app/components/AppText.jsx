import { Text } from 'react-native';
import { interFamilies, textStyles } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of textStyles, `color` of the theme's colors and `weight` of interFamilies. */
const AppText = ({ variant = 'body', color = 'ink', weight, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: interFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
