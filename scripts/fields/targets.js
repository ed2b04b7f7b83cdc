import { distance } from 'fastest-levenshtein';
import { formatValue } from '../../app/scanning/fields/choice/formatValue';
import { TEXT_FIELDS } from '../../app/scanning/fields/choice/listCandidates';
import { LABELS } from '../../app/scanning/fields/labelling/network';
import { foldText } from '../../app/utils/text';
import { getValueKeys } from '../../dev/cards/designs/scoreScan';

// Derives what each network should output from the labels of an Example.

const MIN_OVERLAP = 0.7;
const MAX_MISREAD_RATIO = 0.15;
const UNSCORED_LABELS = ['department', 'logo', 'other'];

const toLetters = (text) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
const isScanned = ({ source }) => ['photo', 'reducedPhoto', 'scannedDesign'].includes(source);

export function normalizeLabel(label) {
  const [name] = label.replace('otherAddress', 'address').split(':');
  return LABELS.includes(name) ? name : 'other';
}

/** Returns the share of the letter pairs of `letters` that `otherLetters` has too. */
function getOverlap(letters, otherLetters) {
  const pairs = letters.match(/.(?=.)/gu)?.map((_, index) => letters.slice(index, index + 2)) ?? [
    letters,
  ];
  return pairs.filter((pair) => otherLetters.includes(pair)).length / pairs.length;
}

/** Returns the { text, label } values that the lines of `segment` may hold. */
function listParts({ lines, expected, alternatives }, segment) {
  const segmentLines = segment.lineIndexes.map((index) => lines[index]);
  if (segmentLines[0].parts)
    return segmentLines.flatMap(({ parts }) => parts.filter(({ label }) => label));
  return Object.entries(TEXT_FIELDS).flatMap(([fieldName, { label }]) => [
    ...(expected[fieldName] ? [{ text: expected[fieldName], label }] : []),
    ...(alternatives?.[fieldName] ?? []).map((text) => ({ text, label, isAlternative: true })),
  ]);
}

/** Returns the labels that are acceptable for the text `segment`. */
export function listTargetLabels(example, segment) {
  const longestLine = segment.lineIndexes
    .map((index) => example.lines[index])
    .reduce((first, second) => (second.text.length > first.text.length ? second : first));
  if (typeof longestLine.label === 'string') return [normalizeLabel(longestLine.label)];
  const letters = toLetters(segment.text);
  const [best] = listParts(example, segment)
    .map((part) => {
      const partLetters = toLetters(part.text);
      const [inPart, inSegment] = [
        getOverlap(letters, partLetters),
        getOverlap(partLetters, letters),
      ];
      const isMatch =
        inPart > MIN_OVERLAP || (inSegment > MIN_OVERLAP && (inPart > 0.4 || longestLine.parts));
      return { ...part, score: isMatch ? inPart + inSegment : 0 };
    })
    .sort((first, second) => second.score - first.score);
  if (best?.score > 0) {
    const mayBeLogo =
      isScanned(example) && best.label === 'company' && (best.isAlternative || best.score < 1.9);
    return mayBeLogo ? ['company', 'logo'] : [normalizeLabel(best.label)];
  }
  if (longestLine.parts) return ['other'];
  if (longestLine.label) return [...longestLine.label.map(normalizeLabel), 'other'];
  const unknownLabels = Object.entries(TEXT_FIELDS).flatMap(([fieldName, { label }]) =>
    fieldName in example.expected ? [] : label,
  );
  return [...UNSCORED_LABELS, ...unknownLabels];
}

/** Returns whether a field ends at `boundary` of `segment`, or undefined if the labels do not tell. */
export function isFieldBoundary(example, segment, { start, end }) {
  const line = example.lines[segment.lineIndexes[0]];
  if (typeof line.label === 'string') return false;
  const [left, right] = [segment.text.slice(0, start), segment.text.slice(end)].map(toLetters);
  const parts = listParts(example, segment)
    .filter(({ isAlternative }) => !isAlternative)
    .map(({ text, label }) => ({ letters: toLetters(text), label }));
  if (parts.some(({ letters }) => letters.includes(left + right))) return false;
  const leftPart = parts.find(
    ({ letters }) => left.endsWith(letters) || (left.length > 2 && letters.endsWith(left)),
  );
  const rightPart = parts.find(
    ({ letters }) => right.startsWith(letters) || (right.length > 2 && letters.startsWith(right)),
  );
  // Two titles on one line give the same value whether they are split or not.
  if (leftPart && leftPart.label === rightPart?.label) return undefined;
  const [endsPart, startsPart] = [leftPart, rightPart].map(Boolean);
  if (line.parts) return endsPart && startsPart;
  return (line.label ? endsPart || startsPart : endsPart && startsPart) || undefined;
}

/** Returns 'right', 'misread' or 'wrong' for a nonempty `value` of `fieldName`. */
function evaluateValue(example, fieldName, value) {
  const [key = ''] = getValueKeys(fieldName, value);
  const acceptedKeys = [example.expected, example.alternatives ?? {}].flatMap((values) =>
    getValueKeys(fieldName, values[fieldName]),
  );
  // Some labels omit the extension of a number.
  const [keyWithoutExtension] = getValueKeys(
    fieldName,
    fieldName === 'phones' ? value.split(/[\p{L}#]/u)[0] : value,
  );
  if (acceptedKeys.includes(key) || acceptedKeys.includes(keyWithoutExtension)) return 'right';
  const sortLetters = (text) => (fieldName === 'address' ? [...text].sort().join('') : text);
  const isMisreading = (acceptedKey) => {
    const [first, second] = [key, acceptedKey].map((text) => sortLetters(toLetters(text)));
    return (
      Math.abs(first.length - second.length) < 3 &&
      distance(first, second) <= Math.max(1, MAX_MISREAD_RATIO * second.length)
    );
  };
  return isScanned(example) && acceptedKeys.some(isMisreading) ? 'misread' : 'wrong';
}

/** Returns the indexes of the `candidates` that hold the expected value of `fieldName`. */
export function listTargetCandidates(example, fieldName, candidates) {
  const isRight = ({ segments }) => {
    const texts = segments.map(({ text }) => text);
    if (fieldName === 'department' && example.source === 'layout') {
      const isDepartment = ({ label }) => [label].flat().includes('department');
      return segments.length === 0
        ? !example.lines.some(isDepartment)
        : segments.every(({ lineIndexes }) => isDepartment(example.lines[lineIndexes[0]]));
    }
    if (!(fieldName in example.expected)) return false;
    if (segments.length === 0) return !example.expected[fieldName];
    if (
      example.lines[0].parts &&
      toLetters(texts.join('')) === toLetters(example.expected[fieldName])
    ) {
      return true;
    }
    return evaluateValue(example, fieldName, formatValue(fieldName, texts)) !== 'wrong';
  };
  return candidates.flatMap((candidate, index) => (isRight(candidate) ? index : []));
}

/** Returns { isWrong, isMisread } for a Choice; each is undefined if the labels do not tell. */
export function evaluateChoice(example, { fieldName, value }, choices) {
  if (!(fieldName in example.expected) || ['faxes', 'socials'].includes(fieldName)) return {};
  if (!value) {
    const filledCount = choices.filter(
      (choice) => choice.fieldName === fieldName && choice.value,
    ).length;
    return { isWrong: getValueKeys(fieldName, example.expected[fieldName]).length > filledCount };
  }
  const verdict = evaluateValue(example, fieldName, value);
  const isReadingKnown = isScanned(example) && verdict !== 'wrong';
  return {
    isWrong: verdict === 'wrong',
    isMisread: isReadingKnown ? verdict === 'misread' : undefined,
  };
}
