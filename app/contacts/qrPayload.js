import { countUtf8Bytes } from '../utils/text';
import { omitExcludedDetails } from './sharedDetails';
import { buildUnfoldedVCard } from './vCard';

/** Above this size the modules become too small to scan quickly from a phone screen. */
export const TARGET_PAYLOAD_BYTE_COUNT = 1200;
/** Capacity of the largest QR code (version 40) in byte mode at error correction level L. */
export const MAX_PAYLOAD_BYTE_COUNT = 2953;
// The marker of UTF-8 text takes the room of one byte.
const UTF8_MARKER = { mode: 'eci', data: 26 };

// In the order of omission.
const OPTIONAL_FIELDS = [
  { name: 'socials', emptyFields: { socials: [] } },
  { name: 'address', emptyFields: { address: '', addressParts: null } },
];
const RETAINED_FIELD_LABELS = {
  fullName: 'name',
  alternateName: 'name in another script',
  jobTitle: 'job title',
  department: 'department',
  company: 'company name',
  phones: 'list of phone numbers',
  faxes: 'list of fax numbers',
  emails: 'list of emails',
  website: 'website address',
};
const OMISSION_NOTICES = {
  socials: 'Social links were left out to keep the code easy to scan.',
  address: 'Your address was left out to keep the code easy to scan.',
  'socials,address': 'Social links and your address were left out to keep the code easy to scan.',
};

const isAscii = (text) => countUtf8Bytes(text) === text.length;

/**
 * Returns the encoder's segments for `text`. One byte segment skips its search for mixed modes.
 * Without the marker, a scanner guesses the character set, and zbar reads "é" as Big5.
 */
export const listQrSegments = (text) => [
  ...(isAscii(text) ? [] : [UTF8_MARKER]),
  { mode: 'byte', data: text },
];

function getLongestFieldLabel(profile) {
  const getByteCount = (fieldName) => countUtf8Bytes([profile[fieldName]].flat().join('\n'));
  const [longestFieldName] = Object.keys(RETAINED_FIELD_LABELS).sort(
    (first, second) => getByteCount(second) - getByteCount(first),
  );
  return RETAINED_FIELD_LABELS[longestFieldName];
}

function getNotice(profile, omittedFieldNames, byteCount) {
  const omissionNotice = OMISSION_NOTICES[omittedFieldNames.join()] ?? '';
  if (byteCount <= TARGET_PAYLOAD_BYTE_COUNT) return omissionNotice;
  const advice = `Shorten your ${getLongestFieldLabel(profile)} if it doesn’t scan.`;
  return `${omissionNotice} ${advice}`.trim();
}

/**
 * Returns the QR code content of the own `card` as { status: 'ready', text, byteCount, notice }, or
 * { status: 'missingName' | 'tooLong', notice } when there can be no code. `notice` is a message
 * for the user, or an empty string when the code holds every shared detail and is easy to scan.
 */
export function buildQrPayload(card) {
  const profile = omitExcludedDetails(card);
  if (profile.fullName.trim() === '') {
    return { status: 'missingName', notice: 'Add your name to get your QR code.' };
  }
  const includedFields = { ...profile };
  const omittedFieldNames = [];
  let text = buildUnfoldedVCard(includedFields);
  for (const { name, emptyFields } of OPTIONAL_FIELDS) {
    if (profile[name].length > 0 && countUtf8Bytes(text) > TARGET_PAYLOAD_BYTE_COUNT) {
      Object.assign(includedFields, emptyFields);
      omittedFieldNames.push(name);
      text = buildUnfoldedVCard(includedFields);
    }
  }
  const byteCount = countUtf8Bytes(text);
  if (byteCount + (isAscii(text) ? 0 : 1) > MAX_PAYLOAD_BYTE_COUNT) {
    const advice = `Shorten your ${getLongestFieldLabel(profile)}.`;
    return { status: 'tooLong', notice: `Your details don’t fit in a QR code. ${advice}` };
  }
  const notice = getNotice(profile, omittedFieldNames, byteCount);
  return { status: 'ready', text, byteCount, notice };
}
