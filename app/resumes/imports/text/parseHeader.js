import { getInitials } from '../../../utils/text';
import {
  countWords,
  getLowercaseShare,
  isCompany,
  isUppercase,
  isJobTitle,
  isPlaceName,
  isWebAddress,
} from './classifyText';
import { joinWrappedText } from './splitLines';
import { takeContactDetails } from './takeContactDetails';
import { takeSummary } from './takeSummary';

const POSTAL_ADDRESS_PATTERN =
  /^\d+\p{L}? \p{Lu}[^:]*, \p{Lu}|^[^:]*, (?:\d{2}-?\d{2,3} \p{Lu}|\p{Lu}{2} \d{5})/u;
const TOWN_AND_REGION_PATTERN = /^\p{Lu}[^,]+, \p{Lu}\p{L}{1,2}$/u;
const LINK_LABEL_PATTERN =
  /^(?:linked ?in|git ?(?:hub|lab)|portfolio|website|blog|twitter|behance|dribbble|kaggle|leetcode)$/i;
const DOCUMENT_TITLE_PATTERN = /^(?:r[ée]sum[ée]|cv|curriculum vitae|lebenslauf)$/i;
const UPPERCASE_SUFFIX_PATTERN = /^(?:II|III|IV|PHD|MBA|MD|CPA|PMP|RN),?$/;
const LOWERCASE_PARTICLE_PATTERN = / (?:Van De[nr]?|Von(?: Der)?|De L(?:a|os)|D[ao]s?)(?= )/g;
const MAX_NAME_WORD_COUNT = 6;
const MIN_WRAPPED_HEADLINE_LENGTH = 28;

const isName = (text) => countWords(text) <= MAX_NAME_WORD_COUNT && !/[\d@:]/.test(text);

/** In a sidebar, a place wraps after its comma or inside its region, and a link after its label. */
function joinWrappedDetails(lines) {
  const joinedLines = [];
  for (const line of lines) {
    const previousText = joinedLines.at(-1)?.text ?? '';
    const text = `${previousText} ${line.text}`;
    const isWrapped =
      (previousText.endsWith(',') &&
        countWords(text) <= MAX_NAME_WORD_COUNT &&
        !/[@:/]/.test(text)) ||
      (previousText.includes(', ') &&
        isPlaceName(`${previousText.split(', ').at(-1)} ${line.text}`)) ||
      (previousText.endsWith(':') && isWebAddress(line.text));
    if (isWrapped && joinedLines.length > 1)
      joinedLines.splice(-1, 1, { ...line, text, cells: [text] });
    else joinedLines.push(line);
  }
  return joinedLines;
}

/** Returns { text, isBesideContact } for each part of `line` that is no contact detail. */
function listOtherTexts(line, personal, isFirstLine) {
  const texts = line.cells.flatMap((cell) => takeContactDetails(cell, personal));
  const isBesideContact = texts.join() !== line.cells.join();
  // A headline such as "Designer | Illustrator" stays whole.
  const isWhole =
    !isBesideContact && !isFirstLine && / [|·•] /.test(line.text) && !texts.some(isPlaceName);
  return isWhole ? [{ text: line.text }] : texts.map((text) => ({ text, isBesideContact }));
}

/** Templates print some names in capitals. */
function restoreCase(name) {
  if (!isUppercase(name)) return name;
  const restoreWord = (word, index) => {
    if (index > 0 && UPPERCASE_SUFFIX_PATTERN.test(word)) return word.replace('PHD', 'PhD');
    return word
      .replace(/(\p{L})(\p{L}+)/gu, (_, first, rest) => first + rest.toLowerCase())
      .replace(/\bMc\p{Ll}/gu, (start) => `Mc${start[2].toUpperCase()}`);
  };
  return name
    .split(' ')
    .map(restoreWord)
    .join(' ')
    .replace(LOWERCASE_PARTICLE_PATTERN, (particles) => particles.toLowerCase());
}

/** A monogram precedes the name, and a long name wraps. Returns the texts that follow the name. */
function takeName(texts, personal) {
  const isMonogram = (text) =>
    text.length === 2 && texts.some((other) => getInitials(other.text) === text);
  const otherTexts = texts.filter(
    ({ text }) => !DOCUMENT_TITLE_PATTERN.test(text) && !isMonogram(text),
  );
  const [first, second] = otherTexts;
  if (!first || !isName(first.text)) return otherTexts;
  const isUnfinished = countWords(first.text) === 1 || first.text.endsWith('-');
  const isRestOfName = ({ text, isBesideContact }) =>
    !isBesideContact &&
    isName(text) &&
    /^\p{Lu}/u.test(text) &&
    !isJobTitle(text) &&
    !isPlaceName(text);
  const isWrapped = isUnfinished && second && isRestOfName(second);
  personal.name = restoreCase(isWrapped ? joinWrappedText(first.text, second.text) : first.text);
  return otherTexts.slice(isWrapped ? 2 : 1);
}

const isLocation = ({ text }) =>
  !/[:@]/.test(text) &&
  (isPlaceName(text) ||
    POSTAL_ADDRESS_PATTERN.test(text) ||
    (TOWN_AND_REGION_PATTERN.test(text) && !isJobTitle(text)));

/** Returns 'location', 'headline' or null for the text at `index` among those after the name. */
function findField({ text, isBesideContact, isBelowContact }, index, personal) {
  // A link that was copied as its label has lost its address.
  if (LINK_LABEL_PATTERN.test(text) || (/[:@]/.test(text) && !isJobTitle(text))) return null;
  // A header of two columns is copied with the headline beside a contact detail.
  const isBelowName =
    index === 0 && (!(isBesideContact || isBelowContact) || Boolean(personal.location));
  if (!personal.headline && (isJobTitle(text) || isBelowName)) return 'headline';
  const isAddress =
    (isBesideContact || isBelowContact || text.includes(',')) &&
    countWords(text) <= MAX_NAME_WORD_COUNT;
  return !personal.location && isAddress && /\p{L}/u.test(text) ? 'location' : null;
}

/** A headline wraps beside a column of contact details. */
const isRestOfHeadline = ({ text, isBesideContact, isBelowContact }, { headline }) =>
  headline.length >= MIN_WRAPPED_HEADLINE_LENGTH &&
  !isBesideContact &&
  !isBelowContact &&
  !LINK_LABEL_PATTERN.test(text) &&
  getLowercaseShare(text) === 0 &&
  !isCompany(text) &&
  isName(text);

/**
 * Reads the lines above the first heading, and those under a "Contact" heading.
 * Returns { personal, summary, unassignedLines }.
 */
export function parseHeader(lines) {
  const personal = {
    name: '',
    headline: '',
    email: '',
    phone: '',
    location: '',
    website: '',
    links: [],
  };
  const { summary, otherLines } = takeSummary(lines);
  const lineTexts = joinWrappedDetails(otherLines).map((line, index) =>
    listOtherTexts(line, personal, index === 0),
  );
  const texts = lineTexts.flatMap((items, index) =>
    items.map((item) => ({ ...item, isBelowContact: lineTexts[index - 1]?.length === 0 })),
  );
  const unassignedLines = [];
  // A column of contact details can start above the name.
  const leadingLocation =
    texts[0]?.isBelowContact && texts[0].text.includes(',') && isLocation(texts[0])
      ? texts.shift()
      : null;
  const otherTexts = takeName(texts, personal);
  const location = leadingLocation ?? otherTexts.find(isLocation);
  personal.location = location?.text ?? '';
  otherTexts
    .filter((item) => item !== location)
    .forEach((item, index) => {
      const field = findField(item, index, personal);
      if (field) personal[field] = item.text;
      else if (index === 1 && isRestOfHeadline(item, personal))
        personal.headline = joinWrappedText(personal.headline, item.text);
      else unassignedLines.push(item.text);
    });
  return { personal, summary, unassignedLines };
}
