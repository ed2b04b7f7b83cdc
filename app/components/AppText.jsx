import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { interFamilies, MAX_FONT_SCALE, textStyles } from '../theme/tokens';

// Titles grow less than body text, as in the system's own text styles.
const MAX_SCALED_FONT_SIZE = 33;

const variantStyles = StyleSheet.create(textStyles);
const weightStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(interFamilies).map(([weight, fontFamily]) => [weight, { fontFamily }]),
  ),
);
const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

/** `variant` is a key of textStyles, `color` of the theme's colors and `weight` of interFamilies. */
const AppText = ({ variant = 'body', color = 'ink', weight, style, ...textProps }) => {
  const colorStyles = useColorStyles();
  return (
    <Text
      // `false` omits NativeWind's wrapper component, which only a className needs.
      cssInterop={textProps.className ? undefined : false}
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize,
      )}
      style={[variantStyles[variant], colorStyles[color], weightStyles[weight], style]}
      {...textProps}
    />
  );
};

export default memo(AppText);
