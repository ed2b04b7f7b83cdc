import { useFonts } from 'expo-font';

import { DISPLAY_FONT_SOURCES } from '../theme/fonts';

/**
 * Loads the display fonts among the first render's `fontNames`. Returns true once text in them may
 * be drawn.
 */
export function useDisplayFonts(fontNames) {
  const sources = Object.entries(DISPLAY_FONT_SOURCES).filter(([name]) => fontNames.includes(name));
  const [areLoaded, error] = useFonts(Object.fromEntries(sources));
  // After an error the text appears in the system font.
  return areLoaded || Boolean(error);
}
