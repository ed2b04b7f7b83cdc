import { interpolatePoint } from '../geometry';
import { ICONS } from './icons';
import { getAspectRatio, scaleBoxHeight } from './lineMetrics';

// A number without a label, which an icon would tell from a fax or mobile number.
const UNLABELLED_NUMBER_PATTERN = /^[^\p{L}\uE000-\uE005]{8,}$/u;
const MIN_DIGIT_COUNT = 7;
// In line heights: how far the search reaches beyond the line, and into it.
const OUTER_LENGTH = 2.8;
const INNER_LENGTH = 1.8;
// Icons are usually taller than their text.
const HEIGHT_FACTOR = 1.25;
const MIN_ICON_PROBABILITY = 0.7;
const PHONE_ICONS = [ICONS.phone, ICONS.mobile, ICONS.fax];

const SPACE = { text: ' ', probability: 1, alternatives: [] };

const isUnlabelledNumber = ({ text }) =>
  UNLABELLED_NUMBER_PATTERN.test(text) && text.replace(/\D/g, '').length >= MIN_DIGIT_COUNT;

/** Returns the part of the line at `corners` from `start` to `end`, in line heights. */
function getSearchBox(corners, start, end) {
  const [topLeft, topRight, bottomRight, bottomLeft] = scaleBoxHeight(corners, HEIGHT_FACTOR);
  const [startFraction, endFraction] = [start, end].map(
    (length) => length / getAspectRatio(corners),
  );
  return [
    interpolatePoint(topLeft, topRight, startFraction),
    interpolatePoint(topLeft, topRight, endFraction),
    interpolatePoint(bottomLeft, bottomRight, endFraction),
    interpolatePoint(bottomLeft, bottomRight, startFraction),
  ];
}

async function findIcon(readBox, box) {
  const icon = (await readBox(box)).find(({ text }) => PHONE_ICONS.includes(text));
  if (!icon || icon.probability < MIN_ICON_PROBABILITY) return null;
  return { text: icon.text, probability: icon.probability, alternatives: icon.alternatives };
}

/**
 * The detector marks text only, so it leaves most icons out of their line. Resolves to the
 * RecognizedLine `line` with the icon before or after it, if it is an unlabelled number.
 * `readBox(corners)` resolves to the characters in a box.
 */
export async function addIcon(readBox, line) {
  if (!isUnlabelledNumber(line)) return line;
  const { text, characters, corners } = line;
  const leadingIcon = await findIcon(readBox, getSearchBox(corners, -OUTER_LENGTH, INNER_LENGTH));
  if (leadingIcon) {
    return {
      ...line,
      text: `${leadingIcon.text} ${text}`,
      characters: [leadingIcon, SPACE, ...characters],
    };
  }
  const length = getAspectRatio(corners);
  const trailingIcon = await findIcon(
    readBox,
    getSearchBox(corners, length - INNER_LENGTH, length + OUTER_LENGTH),
  );
  if (!trailingIcon) return line;
  return {
    ...line,
    text: `${text} ${trailingIcon.text}`,
    characters: [...characters, SPACE, trailingIcon],
  };
}
