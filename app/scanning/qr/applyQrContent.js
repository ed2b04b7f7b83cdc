import { parseWebsite, shortenWebsite } from '../../contacts/links';
import {
  areNamesCompatible,
  haveSameScript,
  parseComparableName,
} from '../../contacts/nameComparison';
import { isSharedMailbox } from '../../contacts/organizations';
import { listPhoneFields } from '../../contacts/person';
import { createPrintedText } from '../../contacts/printedText';
import { parseSocialUrl } from '../../contacts/socials';
import { joinLines, joinNonEmpty } from '../../utils/text';
import { compareValues } from '../compareValues';
import { isProbablyWrong, mergeReadings, offerAlternative } from '../mergeReadings';
import { listItems, TEXT_FIELD_NAMES } from '../readingItems';
import { flagGuessedValues } from './flagGuessedValues';

// Shorteners, code generators, messengers, maps and stores, whose links are nobody's website.
const SERVICE_HOST_PATTERN =
  /(?:^|\.)(?:bit\.ly|bitly\.com|t\.co|t\.ly|goo\.gl|g\.page|g\.co|ow\.ly|is\.gd|rb\.gy|cutt\.ly|rebrand\.ly|buff\.ly|tiny\.cc|lnkd\.in|tinyurl\.com|shorturl\.at|linktr\.ee|flowcode\.com|qr[\w-]*\.\w+|[\w-]+qr\.\w+|wa\.me|whatsapp\.com|wechat\.com|weixin\.qq\.com|line\.me|lin\.ee|zalo\.me|kakao\.com|(?:maps|play|docs|drive)\.google\.com|(?:maps|apps)\.apple\.com|forms\.gle)$/;
const MATCHING_RELATIONS = ['same', 'misread', 'shorter', 'longer'];
const CONFIRMED_EVIDENCE = { lineIndexes: [], alternatives: [], risk: 0, source: 'qr' };

const isServiceLink = (link) => SERVICE_HOST_PATTERN.test(parseWebsite(link).host);
const isMatch = (...values) => MATCHING_RELATIONS.includes(compareValues(...values));
const formatNote = (values) => `QR code: ${joinNonEmpty(values, ', ')}`;

function toExactReading(fields) {
  const paths = ['phones', 'faxes', 'emails', 'socials'].flatMap((name) =>
    (fields[name] ?? []).map((_, index) => `${name}.${index}`),
  );
  return {
    fields,
    fieldEvidence: Object.fromEntries(paths.map((path) => [path, CONFIRMED_EVIDENCE])),
  };
}

const mergeExactFields = (reading, fields) =>
  mergeReadings(reading, toExactReading(fields), { isExact: true });

/** Returns the fields that a bare `link` gives. It never displaces or contradicts a printed website. */
function toLinkFields(link, { fields: { website }, fieldEvidence }) {
  const social = parseSocialUrl(link);
  if (social) return { socials: [social] };
  const notes = formatNote([link]);
  if (!website) return isServiceLink(link) ? { notes } : { website: link };
  const site = parseWebsite(link).host;
  const isMisread =
    compareValues('website', website, site) === 'similar' && fieldEvidence.website?.reason;
  if (isMatch('website', website, link) && compareValues('website', website, link) !== 'shorter') {
    return { website: link };
  }
  if (!isMisread && !isMatch('website', website, site)) return { notes };
  return { website: site, notes: shortenWebsite(link) === shortenWebsite(site) ? '' : notes };
}

/** False if `codeFields` name somebody other than the person printed on the card. */
export function isSamePerson({ fields, fieldEvidence }, codeFields) {
  const [name, codeName] = [fields.fullName, codeFields.fullName];
  if (!name || !codeName || !haveSameScript(name, codeName)) return true;
  const evidence = fieldEvidence.fullName;
  const isSharedEmail = (email) =>
    !isSharedMailbox(email) &&
    codeFields.emails.some((other) => compareValues('emails', email, other) === 'same');
  const isMisassigned =
    isProbablyWrong(evidence) ||
    (evidence?.reason && createPrintedText(fields.rawText).hasSimilarText(codeName)) ||
    [codeFields.company, codeFields.jobTitle].some(
      (value) => value && isMatch('company', name, value),
    );
  return Boolean(
    isMatch('fullName', name, codeName) ||
    (evidence?.reason && compareValues('fullName', name, codeName) === 'similar') ||
    isMisassigned ||
    fields.emails.some(isSharedEmail) ||
    areNamesCompatible(parseComparableName(fields), parseComparableName(codeFields), ''),
  );
}

/** Keeps the print, notes the other person's details, and flags the name. */
function noteOtherPerson(reading, codeFields) {
  const { fullName, jobTitle, company, emails, website, address } = codeFields;
  const numbers = listPhoneFields(codeFields).map(({ number }) => number);
  const notes = formatNote([
    fullName,
    jobTitle,
    company,
    ...numbers,
    ...emails,
    website,
    joinLines(address),
  ]);
  const noted = mergeReadings(reading, { fields: { notes } });
  const { evidence } = offerAlternative(listItems(noted).fullName, fullName);
  return { ...noted, fieldEvidence: { ...noted.fieldEvidence, fullName: evidence } };
}

function applyContact(reading, codeFields) {
  const { company, website } = reading.fields;
  // A company's own code often has the company in place of a name.
  const companyName = codeFields.company || company;
  const isCompanyName = compareValues('company', companyName, codeFields.fullName) === 'same';
  const namedFields =
    isCompanyName && reading.fields.fullName
      ? { ...codeFields, fullName: '', nameParts: null }
      : codeFields;
  if (!isSamePerson(reading, namedFields)) return noteOtherPerson(reading, namedFields);
  if (!website || !namedFields.website || !isServiceLink(namedFields.website)) {
    return mergeExactFields(reading, namedFields);
  }
  const notes = joinNonEmpty([namedFields.notes, formatNote([namedFields.website])], '\n');
  return mergeExactFields(reading, { ...namedFields, website: '', notes });
}

/** Flags each text field that the code holds in an unknown charset, and the print lacks. */
function flagGarbledFields({ fields, fieldEvidence }, garbledNames) {
  const entries = TEXT_FIELD_NAMES.filter(
    (name) => garbledNames.includes(name) && !fields[name] && !fieldEvidence[name]?.reason,
  ).map((name) => [name, { lineIndexes: [], alternatives: [], risk: 1, reason: 'missing' }]);
  return { fields, fieldEvidence: { ...fieldEvidence, ...Object.fromEntries(entries) } };
}

/**
 * Returns the printed `reading` combined with the `content` of a QR code on the same card.
 * @param {import('../readingItems').Reading} reading
 * @param {import('./parseQrText').QrContent} content
 * @param {boolean} [hasGuessedCharset] The code's non-ASCII characters may be wrong.
 * @returns {import('../readingItems').Reading}
 */
export function applyQrContent(reading, { fields, garbledNames, link }, hasGuessedCharset) {
  const merged = link
    ? mergeExactFields(reading, toLinkFields(link, reading))
    : flagGarbledFields(applyContact(reading, fields), garbledNames);
  return hasGuessedCharset ? flagGuessedValues(reading, merged) : merged;
}
