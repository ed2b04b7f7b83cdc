import { findFieldBoundary } from './fieldBoundary';
import { getBodySize } from './layout';
import { getStandaloneLabelKind } from './phoneLabels';
import { createDiacriticRepair } from './repairDiacritics';
import { repairSpelling } from './repairSpelling';
import { restoreSpaces } from './restoreSpaces';
import { findMatchRanges, replaceText, sliceContent, splitSegments } from './segments';
import { ADDRESS_LABEL_PATTERN } from './vocabulary/addressWords';
import { OTHER_LABELS } from './vocabulary/contactLabels';
import { CJK_PATTERN } from './words';

const MAX_LABEL_SIZE_RATIO = 1.4;
const SEPARATOR_PATTERN = /[|•·●▪■◆♦★丨]| \/\/ | [*l] |(?<=[\p{Ll}\d]{2}) I (?=\S{3})/gu;
const SCRIPT_BOUNDARY_PATTERN =
  /(?<=^[\u4e00-\u9fff ]{2,}) ?[(/]? ?(?=[A-Za-z][A-Za-z .,&)-]{4,}$)|(?<=^[A-Za-z .,&-]{5,}) ?[(/]? ?(?=[\u4e00-\u9fff ]{2,}\)?$)/g;
const ICON_PATTERN =
  /^(?:[\u3040-\u9fff] ?(?=[A-Za-z\d][^\u3040-\u9fff]{4,}$)|[a-z@AOQ09] (?=#?\d+\b.*\p{L}{3})|[Q@] |[OQ](?=\p{Lu}\p{Ll}{3}))/u;
const OWNER_LABEL_PATTERN = /^(?:prop|pro|inh|propr)[.:]+ ?/i;

function removePrefix(segment, pattern, properties) {
  const match = segment.kind === 'text' && pattern.exec(segment.text);
  if (!match) return [segment];
  return sliceContent(segment, match[0].length, segment.text.length).map((rest) => ({
    ...rest,
    ...properties,
  }));
}

/** Whether `segment` is a label or an icon read as a character, which holds no value. */
function isLabel({ kind, text, words, size }, bodySize) {
  if (kind !== 'text') return false;
  if (words.join('').length <= 1) return true;
  const isLabelText = getStandaloneLabelKind(text) || words.every((word) => OTHER_LABELS.has(word));
  return Boolean(isLabelText) && size < MAX_LABEL_SIZE_RATIO * bodySize;
}

function repairTexts(segments) {
  const repairDiacritics = createDiacriticRepair(segments.map(({ text }) => text).join('\n'));
  return segments.map((segment) =>
    segment.kind === 'text'
      ? replaceText(segment, repairSpelling(restoreSpaces(repairDiacritics(segment.text))))
      : segment,
  );
}

function findScriptBoundary({ text }) {
  return CJK_PATTERN.test(text) ? findMatchRanges(text, SCRIPT_BOUNDARY_PATTERN).slice(0, 1) : [];
}

/** Splits the text that no pattern claimed into one segment per value, without labels and icons. */
export function refineTextSegments(segments) {
  const separatedSegments = splitSegments(segments, ({ text }) =>
    findMatchRanges(text, SEPARATOR_PATTERN),
  );
  const unlabelledSegments = repairTexts(separatedSegments)
    .flatMap((segment) => removePrefix(segment, ADDRESS_LABEL_PATTERN, { hasAddressLabel: true }))
    .flatMap((segment) => removePrefix(segment, ICON_PATTERN))
    .flatMap((segment) => removePrefix(segment, OWNER_LABEL_PATTERN));
  const bodySize = getBodySize(segments);
  // A line may hold a name, a title and a company, which takes two splits.
  return [findScriptBoundary, findFieldBoundary, findFieldBoundary]
    .reduce(splitSegments, unlabelledSegments)
    .filter((segment) => !isLabel(segment, bodySize));
}
