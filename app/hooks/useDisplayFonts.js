import { useFonts } from 'expo-font';

import { DISPLAY_FONT_SOURCES } from '../theme/fonts';

/** Loads the fonts of cards and resume thumbnails. Returns true once text in them may be drawn. */
export function useDisplayFonts() {
  const [areLoaded, error] = useFonts(DISPLAY_FONT_SOURCES);
  // After an error the text appears in the system font.
  return areLoaded || Boolean(error);
}
