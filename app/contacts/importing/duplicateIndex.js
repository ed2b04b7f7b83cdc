import { memoize } from '../../utils/memoize';
import { extractDigits } from '../../utils/text';
import { findDuplicate } from '../duplicates';
import { listNameVariants, parseComparableName } from '../nameComparison';
import { getCompanyKey } from '../organizations';
import { parsePhones } from '../phoneNumbers';

// A bound on the contacts per key keeps the total time linear. A common name reaches the bound, so
// each contact is also listed under its name together with each detail.
const MAX_BUCKET_SIZE = 12;
const PHONE_ENDING_LENGTH = 7;

/**
 * Applies `findDuplicate` to only those contacts that share a key with the given values.
 * `listKeys(person)` returns the keys that `find` and `add` take.
 */
export function createDuplicateIndex() {
  const buckets = new Map();
  const getCachedCompanyKey = memoize(getCompanyKey);

  function listVariantKeys(person) {
    const name = parseComparableName(person).words.join(' ');
    const emails = person.emails.map((email) => email.toLowerCase());
    const phoneEndings = person.phones
      .flatMap(parsePhones)
      .map(({ number }) => extractDigits(number).slice(-PHONE_ENDING_LENGTH));
    const companyKey = getCachedCompanyKey(person.company);
    const handles = person.socials.map(({ handle }) => handle.toLowerCase());
    const details = [...emails, ...phoneEndings, ...handles, companyKey].filter(Boolean);
    const nameKeys = name ? [name, `printed|${person.fullName}`] : [];
    return [...emails, ...details.map((detail) => `${name || companyKey}|${detail}`), ...nameKeys];
  }

  const listKeys = (person) => listNameVariants(person).flatMap(listVariantKeys);

  function add(contact, keys = listKeys(contact)) {
    // The user may have corrected the name that a card's text still holds.
    const printedKeys = contact.rawText
      ? contact.rawText.split('\n').map((line) => `printed|${line}`)
      : [];
    for (const key of [...keys, ...printedKeys]) {
      const bucket = buckets.get(key);
      if (!bucket) buckets.set(key, [contact]);
      else if (bucket.length < MAX_BUCKET_SIZE && !bucket.includes(contact)) bucket.push(contact);
    }
  }

  function find(values, keys) {
    const candidates = new Set(keys.flatMap((key) => buckets.get(key) ?? []));
    return candidates.size > 0 ? findDuplicate([...candidates], values) : null;
  }

  return { listKeys, add, find };
}
