import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { getColorVariableName } from './palettes';
import { ThemeContext } from './useTheme';

const createVariableStyle = (colors) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [getColorVariableName(token), color]),
    ),
  );

/**
 * Supplies `palette` to `useTheme` and, as CSS variables, to the color classes.
 * A new `palette` recolors `children` without remounting them.
 */
const ThemeProvider = ({ palette, children }) => {
  const variableStyle = useMemo(() => createVariableStyle(palette.colors), [palette]);
  return (
    <ThemeContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={variableStyle}>
        {children}
      </View>
    </ThemeContext>
  );
};

export default ThemeProvider;
