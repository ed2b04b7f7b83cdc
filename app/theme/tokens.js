// CommonJS, because tailwind.config.js loads this file without Babel.
const tailwindColors = require('tailwindcss/colors');

const { amber, gray, green, orange, red, white } = tailwindColors;

/** Semantic colors. Each is also a Tailwind color: `accentSoft` is `bg-accent-soft`. */
const colors = {
  background: gray[100],
  surface: white,
  surfaceMuted: gray[50],
  ink: gray[900],
  inkStrong: gray[950],
  secondary: gray[600],
  muted: gray[500],
  divider: gray[200],
  outline: gray[300],
  outlineStrong: gray[400],
  primary: orange[500],
  primaryPressed: orange[300],
  focus: orange[600],
  accent: orange[700],
  accentStrong: orange[800],
  accentSoft: orange[100],
  accentFaint: orange[50],
  danger: red[600],
  dangerText: red[700],
  dangerSoft: red[100],
  warningText: amber[800],
  warningOutline: amber[400],
  warningSoft: amber[100],
  warningFaint: amber[50],
  success: green[700],
  successSoft: green[100],
  successOnDark: green[400],
  dangerOnDark: red[400],
};

/** On a phone each weight is its own family. `semibold` is the class `font-inter-semibold`. */
const interFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Values of the `boxShadow` style. */
const shadows = {
  surface: '0px 1px 2px rgba(17, 24, 39, 0.06)',
  button: '0px 2px 4px rgba(17, 24, 39, 0.16)',
  card: '0px 4px 12px rgba(17, 24, 39, 0.14)',
  floating: '0px 8px 20px rgba(17, 24, 39, 0.2)',
  dialog: '0px 16px 40px rgba(17, 24, 39, 0.25)',
};

const durationsMs = { transition: 220, snackbar: 4000 };

module.exports = { colors, durationsMs, interFamilies, shadows };
