// CommonJS, because tailwind.config.js loads this file without Babel.

/** The colors that are the same in both schemes. */
const FIXED_COLORS = {
  backdrop: '#030712', // Behind the camera, the crop editor and an enlarged photo
  paper: '#FFFFFF', // The QR tile and resume pages
  onDark: '#FFFFFF', // Text and marks on the camera, danger, inverse and color swatches
  onLight: '#030712', // Text and marks on primary, paper and white controls
  primary: '#F97316', // orange-500
  primaryPressed: '#FDBA74', // orange-300
  danger: '#DC2626', // red-600
  successOnDark: '#4ADE80', // green-400
  dangerOnDark: '#F87171', // red-400
  scrimStrong: '#030712CC', // Behind text on the camera
  sweep: '#F9731626', // Over a card during recognition
};

/** Returns values of the `boxShadow` style. `channels` has the form "red, green, blue". */
const createShadows = (channels) => ({
  surface: `0px 1px 2px rgba(${channels}, 0.06)`,
  thumbnail: `0px 1px 3px rgba(${channels}, 0.25)`,
  button: `0px 2px 4px rgba(${channels}, 0.16)`,
  card: `0px 4px 12px rgba(${channels}, 0.14)`,
  floating: `0px 8px 20px rgba(${channels}, 0.2)`,
  dialog: `0px 16px 40px rgba(${channels}, 0.25)`,
});

/**
 * Each of `colors` is also a Tailwind color: `accentSoft` is `bg-accent-soft`.
 * `tagColors` holds the colors of a tag chip, by the `name` of a TAG_COLORS entry.
 */
const LIGHT_PALETTE = {
  scheme: 'light',
  colors: {
    ...FIXED_COLORS,
    background: '#F3F4F6', // gray-100
    surface: '#FFFFFF',
    surfaceRaised: '#FFFFFF', // Dialogs and the selected segment
    surfaceMuted: '#F9FAFB', // gray-50
    inverse: '#111827', // The snackbar
    ink: '#111827', // gray-900
    secondary: '#4B5563', // gray-600
    muted: '#6B7280', // gray-500
    divider: '#E5E7EB', // gray-200
    outline: '#D1D5DB', // gray-300
    outlineStrong: '#9CA3AF', // gray-400
    focus: '#EA580C', // orange-600
    accent: '#C2410C', // orange-700
    accentStrong: '#9A3412', // orange-800
    accentSoft: '#FFEDD5', // orange-100
    accentFaint: '#FFF7ED', // orange-50
    dangerOutline: '#DC2626', // red-600
    dangerText: '#B91C1C', // red-700
    dangerSoft: '#FEE2E2', // red-100
    warningText: '#92400E', // amber-800
    warningOutline: '#FBBF24', // amber-400
    warningSoft: '#FEF3C7', // amber-100
    warningFaint: '#FFFBEB', // amber-50
    success: '#15803D', // green-700
    successSoft: '#DCFCE7', // green-100
    scrim: '#03071280', // Behind a dialog
    pressOverlay: '#FDBA7480', // The ripple and a held crop handle
    swatchOutline: '#0000001A',
    imageOutline: 'transparent', // Around a card image
    groundShadow: '#111827', // Under My Card
    cardGlow: 'transparent', // Behind My Card
  },
  shadows: createShadows('17, 24, 39'),
  tagColors: {
    red: { fill: '#FEE2E2', text: '#991B1B', dot: '#DC2626' },
    amber: { fill: '#FEF3C7', text: '#92400E', dot: '#D97706' },
    green: { fill: '#DCFCE7', text: '#166534', dot: '#16A34A' },
    teal: { fill: '#CCFBF1', text: '#115E59', dot: '#0D9488' },
    blue: { fill: '#DBEAFE', text: '#1E40AF', dot: '#2563EB' },
    violet: { fill: '#EDE9FE', text: '#5B21B6', dot: '#7C3AED' },
    pink: { fill: '#FCE7F3', text: '#9D174D', dot: '#DB2777' },
    gray: { fill: '#F3F4F6', text: '#1F2937', dot: '#4B5563' },
  },
};

const DARK_PALETTE = {
  scheme: 'dark',
  colors: {
    ...FIXED_COLORS,
    background: '#0B0F17',
    surface: '#181D27',
    surfaceRaised: '#272E3C',
    surfaceMuted: '#202632',
    inverse: '#2B3342',
    ink: '#F3F4F6',
    secondary: '#B8BFCB',
    muted: '#9CA3AF',
    divider: '#343C4C',
    outline: '#414A5C',
    outlineStrong: '#737E91',
    focus: '#FB923C',
    accent: '#FB923C',
    accentStrong: '#FDBA74',
    accentSoft: '#42281A',
    accentFaint: '#2B211D',
    dangerOutline: '#F87171',
    dangerText: '#FCA5A5',
    dangerSoft: '#471F27',
    warningText: '#FCD34D',
    warningOutline: '#D9A21B',
    warningSoft: '#3D3217',
    warningFaint: '#27241C',
    success: '#4ADE80',
    successSoft: '#163628',
    scrim: '#000000A6',
    pressOverlay: '#FB923C59',
    swatchOutline: '#FFFFFF3D',
    imageOutline: '#FFFFFF3D',
    groundShadow: '#000000',
    cardGlow: '#3A4355',
  },
  shadows: createShadows('0, 0, 0'),
  tagColors: {
    red: { fill: '#4F2027', text: '#FCA5A5', dot: '#F87171' },
    amber: { fill: '#4E361E', text: '#FCD34D', dot: '#FBBF24' },
    green: { fill: '#174331', text: '#86EFAC', dot: '#4ADE80' },
    teal: { fill: '#153E42', text: '#5EEAD4', dot: '#2DD4BF' },
    blue: { fill: '#1C315E', text: '#93C5FD', dot: '#60A5FA' },
    violet: { fill: '#34255E', text: '#C4B5FD', dot: '#A78BFA' },
    pink: { fill: '#4F203D', text: '#F9A8D4', dot: '#F472B6' },
    gray: { fill: '#262D38', text: '#D1D5DB', dot: '#9CA3AF' },
  },
};

const getColorClassName = (token) =>
  token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const getColorVariableName = (token) => `--color-${getColorClassName(token)}`;

module.exports = { DARK_PALETTE, getColorClassName, getColorVariableName, LIGHT_PALETTE };
