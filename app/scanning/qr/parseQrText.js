import { buildImportedContact } from '../../contacts/importing/importedContact';
import { parseVCards } from '../../contacts/importing/parseVCard';
import { isEmail, parseWebsite } from '../../contacts/links';
import { PERSON_FIELD_NAMES } from '../../records/schemas';

/**
 * @typedef {object} QrContent
 * @property {object} [fields] The person fields and `notes` that a contact code holds.
 * @property {string[]} [garbledNames] The `fields` that lack a value whose charset is unknown.
 * @property {string} [link] The web address that a link code holds.
 */

const MECARD_FIELDS = {
  TEL: ['phone', 'Phone'],
  'TEL-AV': ['phone', 'Phone'],
  EMAIL: ['email', 'Email'],
  URL: ['website', 'Website'],
  ORG: ['company', 'Company'],
  TITLE: ['jobTitle', 'Job title'],
  TIL: ['jobTitle', 'Job title'],
  DIV: ['department', 'Department'],
  NOTE: ['notes', 'Note'],
  MEMORY: ['notes', 'Note'],
  NICKNAME: ['nickname', 'Nickname'],
  BDAY: ['birthday', 'Birthday'],
};
// Many generators do not escape semicolons, so a value ends only before a property or the end.
const MECARD_PROPERTY_PATTERN = /([A-Z-]+):((?:\\.|[^\\;]|;(?!\s*(?:[A-Z-]+:|;|$)))*)/gis;
// Some generators indent every line, which would otherwise continue the line before it.
const INDENTED_END_PATTERN = /^[ \t]+END:VCARD/im;
// What the decoder gives for bytes of an unknown charset.
const REPLACEMENT_CHARACTER = '\ufffd';

const unescapeValue = (value) => value.replace(/\\(.)/gs, '$1');

const splitComponents = (value) =>
  (value.match(/(?:\\.|[^\\,;])+/gs) ?? [])
    .map((part) => unescapeValue(part).trim())
    .filter(Boolean);

function listMecardEntries(name, value) {
  if (name === 'ADR')
    return { field: 'address', title: 'Address', value: splitComponents(value).join(', ') };
  if (name === 'N') {
    const [first = '', ...others] = splitComponents(value);
    if (others.length === 0) return { field: 'fullName', title: 'Name', value: first };
    return [
      { field: 'familyName', title: 'Name', value: first },
      { field: 'givenName', title: 'Name', value: others.join(' ') },
    ];
  }
  if (!Object.hasOwn(MECARD_FIELDS, name)) return [];
  const [field, title] = MECARD_FIELDS[name];
  return { field, title, value: unescapeValue(value) };
}

function parseMecard(body) {
  const entries = [...body.matchAll(MECARD_PROPERTY_PATTERN)].flatMap(([, name, value]) =>
    listMecardEntries(name.toUpperCase(), value),
  );
  return buildImportedContact(entries).values;
}

const decodePercentEscapes = (text) =>
  new URLSearchParams(`text=${text.replace(/\+/g, '%2B')}`).get('text');

const parseSingleValue = (field, title, value) =>
  buildImportedContact([{ field, title, value: decodePercentEscapes(value) }]).values;

const removeIndentation = (text) =>
  INDENTED_END_PATTERN.test(text) ? text.replace(/^[ \t]+/gm, '') : text;

function parseContact(text) {
  if (/^BEGIN:VCARD/i.test(text)) return parseVCards(removeIndentation(text))[0];
  if (isEmail(text)) return parseSingleValue('email', 'Email', text);
  const [, scheme = '', body] = /^([a-z]+):(.*)$/is.exec(text) ?? [];
  switch (scheme.toLowerCase()) {
    case 'mecard':
      return parseMecard(body);
    case 'mailto':
      return parseSingleValue('email', 'Email', body.split('?')[0]);
    case 'tel':
      return parseSingleValue('phone', 'Phone', body.replace(/^\/\/|;(?!ext=).*/gi, ''));
    default:
      return undefined;
  }
}

const isGarbled = (value) => JSON.stringify(value).includes(REPLACEMENT_CHARACTER);

/** Returns `value`, or an empty one if the code's text encoding garbled it. */
function omitGarbled(value) {
  if (Array.isArray(value)) return value.filter((item) => !isGarbled(item));
  if (!isGarbled(value)) return value;
  return typeof value === 'string' ? '' : null;
}

/** @returns {QrContent | null} Null for a code without contact details, such as a Wi-Fi login. */
export function parseQrText(codeText) {
  const text = codeText.trim();
  const contact = parseContact(text);
  if (!contact) return parseWebsite(text) ? { link: text } : null;
  const names = [...PERSON_FIELD_NAMES, 'notes'].filter((name) => name in contact);
  const fields = Object.fromEntries(names.map((name) => [name, omitGarbled(contact[name])]));
  const hasDetails = names.some((name) => name !== 'notes' && fields[name]?.length > 0);
  const garbledNames = names.filter((name) => isGarbled(contact[name]));
  return hasDetails ? { fields, garbledNames } : null;
}
