import { formatValue } from '../../app/scanning/fields/choice/formatValue';
import { TEXT_FIELDS } from '../../app/scanning/fields/choice/listCandidates';
import { ICONS } from '../../app/scanning/ocr/icons';
import { getValueKeys } from '../../dev/cards/designs/scoreScan';
import { createExpander } from './grammar';
import { layOutBands } from './layOutBands';

const ROW_POSITIONS = ['top', 'middle', 'bottom'];
const COLUMNS = {
  left: { alignment: 0, position: 0 },
  center: { alignment: 0.5, position: 0.5 },
  half: { alignment: 0, position: 0.5 },
  right: { alignment: 1, position: 1 },
};
const SCALE_RANGES = { '# ': [1.4, 3.2], '## ': [1.1, 1.7], '* ': [1, 1], '': [1, 1] };
const UPPERCASE_PROBABILITY = 0.06;
const JUNK_PROBABILITY = 0.25;

/** Whether `formatValue` removes the text that turns the value `part` into `text`. */
function isAffixOf(part, text) {
  const fieldName = Object.keys(TEXT_FIELDS).find(
    (name) => TEXT_FIELDS[name].label === part?.label,
  );
  const getKey = (value) => getValueKeys(fieldName, formatValue(fieldName, [value]))[0];
  return fieldName !== undefined && getKey(part.text) === getKey(text);
}

/** Labels unmarked words as 'other', unless they are an affix such as "Dr." that needs no split. */
export function labelUnmarkedParts(parts) {
  return parts.map((part, index) => {
    const [previous, next] = [parts[index - 1], parts[index + 1]];
    const isOther =
      !part.label &&
      /[\p{L}\d]/u.test(part.text) &&
      !isAffixOf(previous, previous?.text + part.text) &&
      !isAffixOf(next, part.text + next?.text);
    return isOther ? { ...part, label: 'other' } : part;
  });
}

/** Returns the Lines of the design `blocks` in a random size, letter case and `style`. */
export function layOutDesign(blocks, style, random) {
  const scales = Object.fromEntries(
    Object.entries(SCALE_RANGES).map(([marker, range]) => [marker, random.getNumber(...range)]),
  );
  const isUppercaseCard = random.getBoolean(UPPERCASE_PROBABILITY);
  const createRow = ({ marker, parts }) => {
    const icon = ICONS[parts[0].label] ?? ICONS.other;
    const labelledParts = labelUnmarkedParts(parts).map(({ text, label }) => ({
      text: isUppercaseCard ? text.toUpperCase() : text,
      label,
    }));
    return {
      parts: marker === '* ' ? [{ text: `${icon} `, label: '' }, ...labelledParts] : labelledParts,
      scale: scales[marker] * random.getNumber(1 - style.jitter, 1 + style.jitter),
    };
  };
  const bands = ROW_POSITIONS.map((position) =>
    Object.entries(COLUMNS).flatMap(([name, column]) =>
      blocks
        .filter(({ rowPosition, columnName }) => rowPosition === position && columnName === name)
        .map(({ rows }) => ({ ...column, blocks: [rows.map(createRow)] })),
    ),
  );
  if (random.getBoolean(JUNK_PROBABILITY)) {
    // Artwork is read as a few characters.
    const parts = [{ text: createExpander('en_US', random)('junk'), label: 'junk' }];
    const rows = [{ parts, scale: random.getNumber(0.5, 3) }];
    const column = { ...random.pickItem(Object.values(COLUMNS)), blocks: [rows] };
    bands.splice(random.getInteger(0, bands.length), 0, [column]);
  }
  return layOutBands(bands, style, random);
}
