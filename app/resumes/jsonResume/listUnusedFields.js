import { isObject } from '../../records/schemaFields';
import { capitalizeText, formatCount } from '../../utils/text';

const METADATA_KEYS = ['$schema', 'meta', 'custom'];
const SECTION_LABELS = new Map([
  ['basics', 'Personal info'],
  ['work', 'Experience'],
  ['volunteer', 'Volunteering'],
  ['certificates', 'Certifications'],
]);
const FIELD_LABELS = new Map([
  ['image', 'photo'],
  ['address', 'street address'],
]);

const isEmpty = (value) =>
  isObject(value) ? Object.keys(value).length === 0 : !String(value ?? '').trim();
const splitCamelCase = (key) => key.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();

function getSectionLabel(key) {
  return SECTION_LABELS.get(key) ?? capitalizeText(splitCamelCase(key));
}

/** Returns the keys, at any depth, that have a value in `source` and are absent from `parsed`. */
function getUnusedKeys(source, parsed) {
  if (!isObject(source)) return [];
  return Object.entries(source).flatMap(([key, value]) => {
    if (key === 'custom') return [];
    if (Object.hasOwn(parsed, key)) return getUnusedKeys(value, parsed[key]);
    return isEmpty(value) ? [] : key;
  });
}

/** Returns one line for the user per section of `source` that `parsed` lacks in whole or in part. */
export function listUnusedFields(source, parsed) {
  return Object.entries(source).flatMap(([key, value]) => {
    if (METADATA_KEYS.includes(key) || isEmpty(value)) return [];
    const label = getSectionLabel(key);
    if (!Object.hasOwn(parsed, key)) {
      return Array.isArray(value) ? `${label} (${formatCount(value.length, 'entry')})` : label;
    }
    const fieldLabels = [...new Set(getUnusedKeys(value, parsed[key]))].map(
      (fieldKey) => FIELD_LABELS.get(fieldKey) ?? splitCamelCase(fieldKey),
    );
    return fieldLabels.length > 0 ? `${label}: ${fieldLabels.join(', ')}` : [];
  });
}
