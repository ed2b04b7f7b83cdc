function toLinearChannel(byte) {
  const fraction = byte / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance of an sRGB color whose channels are from 0 to 255. */
export const getLuminance = (red, green, blue) =>
  0.2126 * toLinearChannel(red) + 0.7152 * toLinearChannel(green) + 0.0722 * toLinearChannel(blue);

/** `color` has the form "#RRGGBB". */
export const getHexLuminance = (color) =>
  getLuminance(...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)));

/** Returns the WCAG contrast ratio of two luminances, from 1 to 21. */
export const getContrastRatio = (first, second) =>
  (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
