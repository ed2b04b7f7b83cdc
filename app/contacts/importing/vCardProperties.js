import { decodeCharset } from './decodeCharset';

/**
 * @typedef {object} VCardProperty
 * @property {string} group The "item1" of "item1.TEL", or an empty string.
 * @property {string} name In uppercase.
 * @property {string[]} types The lowercase values of TYPE, and the bare parameters of version 2.1.
 * @property {string} value Decoded, but still with its backslash escapes.
 * @property {boolean} isDamaged True if bytes of `value` are not valid in its charset.
 */

const BEGIN_PATTERN = /^[ \t\ufeff]*BEGIN:VCARD[ \t]*/im;
const END_PATTERN = /^[ \t]*END:VCARD[ \t]*$/im;
// iOS has written two carriage returns before each line feed.
const LINE_END_PATTERN = /\r{0,2}\n|\r/;
const HEADER_PATTERN = /^(?:([\w-]+)\.)?([\w-]+)(;(?:[^":]|"[^"]*")*)?:/;
const PARAMETER_PATTERN = /(?:[^";]|"[^"]*")+/g;
const MAX_HEADER_LENGTH = 1000;
const BINARY_NAMES = new Set(['PHOTO', 'LOGO', 'SOUND', 'KEY']);

/** Returns the text that follows each BEGIN:VCARD in `text`. */
export const splitVCards = (text) => text.split(BEGIN_PATTERN).slice(1);

export const hasVCard = (text) => BEGIN_PATTERN.test(text);

function listTypes(parameters) {
  return (parameters.toLowerCase().match(PARAMETER_PATTERN) ?? [])
    .filter((parameter) => parameter.startsWith('type=') || !parameter.includes('='))
    .flatMap((parameter) => parameter.replace(/^type=|"/g, '').split(','));
}

function decodeQuotedPrintable(text, charset) {
  const bytes = [];
  const encodedBytes = new TextEncoder().encode(text);
  for (let index = 0; index < encodedBytes.length; index += 1) {
    const isEscape = encodedBytes[index] === 0x3d;
    const hex = isEscape && String.fromCharCode(encodedBytes[index + 1], encodedBytes[index + 2]);
    const isEncodedByte = isEscape && /^[\da-f]{2}$/i.test(hex);
    bytes.push(isEncodedByte ? parseInt(hex, 16) : encodedBytes[index]);
    if (isEncodedByte) index += 2;
  }
  return decodeCharset(Uint8Array.from(bytes), charset);
}

function parseProperty(line) {
  const match = HEADER_PATTERN.exec(line.slice(0, MAX_HEADER_LENGTH));
  if (!match) return null;
  const [header, group = '', name, parameters = ''] = match;
  const encodedValue = line.slice(header.length);
  const charset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? 'utf-8';
  const value = /QUOTED-PRINTABLE/i.test(parameters)
    ? decodeQuotedPrintable(encodedValue, charset)
    : encodedValue;
  return {
    group: group.toLowerCase(),
    name: name.toUpperCase(),
    types: parameters ? listTypes(parameters) : [],
    value: value ?? encodedValue,
    isDamaged: value === null,
  };
}

/** Joins folded lines, and quoted-printable lines that end in a soft line break. */
function unfoldLines(lines) {
  const unfoldedLines = [];
  for (let index = 0; index < lines.length; index += 1) {
    const parts = [lines[index]];
    const isQuotedPrintable = /^[^:]*QUOTED-PRINTABLE/i.test(lines[index]);
    while (index + 1 < lines.length) {
      const nextLine = lines[index + 1];
      if (isQuotedPrintable && lines[index].endsWith('=')) {
        parts.push(parts.pop().slice(0, -1), nextLine);
      } else if (nextLine[0] === ' ' || nextLine[0] === '\t') parts.push(nextLine.slice(1));
      else break;
      index += 1;
    }
    unfoldedLines.push(parts.join(''));
  }
  return unfoldedLines;
}

/**
 * Reads one result of `splitVCards`, without its images. `isComplete` is false without END:VCARD.
 * @returns {{ properties: VCardProperty[], isComplete: boolean }}
 */
export function readVCardProperties(cardText) {
  const endIndex = cardText.search(END_PATTERN);
  const body = endIndex < 0 ? cardText : cardText.slice(0, endIndex);
  const properties = [];
  for (const line of unfoldLines(body.split(LINE_END_PATTERN))) {
    const property = parseProperty(line);
    if (property) properties.push(property);
    // QR code generators write the line breaks of an address or a note unescaped.
    else if (line && properties.length > 0) properties.at(-1).value += `\n${line}`;
  }
  return {
    properties: properties.filter(({ name }) => !BINARY_NAMES.has(name)),
    isComplete: endIndex >= 0,
  };
}
