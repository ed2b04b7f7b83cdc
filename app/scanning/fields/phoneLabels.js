import { distance } from 'fastest-levenshtein';
import { foldText } from '../../utils/text';
import {
  CJK_FAX_LABEL_PATTERN,
  CJK_IDENTIFIER_LABEL_PATTERN,
  CJK_PHONE_LABEL_PATTERN,
  CJK_POSTAL_LABEL_PATTERN,
  FAX_LABELS,
  IDENTIFIER_LABELS,
  LABEL_FILLERS,
  PHONE_LABELS,
  POSTAL_LABELS,
} from './vocabulary/contactLabels';
import { hasTerm, listTerms, splitWords } from './words';

const MIN_MISREAD_LABEL_LENGTH = 5;

const LONG_PHONE_LABELS = ['phone', 'mobile', 'telephone', 'telefon', 'office', 'direct'];
const CONJUNCTIONS = ['e', 'y', 'i', 'et', 've', 'und', 'and', 'or'];
const SHARED_LABEL_PATTERN = /[/&+,]|^\W*(?:tel|tl?f|ph|fon|t\b)/;
const LONG_FAX_LABELS = ['telefax', 'facsimile', 'telecopie'];
// A commercial register with its town, or the start of an IBAN
const IDENTIFIER_PREFIX_PATTERN =
  /\b(?:R\.?C\.?S?|KvK|R\.?E\.?A|Registered in)\.? [\p{L} -]+$|\b[A-Z]{2}\d\d ?[A-Z]{4} ?$/u;
const LABEL_WORD_PATTERN = /f ?a ?x\b|[a-zÀ-ž]+(?:[01][a-z]+)?|[\u3040-\u9fff]+|\d+/gi;

/** Returns 'phone', 'fax', 'filler' or null for one word. */
function getLabelWordKind(text) {
  const word = foldText(text).replace(/ |(?<=...)(?:no|nr|number)$/g, '');
  if (FAX_LABELS.has(word) || CJK_FAX_LABEL_PATTERN.test(word)) return 'fax';
  if (PHONE_LABELS.has(word) || CJK_PHONE_LABEL_PATTERN.test(word)) return 'phone';
  if (LABEL_FILLERS.has(word) || CONJUNCTIONS.includes(text)) return 'filler';
  if (/^(?:tel|ph|phone)[il]?fax$/.test(word)) return 'phone';
  if (LONG_FAX_LABELS.some((label) => distance(word, label) <= 1)) return 'fax';
  const isMisread =
    word.length >= MIN_MISREAD_LABEL_LENGTH &&
    LONG_PHONE_LABELS.some((label) => distance(word, label) <= 1);
  return isMisread ? 'phone' : null;
}

/** "Tel/Fax" marks a number that takes calls; "Office fax" marks one that does not. */
function getLabelKind(labelText) {
  const words = labelText.match(LABEL_WORD_PATTERN) ?? [];
  const kinds = words.map(getLabelWordKind);
  if (!kinds.includes('fax')) return kinds.includes('phone') ? 'phone' : null;
  const isShared =
    kinds.includes('phone') &&
    (SHARED_LABEL_PATTERN.test(foldText(labelText)) ||
      words.some((word) => CONJUNCTIONS.includes(word)));
  return isShared ? 'phone' : 'fax';
}

function takeLabelWords(matches) {
  const index = matches.findIndex((match) => !getLabelWordKind(match[0]));
  return index === -1 ? matches : matches.slice(0, index);
}

/** Returns { kind, length } of the label that ends `text`; `kind` is 'phone', 'fax' or null. */
export function readLabelBefore(text) {
  const searchStart = /^.*\b[A-Z]\.[A-Z]\.? (?!$)/.exec(text)?.[0].length ?? 0;
  const matches = [...text.matchAll(LABEL_WORD_PATTERN)].filter(
    ({ index }) => index >= searchStart,
  );
  const labelText = text.slice(takeLabelWords(matches.reverse()).at(-1)?.index ?? text.length);
  return { kind: getLabelKind(labelText), length: labelText.length };
}

/** Returns { kind, length } of the label that starts `text`. */
export function readLabelAfter(text) {
  const [firstPart] = text.split(/(?<=\p{L}.*)[|•·]/u);
  const lastMatch = takeLabelWords([...firstPart.matchAll(LABEL_WORD_PATTERN)]).at(-1);
  const length = lastMatch ? lastMatch.index + lastMatch[0].length : 0;
  return { kind: getLabelKind(text.slice(0, length)), length };
}

/** Returns the kind of a `text` that is a label and nothing else, otherwise null. */
export function getStandaloneLabelKind(text) {
  const { kind, length } = readLabelAfter(text);
  return /[\p{L}\d]/u.test(text.slice(length)) ? null : kind;
}

function endsWithLabel(text, labels, cjkPattern) {
  const [tail] = /[^\d|•·,]*$/.exec(text);
  const words = splitWords(tail).map((word) =>
    labels.has(word) ? word : word.replace(/(?<=...)(?:no|nr|id)$/, ''),
  );
  // A label may be followed by "No." or a country prefix, as in "VAT No. GB".
  const isSuffix = (word) => word.length <= 2 || LABEL_FILLERS.has(word);
  const lastIndex = words.findLastIndex((word) => !isSuffix(word));
  const labelTerms = listTerms(words.slice(Math.max(0, lastIndex)));
  return hasTerm(labelTerms, labels) || cjkPattern.test(tail);
}

/** Whether `text` starts with a labelled tax, license or bank number. */
export function startsWithIdentifier(text) {
  const [label] = /^\D*(?=\d)/.exec(text) ?? [''];
  return endsWithIdentifierLabel(label);
}

/** Whether `text` ends with the label of a tax, license or bank number. */
export function endsWithIdentifierLabel(text) {
  return (
    IDENTIFIER_PREFIX_PATTERN.test(text) ||
    endsWithLabel(text, IDENTIFIER_LABELS, CJK_IDENTIFIER_LABEL_PATTERN)
  );
}

/** Whether `text` ends with the label of a post box or postcode. */
export function endsWithPostalLabel(text) {
  return endsWithLabel(text, POSTAL_LABELS, CJK_POSTAL_LABEL_PATTERN);
}
