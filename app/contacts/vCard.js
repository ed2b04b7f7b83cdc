import { getWebsiteUrl } from './links';
import { splitPersonName } from './personName';
import { getSocialLabel, getSocialUrl } from './socials';

export const VCARD_MIME_TYPE = 'text/vcard';

const LINE_END = '\r\n';
const MAX_LINE_BYTE_COUNT = 75;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Some parsers also end a line at a vertical tab, form feed, U+0085, U+2028 or U+2029.
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
// RFC 2425 allows no ASCII control character in a value except the tab.
const CONTROL_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f]/g;

function escapeText(text) {
  return text
    .replace(CONTROL_PATTERN, '')
    .replace(/[\\,;]/g, '\\$&')
    .replace(LINE_BREAK_PATTERN, '\\n');
}

/** A URI value has no backslash escapes, so unsafe characters are percent-encoded. */
function formatUrl(website) {
  return (getWebsiteUrl(website) ?? website.trim())
    .replace(CONTROL_PATTERN, '')
    .replace(/[\s\u0085\\]/g, encodeURIComponent);
}

function formatSocial(social) {
  return `${getSocialLabel(social.network)}: ${getSocialUrl(social) ?? social.handle}`;
}

function buildLines({ fullName, jobTitle, company, phones, emails, website, socials, address }) {
  const { familyName, givenName, middleName, prefix, suffix } = splitPersonName(fullName);
  const hasName = fullName.trim() !== '';
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${[familyName, givenName, middleName, prefix, suffix].map(escapeText).join(';')}`,
    `FN:${escapeText(hasName ? fullName : company)}`,
    company && `ORG:${escapeText(company)}`,
    jobTitle && `TITLE:${escapeText(jobTitle)}`,
    ...phones.map((phone) => phone && `TEL:${escapeText(phone)}`),
    ...emails.map((email) => email && `EMAIL:${escapeText(email)}`),
    website && `URL:${formatUrl(website)}`,
    // The address is free text, so all of it goes in the street component.
    address && `ADR;TYPE=WORK:;;${escapeText(address)};;;;`,
    socials.length > 0 && `NOTE:${escapeText(socials.map(formatSocial).join('\n'))}`,
    // Apple Contacts lists the record under its company.
    !hasName && 'X-ABShowAs:COMPANY',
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

/** Returns the text of a .vcf file that holds all of `people`. */
export function buildVCardFile(people) {
  return people.map(buildVCard).join('');
}

/** Returns the vCard without line folding, which would add bytes to a QR code. */
export function buildUnfoldedVCard(person) {
  return buildLines(person).join(LINE_END) + LINE_END;
}
