import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { interFamilies, MAX_FONT_SCALE, textStyles } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

// Titles grow less than body text, as in the system's own text styles.
const MAX_SCALED_FONT_SIZE = 33;

const variantStyles = StyleSheet.create(textStyles);
const weightStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(interFamilies).map(([weight, fontFamily]) => [weight, { fontFamily }]),
  ),
);

/** `variant` is a key of textStyles, `color` of the theme's colors and `weight` of interFamilies. */
const AppText = ({ variant = 'body', color = 'ink', weight, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      // `false` omits NativeWind's wrapper component, which only a className needs.
      cssInterop={textProps.className ? undefined : false}
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize,
      )}
      style={[variantStyles[variant], { color: colors[color] }, weightStyles[weight], style]}
      {...textProps}
    />
  );
};

export default memo(AppText);
