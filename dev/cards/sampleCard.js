export const SAMPLE_CARD = {
  cornerRadius: 14,
  shapes: [
    { x: 0, y: 0, width: 28, height: 600, color: '#1f4e79' },
    { x: 96, y: 366, width: 120, height: 5, color: '#1f4e79' },
  ],
  lines: [
    { text: 'Dana Reyes', x: 92, y: 160, size: 78, font: 'sansBold' },
    { text: 'Product Manager', x: 96, y: 222, size: 38, color: '#4a525c' },
    { text: 'Northwind Ltd', x: 96, y: 326, size: 44, font: 'sansBold', color: '#1f4e79' },
    { text: '+44 20 7946 0000', x: 96, y: 456, size: 36 },
    { text: 'user@example.com', x: 96, y: 514, size: 36 },
  ],
};

/** Options for `renderCardPhoto` and `getCardCorners`: the card at an angle on a desk. */
export const SAMPLE_PHOTO = {
  card: SAMPLE_CARD,
  width: 1200,
  height: 1600,
  rotation: -4,
  tilt: 10,
  scale: 0.7,
  shadow: 0.12,
};
