// CommonJS, because tailwind.config.js loads this file without Babel.

/** Semantic colors. Each is also a Tailwind color: `accentSoft` is `bg-accent-soft`. */
const colors = {
  background: '#F3F4F6', // gray-100
  surface: '#FFFFFF',
  surfaceMuted: '#F9FAFB', // gray-50
  ink: '#111827', // gray-900
  inkStrong: '#030712', // gray-950
  secondary: '#4B5563', // gray-600
  muted: '#6B7280', // gray-500
  divider: '#E5E7EB', // gray-200
  outline: '#D1D5DB', // gray-300
  outlineStrong: '#9CA3AF', // gray-400
  primary: '#F97316', // orange-500
  primaryPressed: '#FDBA74', // orange-300
  focus: '#EA580C', // orange-600
  accent: '#C2410C', // orange-700
  accentStrong: '#9A3412', // orange-800
  accentSoft: '#FFEDD5', // orange-100
  accentFaint: '#FFF7ED', // orange-50
  danger: '#DC2626', // red-600
  dangerText: '#B91C1C', // red-700
  dangerSoft: '#FEE2E2', // red-100
  warningText: '#92400E', // amber-800
  warningOutline: '#FBBF24', // amber-400
  warningSoft: '#FEF3C7', // amber-100
  warningFaint: '#FFFBEB', // amber-50
  success: '#15803D', // green-700
  successSoft: '#DCFCE7', // green-100
  successOnDark: '#4ADE80', // green-400
  dangerOnDark: '#F87171', // red-400
};

/** On a phone each weight is its own family. */
const interFamilies = {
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

const textStyles = {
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

/** Values of the `boxShadow` style. */
const shadows = {
  surface: '0px 1px 2px rgba(17, 24, 39, 0.06)',
  thumbnail: '0px 1px 3px rgba(17, 24, 39, 0.25)',
  button: '0px 2px 4px rgba(17, 24, 39, 0.16)',
  card: '0px 4px 12px rgba(17, 24, 39, 0.14)',
  floating: '0px 8px 20px rgba(17, 24, 39, 0.2)',
  dialog: '0px 16px 40px rgba(17, 24, 39, 0.25)',
};

const durationsMs = { dialog: 180, transition: 220, snackbar: 4000 };

module.exports = { colors, durationsMs, interFamilies, shadows, textStyles };
