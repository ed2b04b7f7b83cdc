import { isEmail } from '../../../contacts/links';
import { isSharedMailbox } from '../../../contacts/organizations';
import { getTermTags } from '../vocabulary/lexicon';
import { isPublicHost, parseHost } from './domains';
import { getStandaloneLabel } from './phoneLabels';

const AT_SIGN = String.raw` ?(?:@|[[(]at?[\])]|(?<=[a-z\d])[©®](?=[a-z\d-]+\.[a-z])) ?`;
const LOCAL_PART = String.raw`[a-zÀ-ž\d][a-zÀ-ž\d_+'-]*(?:(?: ?\. ?|,| ?_ ?)[a-zÀ-ž\d_+'-]+)*\.?`;
const EMAIL_START_PATTERN = new RegExp(`(${LOCAL_PART})${AT_SIGN}(?=[a-z\\d])`, 'gi');
const HOST_PART_PATTERN = /(?: ?[.,] ?| |^)[a-zÀ-ž\d-]+/gi;
// "e.maillard" and "emailer" are local parts, so a lowercase label needs a separator.
const CONCATENATED_LABEL_PATTERN =
  /^(?:[eE] ?[-.]? ?(?:[mM]ail|MAIL)(?: ?[iI][dD])?[ .-]+|E-?mail(?=[a-z]{3})|Mail[ .-]+|[eE][.-] )(?=[\w].)/;
const PRECEDING_LABEL_PATTERN =
  /(?:\b(?:e[ .-]?)?(?:mail|posta|e)(?: id)?|\b(?:e-?post|s-?posti|mejl|mailto|eml|pec)|courriel|correo|邮箱|郵箱|信箱|电邮|電郵|メール|이메일)[^\p{L}\d]*$/iu;
const DETACHED_PREFIX_PATTERN = /(?<=^|[:\ue003] ?)([a-z][a-z\d._]+) $/;
const CONCATENATED_PHONE_PATTERN = /^[\d.-]{7,}(?=[a-z]{2})/i;
const FINAL_COUNTRY_CODE_PATTERN = /^(?:.\.(?:co|ac)|\.(?:com|org|net|edu|gov))(?: |, ?)[a-z]{2}$/;
const CONCATENATED_WEBSITE_PATTERN = /www\.|https?:/i;

/** Returns { host, length } for the host name at the start of `text`, or null. */
function readHost(text) {
  const [hostText] = text.split(CONCATENATED_WEBSITE_PATTERN);
  let longestHost = null;
  let length = 0;
  for (const match of hostText.matchAll(HOST_PART_PATTERN)) {
    // After a complete host, a space starts another value unless a country code follows a dot.
    const isCountryCode =
      /^ ?\. ?[a-z]{2}$/.test(match[0]) ||
      FINAL_COUNTRY_CODE_PATTERN.test(hostText.slice(length - 4));
    const isSeparated = /[ ,]/.test(match[0]) && !isCountryCode;
    if (match.index !== length || (longestHost && isSeparated)) break;
    length += match[0].length;
    const host = parseHost(hostText.slice(0, length));
    if (isPublicHost(host)) longestHost = { host, length };
  }
  return longestHost;
}

/** Keeps an unspaced host with an unknown top-level domain, which the user can correct. */
function readUnknownHost(text) {
  const [hostText] = /^[a-z\d-]+(?:\.[a-z\d-]+)+/i.exec(text) ?? [];
  return hostText && { host: hostText.toLowerCase(), length: hostText.length, isGuess: true };
}

/** Returns the offset in `localText` at which the local part starts. */
function findLocalPartStart(localText, hasInitialLabels) {
  if (/^E\.[a-z]/.test(localText) && (hasInitialLabels || isSharedMailbox(localText.slice(2))))
    return 2;
  const previousWord =
    /^.*(?:[A-Z]\w+\. (?=[a-z])|[A-Z\d]\w*,|\.com,|(?<=www\..*)\.[a-z]{2,3}-)/.exec(localText);
  const prefix =
    CONCATENATED_LABEL_PATTERN.exec(localText) ?? CONCATENATED_PHONE_PATTERN.exec(localText);
  return (prefix ?? previousWord)?.[0].length ?? 0;
}

/**
 * Returns { text, length } for the start of a local part that ends `precedingText`, or null: "mara."
 * in "mara quist@example.com", where a dot was missed, and "tr" in "tr ade@example.com".
 */
function findDetachedPrefix(precedingText, host) {
  const match = DETACHED_PREFIX_PATTERN.exec(precedingText);
  if (!match) return null;
  const [{ length }, word] = match;
  const tags = getTermTags(word);
  if (tags.includes('given')) return { text: `${word}.`, length };
  const isWord = tags.includes('english') || tags.includes('connector') || getStandaloneLabel(word);
  const isWebsite = word.startsWith('www.') || word.endsWith(host);
  // In "Skype: nquist nora@example.com" the word is the value of another label.
  const labelText = precedingText.slice(0, match.index);
  const hasOtherLabel = /\p{L} ?: ?$/u.test(labelText) && !PRECEDING_LABEL_PATTERN.test(labelText);
  return isWord || isWebsite || hasOtherLabel ? null : { text: word, length };
}

function readEmail(text, match, minStart, hasInitialLabels) {
  const hostStart = match.index + match[0].length;
  const hostText = text.slice(hostStart);
  const hostMatch = readHost(hostText) ?? readUnknownHost(hostText);
  if (!hostMatch) return null;
  const matchStart = Math.max(match.index, minStart);
  const matchedText = text.slice(matchStart, match.index + match[1].length);
  const localStart = matchStart + findLocalPartStart(matchedText, hasInitialLabels);
  const precedingText = text.slice(minStart, localStart);
  const label = PRECEDING_LABEL_PATTERN.exec(precedingText)?.[0];
  const detachedPrefix = label ? null : findDetachedPrefix(precedingText, hostMatch.host);
  const localText = matchedText.slice(localStart - matchStart);
  const localPart = localText
    .toLowerCase()
    .replace(/,/g, '.')
    .replace(/ |^[.+'-]+|\.$/g, '');
  const value = `${detachedPrefix?.text ?? ''}${localPart}@${hostMatch.host}`;
  if (!isEmail(value)) return null;
  return {
    start: localStart - ((label ?? detachedPrefix)?.length ?? 0),
    end: hostStart + hostMatch.length,
    valueStart: localStart,
    kind: 'email',
    value,
    isGuess: Boolean(
      hostMatch.isGuess || detachedPrefix || /^E(?:[.-]|mail)[a-z]/.test(matchedText),
    ),
  };
}

/**
 * Returns the ranges of the email addresses in a segment, each with its label. If the card
 * `hasInitialLabels`, such as "T." and "M.", then "E." is a label and not an initial.
 */
export function findEmailRanges({ text }, hasInitialLabels) {
  if (!/[@©®]|[[(]at?[\])]/i.test(text)) return [];
  const ranges = [];
  for (const match of text.matchAll(EMAIL_START_PATTERN)) {
    const range = readEmail(text, match, ranges.at(-1)?.end ?? 0, hasInitialLabels);
    if (range) ranges.push(range);
  }
  return ranges;
}
