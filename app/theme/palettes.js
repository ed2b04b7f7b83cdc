// CommonJS, because tailwind.config.js loads this file without Babel.

/** Semantic colors. Each is also a Tailwind color: `accentSoft` is `bg-accent-soft`. */
const colors = {
  background: '#F3F4F6', // gray-100
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF', // Dialogs and the selected segment
  surfaceMuted: '#F9FAFB', // gray-50
  inverse: '#111827', // The snackbar
  paper: '#FFFFFF', // The QR tile and resume pages
  onDark: '#FFFFFF', // Text and marks on the camera, danger, inverse and color swatches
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
  dangerOutline: '#DC2626', // red-600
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
  scrim: '#03071280', // Behind a dialog
  scrimStrong: '#030712CC', // Behind text on the camera
  pressOverlay: '#FDBA7480', // The ripple and a held crop handle
  sweep: '#F9731626', // Over a card during recognition
  swatchOutline: '#0000001A',
  imageOutline: 'transparent', // Around a card image
  groundShadow: '#111827', // Under My Card
  cardGlow: 'transparent', // Behind My Card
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

/** The colors of a tag chip, by the `name` of a TAG_COLORS entry. */
const tagColors = {
  red: { fill: '#FEE2E2', text: '#991B1B', dot: '#DC2626' },
  amber: { fill: '#FEF3C7', text: '#92400E', dot: '#D97706' },
  green: { fill: '#DCFCE7', text: '#166534', dot: '#16A34A' },
  teal: { fill: '#CCFBF1', text: '#115E59', dot: '#0D9488' },
  blue: { fill: '#DBEAFE', text: '#1E40AF', dot: '#2563EB' },
  violet: { fill: '#EDE9FE', text: '#5B21B6', dot: '#7C3AED' },
  pink: { fill: '#FCE7F3', text: '#9D174D', dot: '#DB2777' },
  gray: { fill: '#F3F4F6', text: '#1F2937', dot: '#4B5563' },
};

/** `scheme` is 'light' or 'dark', and selects the look of the status bar and the iOS calendar. */
const LIGHT_PALETTE = { scheme: 'light', colors, shadows, tagColors };

const getColorClassName = (token) =>
  token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const getColorVariableName = (token) => `--color-${getColorClassName(token)}`;

module.exports = { getColorClassName, getColorVariableName, LIGHT_PALETTE };
