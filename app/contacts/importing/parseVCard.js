import { capitalizeText, joinNonEmpty } from '../../utils/text';
import { formatForDialler } from '../phoneDialling';
import { parseWebsite } from '../links';
import { SOCIAL_NETWORKS } from '../socials';
import { buildImportedContact, getPhoneField } from './importedContact';
import { readVCardProperties, splitVCards } from './vCardProperties';

const NAME_FIELDS = ['familyName', 'givenName', 'middleName', 'prefix', 'suffix'];
const LOCALITY_FIELDS = ['city', 'region', 'postalCode', 'country'];
const TEXT_FIELDS = { FN: 'fullName', TITLE: 'jobTitle', NICKNAME: 'alternateName' };
const TITLES = {
  FN: 'Name',
  BDAY: 'Birthday',
  TZ: 'Time zone',
  GEO: 'Location',
  IMPP: 'Messaging',
  'X-MS-IMADDRESS': 'Messaging',
  'X-ABDATE': 'Date',
  'X-ABRELATEDNAMES': 'Related',
};
// Properties that describe the file or its display, not the person.
const METADATA_PATTERN =
  /^(?:VERSION|PRODID|REV|UID|KIND|CLASS|PROFILE|MAILER|NAME|SOURCE|SORT-STRING|CLIENTPIDMAP|X-AB(?:LABEL|ADR|UID|SHOWAS|CROP-RECTANGLE)|X-MS-(?:OL-.*|CARDPICTURE)|X-IMAGE(?:TYPE|HASH)|X-(?:ADDRESSING-GRAMMAR|SHARED-PHOTO-DISPLAY-PREF|APPLE-SUB.*|MOZILLA-HTML|EVOLUTION-FILE-AS)|VND-.*)$/;
const GENERIC_TYPES = new Set(['pref', 'voice', 'internet', 'quoted-printable', '8bit', '7bit']);
const SOCIAL_LABELS = new Set(SOCIAL_NETWORKS.map(({ label }) => label));

const toSentenceCase = (text) => capitalizeText(text.toLowerCase());
const getTitle = (name) =>
  TITLES[name] ?? toSentenceCase(name.replace(/^X-(?:MS-)?/, '').replace(/-/g, ' '));

/** Version 2.1 escapes only the semicolon, so its other backslashes are text. */
function createUnescaper(isVersion2) {
  const pattern = isVersion2 ? /\\(;)/g : /\\([\\,;:"nN])/g;
  return (text) => text.replace(pattern, (escape, sign) => (/n/i.test(sign) ? '\n' : sign));
}

function splitUnescaped(text, separator) {
  if (!text.includes('\\')) return text.split(separator);
  const parts = [''];
  for (const [token] of text.matchAll(/\\[^]?|[,;]|[^\\,;]+/g)) {
    if (token === separator) parts.push('');
    else parts[parts.length - 1] += token;
  }
  return parts;
}

/** Reads back the social links and the phone remarks that `buildVCard` writes into NOTE. */
function readNote(note, phoneEntries) {
  const entries = [];
  const remainingLines = note.split(/\r?\n/).filter((line) => {
    const [, label, value] = /^(\w+): (.+)$/.exec(line) ?? [];
    const phoneEntry =
      label === 'Phone' && phoneEntries.find((entry) => entry.value === formatForDialler(value));
    const isSocial = SOCIAL_LABELS.has(label) && parseWebsite(value);
    if (phoneEntry) phoneEntry.value = value;
    if (isSocial) entries.push({ field: 'social', title: label, value });
    return !phoneEntry && !isSocial;
  });
  return [...entries, { field: 'notes', title: 'Note', value: remainingLines.join('\n') }];
}

/** @returns {import('./importedContact').Entry[]} */
function readProperty({ name, types, value }, { label, index, unescape }) {
  const text = unescape(value);
  const listComponents = (separator = ';') => splitUnescaped(value, separator).map(unescape);
  const createEntry = (field, entryValue = text, title = label || getTitle(name)) => ({
    field,
    title,
    value: entryValue ?? '',
  });
  // Android writes a custom label as the type X-Boat.
  const typeNames = types
    .filter((type) => !GENERIC_TYPES.has(type))
    .map((type) => type.replace(/^x-/, ''));
  const typeText = joinNonEmpty([label, ...typeNames], ' ');
  const addressGroup = { id: index, label: typeText };

  switch (name) {
    case 'N':
      // A comma separates several values of one part.
      return splitUnescaped(value, ';')
        .slice(0, NAME_FIELDS.length)
        .map((part, partIndex) => {
          const separator = NAME_FIELDS[partIndex] === 'suffix' ? ', ' : ' ';
          const words = splitUnescaped(part, ',').map((word) => unescape(word).trim());
          return createEntry(NAME_FIELDS[partIndex], joinNonEmpty(words, separator), 'Name');
        });
    case 'ORG': {
      const [company, ...units] = listComponents();
      return [
        createEntry('company', company, 'Company'),
        createEntry('department', joinNonEmpty(units, ', '), 'Department'),
      ];
    }
    case 'ADR': {
      const [postBox, extension, street, ...locality] = listComponents();
      return [
        createEntry('street', joinNonEmpty([street, extension, postBox], '\n')),
        ...LOCALITY_FIELDS.map((field, partIndex) => createEntry(field, locality[partIndex] ?? '')),
      ].map((entry) => ({ ...entry, addressGroup }));
    }
    case 'LABEL':
      return [{ ...createEntry('address'), addressGroup }];
    case 'TEL': {
      const number = text.replace(/^tel:/i, '').replace(/;ext=/i, ' ext. ');
      return [{ ...createEntry(getPhoneField(typeText), number, 'Phone'), label: typeText }];
    }
    case 'EMAIL':
      return [createEntry('email', text, 'Email')];
    case 'URL':
      return [createEntry('website', text.replace(/\\:/g, ':'), 'Website')];
    case 'X-SOCIALPROFILE':
    case 'SOCIALPROFILE':
      return [
        createEntry('social', text.replace(/^x-apple:/, ''), toSentenceCase(typeText) || 'Link'),
      ];
    case 'CATEGORIES':
      return listComponents(',').map((category) => createEntry('tag', category, 'Tag'));
    case 'X-ANDROID-CUSTOM': {
      const [mimeType, content] = listComponents();
      const kind = mimeType.split('/').at(-1).replace('_', ' ');
      return [
        createEntry(kind === 'nickname' ? 'alternateName' : 'other', content, toSentenceCase(kind)),
      ];
    }
    case 'BDAY':
    case 'ANNIVERSARY':
    case 'X-MS-ANNIVERSARY':
      return [createEntry('other', text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))];
    default:
      return [createEntry(TEXT_FIELDS[name] ?? 'other')];
  }
}

function listEntries(properties) {
  const findProperties = (name) => properties.filter((property) => property.name === name);
  const unescape = createUnescaper(findProperties('VERSION')[0]?.value.trim() === '2.1');
  // Apple wraps its own labels, as in _$!<Mobile>!$_.
  const labels = new Map(
    findProperties('X-ABLABEL').map(({ group, value }) => [
      group,
      unescape(value).replace(/^_\$!<(.*)>!\$_$/, '$1'),
    ]),
  );
  const hasAddressParts = findProperties('ADR').some(({ value }) => /[^;\s]/.test(value));
  const entries = properties.flatMap((property, index) => {
    const { name, group, value, isDamaged } = property;
    if (METADATA_PATTERN.test(name) || (name === 'LABEL' && hasAddressParts)) return [];
    if (isDamaged) return { field: 'unreadable', title: getTitle(name), value };
    if (name === 'NOTE') return [];
    return readProperty(property, { label: group && labels.get(group), index, unescape });
  });
  const phoneEntries = entries.filter(({ title }) => title === 'Phone');
  const noteEntries = findProperties('NOTE')
    .filter(({ isDamaged }) => !isDamaged)
    .flatMap(({ value }) => readNote(unescape(value), phoneEntries));
  return [...entries, ...noteEntries];
}

/** Returns { values, warnings, isComplete } for one result of `splitVCards`. */
export function parseVCard(cardText) {
  const { properties, isComplete } = readVCardProperties(cardText);
  return { ...buildImportedContact(listEntries(properties)), isComplete };
}

/**
 * Reads vCard 2.1, 3.0 and 4.0. Text without a vCard gives an empty list.
 * @returns {import('./importedContact').ImportedContact[]}
 */
export const parseVCards = (text) => splitVCards(text).map((card) => parseVCard(card).values);
