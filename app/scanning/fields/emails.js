import { isEmail } from '../../contacts/links';
import { foldText } from '../../utils/text';
import { isPublicHost, repairHost, toLowercaseAddress } from './domains';
import { isPersonalName } from './lexicon';

const AT_SIGN = String.raw` ?(?:@|[[(]at?[\])]|(?<=[a-z\d])[©®](?=[a-z\d-]+\.[a-z])) ?`;
const LOCAL_PART = String.raw`[a-zÀ-ž\d][a-zÀ-ž\d_+'-]*(?:(?: ?\. ?|,| ?_ ?)[a-zÀ-ž\d_+'-]+)*\.?`;
const EMAIL_START_PATTERN = new RegExp(`(${LOCAL_PART})${AT_SIGN}(?=[a-z\\d])`, 'gi');
const HOST_PART_PATTERN = /(?: ?[.,] ?| |^)[a-zÀ-ž\d-]+/gi;
const GLUED_LABEL_PATTERN =
  /^(?:[eE] ?[-.]? ?[mM]ail(?: ?[iI][dD])?[ .-]*|E-?MAIL[ .-]*|Mail[ .-]+|E[.-] ?(?=[a-z])|[eE]\. |E(?=info|sales|contact|office|hello))(?=[\w].)/;
const PRECEDING_LABEL_PATTERN =
  /(?:\b(?:e[ .-]?)?(?:mail|posta|e)(?: id)?|courriel|correo|邮箱|郵箱|信箱|电邮|電郵)\W*$/i;
const DETACHED_PREFIX_PATTERN = /(?:^|: ?)([a-z]{2,}) $/;
const GLUED_PHONE_PATTERN = /^[\d.-]{7,}(?=[a-z]{2})/i;
const FINAL_COUNTRY_CODE_PATTERN = /^(?:.\.(?:co|ac)|\.(?:com|org|net|edu|gov))(?: |, ?)[a-z]{2}$/;
const GLUED_WEBSITE_PATTERN = /www\.|https?:/i;

/** Returns { host, length } for the host name at the start of `text`, or null. */
function readHost(text) {
  const [hostText] = text.split(GLUED_WEBSITE_PATTERN);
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
    const host = foldText(repairHost(hostText.slice(0, length)));
    if (isPublicHost(host)) longestHost = { host, length };
  }
  return longestHost;
}

/** Keeps an unspaced host with an unknown top-level domain, which the user can correct. */
function readUnknownHost(text) {
  const [hostText] = /^[a-z\d-]+(?:\.[a-z\d-]+)+/i.exec(text) ?? [];
  return hostText && { host: hostText.toLowerCase(), length: hostText.length, isDoubtful: true };
}

/** Returns the offset in `localText` at which the local part starts. */
function findLocalPartStart(localText) {
  const previousWord =
    /^.*(?:[A-Z]\w+\. (?=[a-z])|[A-Z\d]\w*,|\.com,|(?<=www\..*)\.[a-z]{2,3}-)/.exec(localText);
  const prefix = GLUED_LABEL_PATTERN.exec(localText) ?? GLUED_PHONE_PATTERN.exec(localText);
  return (prefix ?? previousWord)?.[0].length ?? 0;
}

/** Returns "mara" for the text before "quist@example.com" in "mara quist@example.com". */
function findDetachedPrefix(precedingText) {
  const word = DETACHED_PREFIX_PATTERN.exec(precedingText)?.[1];
  return word && isPersonalName(word) ? word : undefined;
}

function readEmail(text, match, minStart) {
  const hostStart = match.index + match[0].length;
  const hostText = text.slice(hostStart);
  const hostMatch = readHost(hostText) ?? readUnknownHost(hostText);
  if (!hostMatch) return null;
  const matchStart = Math.max(match.index, minStart);
  const matchedText = text.slice(matchStart, match.index + match[1].length);
  const localStart = matchStart + findLocalPartStart(matchedText);
  const precedingText = text.slice(minStart, localStart);
  const label = PRECEDING_LABEL_PATTERN.exec(precedingText)?.[0];
  const detachedPrefix = label ? undefined : findDetachedPrefix(precedingText);
  const localText = matchedText.slice(localStart - matchStart);
  const localPart = foldText(toLowercaseAddress(localText))
    .replace(/,/g, '.')
    .replace(/ |^\W+|\.$/g, '')
    .replace(/^1(?=\.[a-z])/, 'l');
  const value = `${detachedPrefix ? `${detachedPrefix}.` : ''}${localPart}@${hostMatch.host}`;
  if (!isEmail(value)) return null;
  return {
    start: localStart - (label?.length ?? (detachedPrefix ? detachedPrefix.length + 1 : 0)),
    end: hostStart + hostMatch.length,
    kind: 'email',
    value,
    ...((hostMatch.isDoubtful || detachedPrefix) && { isDoubtful: true }),
  };
}

/** Returns the ranges of the email addresses in a segment, each with its label. */
export function findEmailRanges({ text }) {
  if (!/[@©®]|[[(]at?[\])]/i.test(text)) return [];
  const ranges = [];
  for (const match of text.matchAll(EMAIL_START_PATTERN)) {
    const range = readEmail(text, match, ranges.at(-1)?.end ?? 0);
    if (range) ranges.push(range);
  }
  return ranges;
}
