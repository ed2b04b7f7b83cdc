import { isEmail } from '../../../contacts/links';
import { getSocialLabel, parseSocialUrl } from '../../../contacts/socials';
import { countDigits } from '../../../utils/text';
import { parseDate } from '../readDates';
import { isWebAddress } from './classifyText';

const PHONE_PATTERN = /(?<![\w/.@-])[+(]{0,2}\d[\d ().–/-]{5,}\d(?![\w@])/;
const MIN_PHONE_DIGIT_COUNT = 7;
const FIELD_LABEL_PATTERN =
  /(?:^|[ |])(?:[cemptw]|e-?mail|phone|tel\.?|tele(?:phone|fon|fono)|mobile?|cell|web(?:site)?|address|location|name|profiles?):(?= |$)/gi;
const MAX_LINK_LABEL_WORD_COUNT = 3;

const trimPunctuation = (text) => text.replace(/^[\s,;|<(–—-]+|[\s,;|>–—-]+$/g, '');

/** Templates print a label that the address lacks, so only one that it contains is added. */
function getLabelInAddress(social, url) {
  const label = social ? getSocialLabel(social.network) : '';
  return url.toLowerCase().includes(label.toLowerCase()) ? label : '';
}

function addLink(personal, url, label) {
  const social = parseSocialUrl(url);
  if (!social && !label && !personal.website) personal.website = url;
  else personal.links.push({ label: label || getLabelInAddress(social, url), url });
}

/** Removes and returns the label at the end of `words`. A town can precede only the first link. */
function takeLinkLabel(words, personal) {
  if (!words.at(-1)?.endsWith(':')) return '';
  const followsLink = Boolean(personal.website) || personal.links.length > 0;
  const wordCount = words.length - 1 - words.lastIndexOf('\t');
  const isWholeLabel =
    followsLink && wordCount <= MAX_LINK_LABEL_WORD_COUNT && !words.at(-2)?.endsWith(',');
  return words
    .splice(isWholeLabel ? -wordCount : -1)
    .join(' ')
    .slice(0, -1);
}

/** Moves the email, phone and web addresses of `cell` into `personal`. Returns the other texts. */
export function takeContactDetails(cell, personal) {
  let text = cell.replace(FIELD_LABEL_PATTERN, ' \t');
  const [phone] = PHONE_PATTERN.exec(text) ?? [''];
  if (!personal.phone && countDigits(phone) >= MIN_PHONE_DIGIT_COUNT && !parseDate(phone)) {
    personal.phone = phone;
    text = text.replace(phone, ' \t ');
  }
  const otherWords = [];
  for (const word of text.split(' ').filter(Boolean)) {
    const value = trimPunctuation(word);
    if (!personal.email && isEmail(value)) personal.email = value;
    else if (isWebAddress(value)) addLink(personal, value, takeLinkLabel(otherWords, personal));
    else {
      otherWords.push(word);
      continue;
    }
    otherWords.push('\t');
  }
  return otherWords.join(' ').split('\t').map(trimPunctuation).filter(Boolean);
}
