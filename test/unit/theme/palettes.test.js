import { getContrastRatio, getHexLuminance } from '../../../app/theme/contrast';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../app/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['surface', 'surfaceRaised', 'surfaceMuted'];
const GROUNDS = ['background', ...SURFACES];
const TINTS = ['accentSoft', 'accentFaint', 'warningSoft', 'warningFaint', 'dangerSoft'];

/** The fills that each text token may be drawn on. */
const TEXT_FILLS = {
  ink: [...GROUNDS, ...TINTS, 'successSoft', 'divider'],
  secondary: [...GROUNDS, ...TINTS, 'successSoft', 'divider'],
  muted: [...SURFACES, 'accentFaint', 'warningFaint'],
  accent: [...GROUNDS, 'accentSoft', 'accentFaint', 'warningFaint'],
  accentStrong: [...GROUNDS, 'accentSoft', 'accentFaint'],
  dangerText: [...GROUNDS, 'dangerSoft'],
  warningText: [...GROUNDS, 'warningSoft', 'warningFaint'],
  success: [...GROUNDS, 'successSoft'],
  surface: ['ink'],
  onLight: ['primary', 'primaryPressed', 'paper', 'onDark'],
  onDark: ['backdrop', 'danger', 'inverse'],
  primaryPressed: ['backdrop', 'inverse'],
  successOnDark: ['backdrop', 'inverse'],
  dangerOnDark: ['backdrop', 'inverse'],
};

/** The fills of the borders that show a state. */
const GRAPHIC_FILLS = { focus: GROUNDS, dangerOutline: GROUNDS };

const listPairs = (fillsByToken) =>
  Object.entries(fillsByToken).flatMap(([token, fills]) => fills.map((fill) => [token, fill]));

const getContrast = (first, second) =>
  getContrastRatio(getHexLuminance(first), getHexLuminance(second));

test.each(['colors', 'shadows', 'tagColors'])('both palettes define the same %s', (group) => {
  expect(Object.keys(DARK_PALETTE[group]).sort()).toEqual(Object.keys(LIGHT_PALETTE[group]).sort());
});

describe.each([LIGHT_PALETTE, DARK_PALETTE])('the $scheme palette', ({ colors, tagColors }) => {
  test.each(listPairs(TEXT_FILLS))('%s text on %s meets AA', (token, fill) => {
    expect(getContrast(colors[token], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listPairs(GRAPHIC_FILLS))('a %s border on %s meets AA', (token, fill) => {
    expect(getContrast(colors[token], colors[fill])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(Object.entries(tagColors))('the text of a %s tag meets AA', (_name, { text, fill }) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
