/** On a phone each weight is its own family. */
export const interFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const defineTextStyle = (fontSize, lineHeight, weight, extraStyle) => ({
  fontSize,
  lineHeight,
  fontFamily: interFamilies[weight],
  ...extraStyle,
});

export const textStyles = {
  largeTitle: defineTextStyle(30, 44, 'bold', { letterSpacing: -0.7 }),
  headline: defineTextStyle(22, 28, 'bold', { letterSpacing: -0.3 }),
  dialogTitle: defineTextStyle(20, 26, 'bold', { letterSpacing: -0.3 }),
  header: defineTextStyle(17, 22, 'semibold'),
  rowTitle: defineTextStyle(16, 22, 'bold', { letterSpacing: -0.1 }),
  body: defineTextStyle(16, 22, 'regular'),
  subtitle: defineTextStyle(14, 20, 'regular'),
  button: defineTextStyle(14, 20, 'bold', { letterSpacing: 0.7, textTransform: 'uppercase' }),
  label: defineTextStyle(13, 18, 'medium'),
  section: defineTextStyle(12, 16, 'semibold', { letterSpacing: 0.7, textTransform: 'uppercase' }),
  metadata: defineTextStyle(12, 16, 'regular'),
  tag: defineTextStyle(12, 16, 'semibold'),
  tab: defineTextStyle(11, 16, 'medium'),
};

export const MAX_FONT_SCALE = 2;

export const durationsMs = { dialog: 180, transition: 220, snackbar: 4000 };
