import { Text } from 'react-native';
import { colors, interFamilies, textStyles } from '../theme/tokens';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of textStyles, `color` of colors and `weight` of interFamilies. */
const AppText = ({ variant = 'body', color = 'ink', weight, style, ...textProps }) => (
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

export default AppText;
