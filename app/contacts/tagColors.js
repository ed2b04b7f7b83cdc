/** `hex` is the stored value and the swatch. The theme has the chip's colors for each `name`. */
export const TAG_COLORS = [
  { name: 'red', label: 'Red', hex: '#DC2626' },
  { name: 'amber', label: 'Amber', hex: '#D97706' },
  { name: 'green', label: 'Green', hex: '#16A34A' },
  { name: 'teal', label: 'Teal', hex: '#0D9488' },
  { name: 'blue', label: 'Blue', hex: '#2563EB' },
  { name: 'violet', label: 'Violet', hex: '#7C3AED' },
  { name: 'pink', label: 'Pink', hex: '#DB2777' },
  { name: 'gray', label: 'Gray', hex: '#4B5563' },
];

const GRAY = TAG_COLORS.find((color) => color.name === 'gray');
export const HEX_COLOR_PATTERN = /^#?([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i;
// Below this difference between the strongest and weakest 8-bit channel, a color reads as gray.
const MIN_CHROMA = 32;

/** Returns the hue of `hex` in degrees, or null for a gray or a malformed value. */
function getHue(hex) {
  const digits = HEX_COLOR_PATTERN.exec(hex)?.[1];
  if (!digits) return null;
  const pairs =
    digits.length === 3 ? [...digits].map((digit) => digit + digit) : digits.match(/../g);
  const [red, green, blue] = pairs.map((pair) => parseInt(pair, 16));
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) return null;
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

/** Returns the palette entry for `hex`. A color from another app maps to the nearest hue. */
export function getTagColor(hex) {
  const exactColor = TAG_COLORS.find((color) => color.hex === hex);
  if (exactColor) return exactColor;
  const hue = getHue(hex);
  if (hue === null) return GRAY;
  const getDistance = (color) => 180 - Math.abs(Math.abs(getHue(color.hex) - hue) - 180);
  return TAG_COLORS.filter((color) => color !== GRAY).reduce((nearest, color) =>
    getDistance(color) < getDistance(nearest) ? color : nearest,
  );
}
