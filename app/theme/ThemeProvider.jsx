import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { DARK_PALETTE, getColorVariableName, LIGHT_PALETTE } from './palettes';
import SystemBars from './SystemBars';
import { ThemeContext } from './useTheme';

const createVariableStyle = (colors) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [getColorVariableName(token), color]),
    ),
  );

/**
 * Supplies the palette of `scheme` to `useTheme` and, as CSS variables, to the color classes.
 * A new `scheme` recolors `children` without remounting them.
 */
const ThemeProvider = ({ scheme, children }) => {
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const variableStyle = useMemo(() => createVariableStyle(palette.colors), [palette]);
  return (
    <ThemeContext value={palette}>
      <SystemBars scheme={palette.scheme} />
      <View className="flex-1" style={variableStyle}>
        {children}
      </View>
    </ThemeContext>
  );
};

export default ThemeProvider;
