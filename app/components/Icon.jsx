/** @jsxImportSource react */
import CODE_POINTS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../theme/useTheme';

const MISSING_CODE_POINT = '?'.codePointAt(0);

const styles = StyleSheet.create({ glyph: { fontFamily: 'MaterialDesignIcons' } });

/**
 * A decorative icon. `color` is a color token or a hex value. Startup loads the font, which the
 * library's own component would check again for each icon.
 */
const Icon = ({ name, size = 22, color = 'secondary' }) => {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] ?? color }]}
    >
      {String.fromCodePoint(CODE_POINTS[name] ?? MISSING_CODE_POINT)}
    </Text>
  );
};

export default memo(Icon);
