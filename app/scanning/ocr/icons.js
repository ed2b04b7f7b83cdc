/** The private-use characters that stand for icons in a line's text. Each is a word of its own. */
export const ICONS = {
  phone: '\uE000',
  mobile: '\uE001',
  fax: '\uE002',
  email: '\uE003',
  web: '\uE004',
  other: '\uE005',
};

export const isIcon = (character) => character >= ICONS.phone && character <= ICONS.other;
