import { Text } from 'react-native';
import { interFamilies, textStyles } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MAX_FONT_SCALE = 2;
// Titles grow less than body text, as in the system's own text styles.
const MAX_SCALED_FONT_SIZE = 33;

/** `variant` is a key of textStyles, `color` of the theme's colors and `weight` of interFamilies. */
const AppText = ({ variant = 'body', color = 'ink', weight, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize,
      )}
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
