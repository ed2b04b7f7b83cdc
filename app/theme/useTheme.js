import { createContext, useContext } from 'react';
import { LIGHT_PALETTE } from './palettes';

export const ThemeContext = createContext(LIGHT_PALETTE);

/** Returns the current palette: { scheme, colors, shadows, tagColors }. */
export function useTheme() {
  return useContext(ThemeContext);
}
