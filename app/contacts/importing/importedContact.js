import { capitalizeText, collapseWhitespace, joinNonEmpty } from '../../utils/text';
import { emailSchema, websiteSchema } from '../formSchemas';
import { parseWebsite } from '../links';
import { toPhoneFields } from '../person';
import { EMPTY_NAME_PARTS } from '../personName';
import { hasPhone, normalizeDigits, splitPhoneField } from '../phoneNumbers';
import { EMPTY_ADDRESS_PARTS } from '../postalAddress';
import { getSocialNetwork, parseSocialUrl } from '../socials';
import { parseTimeline } from '../timelineText';
import { buildAddresses, buildName } from './joinParts';

/**
 * One value of a vCard or of a CSV row.
 * @typedef {object} Entry
 * @property {string} field A key of READERS. Any other value goes to the notes.
 * @property {string} title Precedes the value in the notes, if its field cannot hold it.
 * @property {string} value
 * @property {string} [label] The file's own label of a phone number.
 * @property {{ id: string | number, label: string }} [addressGroup] Shared by one address's parts.
 */

/**
 * A Person with `notes`, `metAt`, `metOn`, `followUpOn`, `followUpNote`, `tagNames`, and
 * `activities` that have no `id` yet.
 * @typedef {object} ImportedContact
 */

const PHONE_FIELD_PATTERNS = [
  ['fax', /fax|传真|傳真|팩스/i],
  ['mobile', /cell|mobil|iphone|handy|portable|m[oó]vil|携帯|手机|手機|휴대/i],
  ['home', /home|privat|personal|domicile/i],
  ['work', /work|business|office|main|company|direct|geschäft|bureau|会社|部門|直通/i],
];
const KNOWN_LABEL_PATTERN = /\b(?:cell|mobile|iphone|home|work|main|other|text|msg|phone)\b|\W/gi;
// What a spreadsheet leaves of a long number: 4.93056E+11.
const ROUNDED_NUMBER_PATTERN = /^\d[.,]?\d*E\+\d+$/i;
const SYSTEM_TAG_PATTERN = /^(?:\* )?my ?contacts$/i;

/** Returns the entry field for a phone number with `label`, such as "Business Fax". */
export const getPhoneField = (label) =>
  PHONE_FIELD_PATTERNS.find(([, pattern]) => pattern.test(label.normalize('NFC')))?.[0] ?? 'phone';

// A reader stores `entry` in `draft`, and returns false if the entry belongs in the notes.

function readSingleValue(target, name, value) {
  target[name] ||= value;
  return target[name] === value;
}

const readLine = (draft, { field, value }) =>
  readSingleValue(draft.fields, field, collapseWhitespace(value));

const readNamePart = (draft, { field, value }) =>
  readSingleValue(draft.nameParts, field, collapseWhitespace(value));

function readAddressPart(draft, { field, value, addressGroup = { id: '', label: '' } }) {
  if (!draft.addresses.has(addressGroup.id)) {
    draft.addresses.set(addressGroup.id, { label: addressGroup.label, parts: {} });
  }
  const { parts } = draft.addresses.get(addressGroup.id);
  const isMultiLine = field === 'street' || field === 'address';
  if (!isMultiLine) return readSingleValue(parts, field, collapseWhitespace(value));
  parts[field] = joinNonEmpty([parts[field], value], '\n');
  return true;
}

function readPhone(draft, { field, value, label = '' }) {
  const text = collapseWhitespace(normalizeDigits(value));
  if (ROUNDED_NUMBER_PATTERN.test(text) || !hasPhone(text)) return false;
  for (const number of splitPhoneField(text)) {
    draft.phones.push({ number, label: field === 'phone' ? '' : field });
  }
  // A label such as "Assistant" says whose number it is.
  const hasCustomLabel = field === 'phone' && label.replace(KNOWN_LABEL_PATTERN, '') !== '';
  if (hasCustomLabel) draft.remarks.push(`${capitalizeText(label)}: ${text}`);
  return true;
}

function readEmail(draft, { value }) {
  const parseEmail = (text) => emailSchema.safeParse(text).data;
  const emails = /@.*@/s.test(value) ? value.split(/[\s,;]+/).map(parseEmail) : [parseEmail(value)];
  draft.emails.push(...emails.filter(Boolean));
  return !emails.includes(undefined);
}

function readSocial(draft, { title, value }) {
  const [, name = title, handle = value] = /^([\p{L}\d .-]+): (.+)$/u.exec(value) ?? [];
  const network = getSocialNetwork(name.split(' ')[0]);
  const isUserName = network.id !== 'other' && /^@?[\p{L}\p{N}._-]+$/u.test(handle);
  const social =
    parseSocialUrl(handle) ??
    (isUserName && { network: network.id, handle: handle.replace(/^@/, '') });
  if (social) draft.socials.push(social);
  else if (parseWebsite(handle)) draft.socials.push({ network: 'other', handle });
  else if (handle !== value) {
    const isUnlisted = network.id === 'other' && name !== network.label;
    draft.socials.push({ network: isUnlisted ? name : network.id, handle });
  } else return false;
  return true;
}

function readWebsite(draft, entry) {
  if (parseSocialUrl(entry.value)) return readSocial(draft, entry);
  const website = websiteSchema.safeParse(entry.value).data;
  return Boolean(website) && readSingleValue(draft.fields, 'website', website);
}

function readTag(draft, { value }) {
  // Google marks its own groups, such as "* starred", with an asterisk.
  const name = collapseWhitespace(
    value.replace(/^\* (?=starred$|family$|friends$|coworkers$)/, ''),
  );
  if (!SYSTEM_TAG_PATTERN.test(name)) draft.tagNames.push(name);
  return true;
}

function readTimeline(draft, { value }) {
  const activities = parseTimeline(value);
  draft.activities = draft.activities.concat(activities ?? []);
  return activities !== null;
}

function readNotes(draft, { value }) {
  draft.notes.push(value);
  return true;
}

const assignReader = (fields, read) => fields.map((field) => [field, read]);
const READERS = new Map([
  ...assignReader(['fullName', 'alternateName', 'jobTitle', 'department', 'company'], readLine),
  ...assignReader(['metAt', 'metOn', 'followUpOn', 'followUpNote'], readLine),
  ...assignReader(Object.keys(EMPTY_NAME_PARTS), readNamePart),
  ...assignReader(['address', ...Object.keys(EMPTY_ADDRESS_PARTS)], readAddressPart),
  ...assignReader(['phone', 'mobile', 'work', 'home', 'fax'], readPhone),
  ['email', readEmail],
  ['website', readWebsite],
  ['social', readSocial],
  ['tag', readTag],
  ['timeline', readTimeline],
  ['notes', readNotes],
]);
// A value that one of these fields refuses is reported, besides going to the notes.
const VALIDATED_FIELDS = new Set([
  ...PHONE_FIELD_PATTERNS.map(([field]) => field),
  'phone',
  'email',
  'unreadable',
]);

const removeRepeats = (items) => [...new Set(items)];

/**
 * Builds one contact. What no field can hold goes to its notes; `warnings` has the entries among
 * those that were invalid.
 * @param {Entry[]} entries
 * @returns {{ values: ImportedContact, warnings: Entry[] }}
 */
export function buildImportedContact(entries) {
  const draft = {
    fields: {},
    nameParts: {},
    addresses: new Map(),
    phones: [],
    emails: [],
    socials: [],
    tagNames: [],
    activities: [],
    notes: [],
    remarks: [],
  };
  const warnings = [];
  for (const entry of entries) {
    const value = entry.value.replace(/\r\n?/g, '\n').trim();
    if (value === '' || READERS.get(entry.field)?.(draft, { ...entry, value })) continue;
    draft.remarks.push(`${entry.title}: ${value}`);
    if (VALIDATED_FIELDS.has(entry.field)) warnings.push(entry);
  }
  // The app shows a next step only with its date.
  if (draft.fields.followUpNote && !draft.fields.followUpOn) {
    draft.remarks.push(`Next step: ${draft.fields.followUpNote}`);
    delete draft.fields.followUpNote;
  }
  const { addressFields, addressRemarks } = buildAddresses([...draft.addresses.values()]);
  const socialsByKey = new Map(draft.socials.map((item) => [item.network + item.handle, item]));
  const values = {
    alternateName: '',
    jobTitle: '',
    department: '',
    company: '',
    website: '',
    metAt: '',
    metOn: null,
    followUpOn: null,
    followUpNote: '',
    ...draft.fields,
    ...buildName(draft),
    ...toPhoneFields(draft.phones),
    ...addressFields,
    emails: removeRepeats(draft.emails),
    socials: [...socialsByKey.values()],
    tagNames: removeRepeats(draft.tagNames),
    activities: draft.activities,
    notes: removeRepeats([...draft.notes, ...draft.remarks, ...addressRemarks]).join('\n'),
  };
  return { values, warnings };
}
