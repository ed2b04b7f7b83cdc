import { StyleSheet } from 'react-native';
import { memoize } from '../utils/memoize';
import { useTheme } from './useTheme';

/**
 * Returns a hook for the style sheet of `listStyles(palette)`, which is created once per palette.
 * A constant style is much quicker to apply than a new object in each render.
 */
export function createThemedStyles(listStyles) {
  const getStyles = memoize((palette) => StyleSheet.create(listStyles(palette)));
  return function useThemedStyles() {
    return getStyles(useTheme());
  };
}

/** Like `createThemedStyles`, for `listStyles({ fill, text, dot })`. The hook takes a color's name. */
export function createTagColorStyles(listStyles) {
  const getSheets = memoize(({ tagColors }) =>
    Object.fromEntries(
      Object.entries(tagColors).map(([name, colors]) => [
        name,
        StyleSheet.create(listStyles(colors)),
      ]),
    ),
  );
  return function useTagColorStyles(colorName) {
    return getSheets(useTheme())[colorName];
  };
}
