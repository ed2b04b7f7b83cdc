import { distance } from 'fastest-levenshtein';
import { foldText } from '../../../utils/text';
import { ICONS } from '../../ocr/icons';
import * as labels from '../vocabulary/contactLabels';
import { endsWithTerm, hasTerm, listTerms, splitWords } from '../vocabulary/words';

// A label is 'fax', 'mobile', 'home', 'work' or 'untyped', in order of precedence, or null.
const WORDS_BY_LABEL = {
  fax: labels.FAX_LABELS,
  mobile: labels.MOBILE_LABELS,
  home: labels.HOME_LABELS,
  work: labels.WORK_LABELS,
  untyped: labels.UNTYPED_PHONE_LABELS,
};
const LABELS = Object.keys(WORDS_BY_LABEL);
const LABELS_BY_ICON = {
  [ICONS.phone]: 'work',
  [ICONS.mobile]: 'mobile',
  [ICONS.fax]: 'fax',
};
// These are long enough to be recognized with one misread letter.
const LONG_LABEL_WORDS = 'phone mobile telephone telefon office direct telefax facsimile'.split(
  ' ',
);
const MIN_MISREAD_LABEL_LENGTH = 5;
const CONJUNCTIONS = ['e', 'y', 'i', 'et', 've', 'und', 'and', 'or'];
const SHARED_LABEL_PATTERN = /[/&+,]|^\W*(?:tel|tl?f|ph|fon|t\b)/;
// A commercial register with its town, or the start of an IBAN
const IDENTIFIER_PREFIX_PATTERN =
  /\b(?:R\.?C\.?S?|KvK|R\.?E\.?A|Registered in)\.? [\p{L} -]+$|\b[A-Z]{2}\d\d ?[A-Z]{4} ?$/u;
const LABEL_WORD_PATTERN =
  /f ?a ?x\b|\bh\.p\b|[a-zÀ-ӿḀ-ỹ]+(?:[01][a-z]+)?|(?:[\u3040-\ud7af] (?=[\u3040-\ud7af]))*[\u3040-\ud7af]+|\d+|[\ue000-\ue002]/gi;

/** Returns the label of one word, 'filler' or undefined. */
function getWordLabel(text) {
  if (text in LABELS_BY_ICON) return LABELS_BY_ICON[text];
  // Folded, the Vietnamese label of a mobile number would be that of a direct line.
  if (/^dđ$/i.test(text)) return 'mobile';
  const word = foldText(text).replace(/[ .]|(?<=...)(?:no|nr|number)$/g, '');
  if (labels.LABEL_FILLERS.has(word) || CONJUNCTIONS.includes(text)) return 'filler';
  if (/^(?:tel|ph|phone)[il]?fax$/.test(word)) return 'work';
  const isNear = (longWord) =>
    word.length >= MIN_MISREAD_LABEL_LENGTH && distance(word, longWord) <= 1;
  const findLabel = (term) =>
    LABELS.find(
      (label) => WORDS_BY_LABEL[label].has(term) || labels.CJK_LABEL_PATTERNS[label]?.test(text),
    );
  return findLabel(word) ?? findLabel(LONG_LABEL_WORDS.find(isNear));
}

/** "Tel/Fax" marks a number that takes calls; "Office fax" marks one that does not. */
function getLabel(labelText) {
  const words = labelText.match(LABEL_WORD_PATTERN) ?? [];
  const wordLabels = words.map(getWordLabel);
  const [label = null, nextLabel] = LABELS.filter((name) => wordLabels.includes(name));
  const isShared =
    SHARED_LABEL_PATTERN.test(foldText(labelText)) ||
    words.some((word) => CONJUNCTIONS.includes(word));
  return label === 'fax' && nextLabel && isShared ? nextLabel : label;
}

function takeLabelWords(matches) {
  const index = matches.findIndex((match) => !getWordLabel(match[0]));
  return index === -1 ? matches : matches.slice(0, index);
}

/** Returns { label, length } for the label that ends `text`. */
export function readLabelBefore(text) {
  const searchStart = /^.*\b[A-Z]\.[A-Z]\.? (?!$)/.exec(text)?.[0].length ?? 0;
  const matches = [...text.matchAll(LABEL_WORD_PATTERN)].filter(
    ({ index }) => index >= searchStart,
  );
  const labelText = text.slice(takeLabelWords(matches.reverse()).at(-1)?.index ?? text.length);
  return { label: getLabel(labelText), length: labelText.length };
}

/** Returns { label, length } for the label that starts `text`. */
export function readLabelAfter(text) {
  const [firstPart] = text.split(/(?<=\p{L}.*)[|•·]/u);
  const lastMatch = takeLabelWords([...firstPart.matchAll(LABEL_WORD_PATTERN)]).at(-1);
  const length = lastMatch ? lastMatch.index + lastMatch[0].length : 0;
  return { label: getLabel(text.slice(0, length)), length };
}

/** Returns the label of a `text` that holds nothing else, otherwise null. */
export function getStandaloneLabel(text) {
  const { label, length } = readLabelAfter(text);
  return /[\p{L}\d]/u.test(text.slice(length)) ? null : label;
}

function endsWithLabel(text, termSet, cjkPattern) {
  const [tail] = /[^\d|•·,]*$/.exec(text);
  const words = splitWords(tail).map((word) =>
    termSet.has(word) ? word : word.replace(/(?<=...)(?:no|nr|id)$/, ''),
  );
  // A label may be followed by "No." or a country prefix, as in "VAT No. GB".
  const isSuffix = (word) => word.length <= 2 || labels.LABEL_FILLERS.has(word);
  const lastIndex = words.findLastIndex((word) => !isSuffix(word));
  const labelTerms = listTerms(words.slice(Math.max(0, lastIndex)));
  return hasTerm(labelTerms, termSet) || endsWithTerm(words, termSet) || cjkPattern.test(tail);
}

/** Whether `text` ends with the label of a tax, license or bank number. */
export function endsWithIdentifierLabel(text) {
  return (
    IDENTIFIER_PREFIX_PATTERN.test(text) ||
    endsWithLabel(text, labels.IDENTIFIER_LABELS, labels.CJK_IDENTIFIER_LABEL_PATTERN)
  );
}

/** Whether `text` ends with the label of a post box or postcode. */
export function endsWithPostalLabel(text) {
  return endsWithLabel(text, labels.POSTAL_LABELS, labels.CJK_POSTAL_LABEL_PATTERN);
}
