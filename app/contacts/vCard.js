import { joinNonEmpty, NON_ASCII_PATTERN, replaceLoneSurrogates } from '../utils/text';
import { mapInSlices } from '../utils/timeSlices';
import { getWebsiteUrl } from './links';
import { getAddressParts, getNameParts, listExportedPhones } from './person';
import { hasPhoneRemark } from './phoneNumbers';
import { getSocialLabel, getSocialUrl } from './socials';

export const VCARD_MIME_TYPE = 'text/vcard';

const LINE_END = '\r\n';
const MAX_LINE_BYTE_COUNT = 75;
// Some parsers also end a line at a vertical tab, form feed, U+0085, U+2028 or U+2029.
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
// RFC 2425 allows no ASCII control character in a value except the tab.
const CONTROL_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f]/g;
const PLAIN_TEXT_PATTERN = /^[\w .@+-]*$/;
const PHONE_TYPES = { mobile: 'CELL', work: 'WORK', home: 'HOME', fax: 'WORK,FAX' };

function escapeText(text) {
  if (PLAIN_TEXT_PATTERN.test(text)) return text;
  return replaceLoneSurrogates(text)
    .replace(CONTROL_PATTERN, '')
    .replace(/[\\,;]/g, '\\$&')
    .replace(LINE_BREAK_PATTERN, '\\n');
}

const joinComponents = (components) => components.map(escapeText).join(';');

function formatSocial(social) {
  return `${getSocialLabel(social.network)}: ${getSocialUrl(social) ?? social.handle}`;
}

/** Keeps "2555 0123 / 24" and "(reception)" in the note, because the dialled number lacks them. */
const formatPhoneNote = ({ number, text }) => hasPhoneRemark(text, number) && `Phone: ${text}`;

function buildAddressLine(person) {
  const { street, city, region, postalCode, country } = getAddressParts(person);
  const components = [street, city, region, postalCode, country];
  return components.some(Boolean) && `ADR;TYPE=WORK:;;${joinComponents(components)}`;
}

function buildLines(person) {
  const { fullName, alternateName, jobTitle, department, company, emails, website } = person;
  const { familyName, givenName, middleName, prefix, suffix } = getNameParts(person);
  const hasName = fullName.trim() !== '';
  const phones = listExportedPhones(person);
  const websiteUrl = getWebsiteUrl(website);
  // A `website` that is not a web URL stays text, so that no other app opens it.
  const note = joinNonEmpty(
    [
      website && !websiteUrl && `Website: ${website}`,
      ...phones.map(formatPhoneNote),
      ...person.socials.map(formatSocial),
    ],
    '\n',
  );
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${joinComponents([familyName, givenName, middleName, prefix, suffix])}`,
    `FN:${escapeText(hasName ? fullName : company || emails[0] || phones[0]?.number || '')}`,
    alternateName && `NICKNAME:${escapeText(alternateName)}`,
    (company || department) &&
      `ORG:${joinComponents(department ? [company, department] : [company])}`,
    jobTitle && `TITLE:${escapeText(jobTitle)}`,
    ...phones.map(({ number, label }) => `TEL;TYPE=${PHONE_TYPES[label]}:${escapeText(number)}`),
    ...emails.map((email) => email && `EMAIL:${escapeText(email)}`),
    websiteUrl && `URL:${websiteUrl}`,
    buildAddressLine(person),
    note && `NOTE:${escapeText(note)}`,
    // Apple Contacts lists the record under its company.
    !hasName && company && 'X-ABShowAs:COMPANY',
    'END:VCARD',
  ].filter(Boolean);
}

function getUtf8ByteCount(codePoint) {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds `line` between code points. A continuation starts with a space, which counts as a byte. */
function foldLine(line) {
  if (line.length <= MAX_LINE_BYTE_COUNT && !NON_ASCII_PATTERN.test(line)) return line;
  const parts = [];
  let startIndex = 0;
  let lineByteCount = 0;
  for (let index = 0; index < line.length;) {
    const codePoint = line.codePointAt(index);
    const byteCount = getUtf8ByteCount(codePoint);
    if (lineByteCount + byteCount > MAX_LINE_BYTE_COUNT) {
      parts.push(line.slice(startIndex, index));
      startIndex = index;
      lineByteCount = 1;
    }
    lineByteCount += byteCount;
    index += codePoint > 0xffff ? 2 : 1;
  }
  return [...parts, line.slice(startIndex)].join(`${LINE_END} `);
}

/** Returns the vCard 3.0 of a contact or profile, without notes, tags or meeting details. */
export function buildVCard(person) {
  return buildLines(person).map(foldLine).join(LINE_END) + LINE_END;
}

/** Resolves to the text of a .vcf file that holds all of `people`. */
export async function buildVCardFile(people, yieldIfDue) {
  return (await mapInSlices(people, buildVCard, yieldIfDue)).join('');
}

/** Returns the vCard without line folding, which would add bytes to a QR code. */
export function buildUnfoldedVCard(person) {
  return buildLines(person).join(LINE_END) + LINE_END;
}
