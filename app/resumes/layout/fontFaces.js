const INTER = { family: 'Inter', fallback: 'Helvetica, Arial, sans-serif' };
const SOURCE_SERIF = { family: 'Source Serif 4', fallback: 'Georgia, serif' };
const CORMORANT = { family: 'Cormorant Garamond', fallback: 'Georgia, serif' };

/** The embedded faces. `variant` is the face's name in its @expo-google-fonts package. */
export const FONT_FACES = {
  inter300: { ...INTER, variant: '300Light' },
  inter400: { ...INTER, variant: '400Regular' },
  inter500: { ...INTER, variant: '500Medium' },
  inter600: { ...INTER, variant: '600SemiBold' },
  inter700: { ...INTER, variant: '700Bold' },
  sourceSerif400: { ...SOURCE_SERIF, variant: '400Regular' },
  sourceSerif400Italic: { ...SOURCE_SERIF, variant: '400Regular_Italic' },
  sourceSerif500: { ...SOURCE_SERIF, variant: '500Medium' },
  sourceSerif600: { ...SOURCE_SERIF, variant: '600SemiBold' },
  cormorant600: { ...CORMORANT, variant: '600SemiBold' },
};

/** Faces that only own cards use. They have metrics, and no resume embeds them. */
export const CARD_ONLY_FACES = {
  cormorant500Italic: { ...CORMORANT, variant: '500Medium_Italic' },
  jetBrainsMono400: { family: 'JetBrains Mono', variant: '400Regular' },
  jetBrainsMono700: { family: 'JetBrains Mono', variant: '700Bold' },
};

/** Font metrics are stored in these units. */
export const UNITS_PER_EM = 1000;

/** Returns "Inter_400Regular": the name of the font file, and of the family in the app. */
export const getFontName = ({ family, variant }) => `${family.replaceAll(' ', '')}_${variant}`;
