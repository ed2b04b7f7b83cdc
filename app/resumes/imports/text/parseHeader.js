import { isEmail } from '../../../contacts/links';
import { parseSocialUrl, getSocialLabel } from '../../../contacts/socials';
import { extractDigits, getInitials } from '../../../utils/text';
import {
  countWords,
  isJobTitle,
  isPlaceName,
  isWebAddress,
  splitTrailingPlace,
} from './classifyText';
import { joinWrappedText } from './splitLines';

const PHONE_PATTERN = /(?<![\w/.@-])[+(]{0,2}\d[\d ().–/-]{5,}\d(?![\w@])/;
const MIN_PHONE_DIGIT_COUNT = 7;
const FIELD_LABEL_PATTERN =
  /(?:^| )(?:e-?mail|phone|tel\.?|tele(?:phone|fon|fono)|mobile?|cell|web(?:site)?|address|location|name):(?= |$)/gi;
const DOCUMENT_TITLE_PATTERN = /^(?:r[ée]sum[ée]|cv|curriculum vitae|lebenslauf)$/i;
const MAX_NAME_WORD_COUNT = 6;
const MAX_HEADLINE_WORD_COUNT = 12;

const trimPunctuation = (text) => text.replace(/^[\s,;|<(–—-]+|[\s,;|>–—-]+$/g, '');

function addLink(personal, url, label) {
  const social = parseSocialUrl(url);
  if (!social && !label && !personal.website) personal.website = url;
  else personal.links.push({ label: label || (social ? getSocialLabel(social.network) : ''), url });
}

/** Moves the email, phone and web addresses of `cell` into `personal`. Returns the other texts. */
function takeContactDetails(cell, personal) {
  let text = cell.replace(FIELD_LABEL_PATTERN, ' \t');
  const [phone] = PHONE_PATTERN.exec(text) ?? [''];
  if (!personal.phone && extractDigits(phone).length >= MIN_PHONE_DIGIT_COUNT) {
    personal.phone = phone;
    text = text.replace(phone, ' \t ');
  }
  const otherWords = [];
  for (const word of text.split(' ').filter(Boolean)) {
    const value = trimPunctuation(word);
    if (!personal.email && isEmail(value)) personal.email = value;
    else if (isWebAddress(value)) {
      addLink(
        personal,
        value,
        otherWords.at(-1)?.endsWith(':') ? otherWords.pop().slice(0, -1) : '',
      );
    } else {
      otherWords.push(word);
      continue;
    }
    otherWords.push('\t');
  }
  return otherWords.join(' ').split('\t').map(trimPunctuation).filter(Boolean);
}

const isSentence = (text) =>
  countWords(text) > MAX_HEADLINE_WORD_COUNT || /\p{Ll}{3}\.$/u.test(text);
const isName = (text) => countWords(text) <= MAX_NAME_WORD_COUNT && !/[\d@:]/.test(text);

/** A monogram precedes the name, and a long name wraps. Returns the texts that follow the name. */
function takeName(texts, personal) {
  const isMonogram = ({ text }) =>
    texts.some((other) => getInitials(other.text) === text && other.text !== text);
  const otherTexts = texts.filter(
    (item) => !DOCUMENT_TITLE_PATTERN.test(item.text) && !isMonogram(item),
  );
  const [first, second] = otherTexts;
  if (!first || !isName(first.text)) return otherTexts;
  const isUnfinished = countWords(first.text) === 1 || first.text.endsWith('-');
  const isWrapped =
    isUnfinished &&
    second &&
    !second.isBesideContact &&
    isName(second.text) &&
    !isJobTitle(second.text) &&
    /^\p{Lu}/u.test(second.text);
  personal.name = isWrapped ? joinWrappedText(first.text, second.text) : first.text;
  return otherTexts.slice(isWrapped ? 2 : 1);
}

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
  const texts = lines.flatMap((line) => {
    if (isSentence(line.text) && line.cells.length === 1 && !line.text.includes('@')) {
      return { text: line.text };
    }
    const cellTexts = line.cells.flatMap((cell) => takeContactDetails(cell, personal));
    const isBesideContact = cellTexts.join() !== line.cells.join();
    // A headline such as "Designer | Illustrator" stays whole.
    const isWhole =
      !isBesideContact &&
      / [|·•] /.test(line.text) &&
      personal.name === '' &&
      line !== lines[0] &&
      !cellTexts.some(isPlaceName);
    return isWhole ? { text: line.text } : cellTexts.map((text) => ({ text, isBesideContact }));
  });

  let summary = '';
  let isAfterContact = false;
  const unassignedLines = [];
  for (const { text, isBesideContact } of takeName(texts, personal)) {
    const isPlace = isPlaceName(text) || (/^\d.*,/.test(text) && splitTrailingPlace(text)[1]);
    const isShort = !isSentence(text) && !summary;
    if (!personal.location && isPlace) personal.location = text;
    else if (
      !personal.headline &&
      isShort &&
      (!isBesideContact || isJobTitle(text)) &&
      (!isAfterContact || isJobTitle(text))
    ) {
      personal.headline = text;
    } else if (
      !personal.location &&
      isShort &&
      (isBesideContact || /,/.test(text)) &&
      countWords(text) <= 8 &&
      !text.includes('@')
    ) {
      personal.location = text;
    } else if (isSentence(text) || (summary && !/[.!?]$/.test(summary))) {
      summary = joinWrappedText(summary, text);
    } else unassignedLines.push(text);
    isAfterContact ||= isBesideContact;
  }
  return { personal, summary, unassignedLines };
}
