import { getDomain } from 'tldts';
import { parseWebsite } from '../../contacts/links';
import { getCompanyKey, isWebmailDomain } from '../../contacts/organizations';
import { memoize, memoizeByObject } from '../../utils/memoize';
import { foldText, NON_ASCII_PATTERN, splitFoldedWords } from '../../utils/text';

const MIN_DOMAIN_STEM_LENGTH = 4;

const removeConjunction = (company) => company.replace(/ and /gi, ' & ');
const getEmployerKey = memoize((company) => getCompanyKey(removeConjunction(company)));
const joinFoldedWords = (text) => splitFoldedWords(text).join('');

/** The list of public suffixes is slow to load, and a host of two labels does not need it. */
const getDomainKey = memoize((host) => {
  const domain = host.split('.').length === 2 ? host : getDomain(host);
  return domain && !isWebmailDomain(domain) ? joinFoldedWords(domain.split('.')[0]) : '';
});
const getEmailHost = (email) => email.slice(email.lastIndexOf('@') + 1);
const getEmailKey = (email) => getDomainKey(getEmailHost(email).trim());

const listContactKeys = ({ company, emails }) =>
  [getEmployerKey(company), ...emails.map(getEmailKey)].filter(Boolean);

/** Every key of an application starts with these letters, and testing them needs no domain list. */
const getKeyPrefix = memoizeByObject(({ company }) =>
  [...getEmployerKey(company)].slice(0, MIN_DOMAIN_STEM_LENGTH).join(''),
);

/** The link's domain counts only if it resembles the company, since most links go to job boards. */
function getApplicationKeys({ company, link }) {
  const companyKey = getEmployerKey(company);
  const isVariant = (key) =>
    key !== companyKey &&
    Math.min(key.length, companyKey.length) >= MIN_DOMAIN_STEM_LENGTH &&
    (companyKey.startsWith(key) || key.startsWith(companyKey));
  const host = parseWebsite(link)?.host ?? '';
  const linkKeys = host.split('.').map(joinFoldedWords).filter(isVariant);
  return [companyKey, ...linkKeys.filter((key) => key === getDomainKey(host))].filter(Boolean);
}

/** Returns the contacts whose company or email host holds `keyPrefix`. */
function findCandidates(contacts, keyPrefix) {
  const prefixPattern = new RegExp([...keyPrefix].join('(?:\\W|and)*'));
  // One test rejects most texts without folding them, and colleagues share theirs.
  const quickPattern = new RegExp(`${prefixPattern.source}|${NON_ASCII_PATTERN.source}`, 'i');
  const hasPrefix = memoize(
    (text) => quickPattern.test(text) && prefixPattern.test(foldText(text)),
  );
  const hasHostWithPrefix = (email) => hasPrefix(getEmailHost(email));
  return contacts.filter(
    ({ company, emails }) => hasPrefix(company) || emails.some(hasHostWithPrefix),
  );
}

/** Returns the contacts whose company or email domain is that of `application`. */
export function findColleagues(application, contacts) {
  const prefix = getKeyPrefix(application);
  if (!prefix) return [];
  const candidates = findCandidates(contacts, prefix);
  if (candidates.length === 0) return [];
  const keys = getApplicationKeys(application);
  return candidates.filter(
    ({ company, emails }) =>
      keys.includes(getEmployerKey(company)) ||
      emails.some((email) => keys.includes(getEmailKey(email))),
  );
}

/** Returns the colleagues that the user has not unlinked, and the contacts that the user linked. */
export function findLinkedContacts(application, contacts) {
  const { linkedContactIds, unlinkedContactIds } = application;
  const colleagueIds = findColleagues(application, contacts).map(({ id }) => id);
  const ids = new Set([...colleagueIds, ...linkedContactIds]);
  unlinkedContactIds.forEach((id) => ids.delete(id));
  return ids.size > 0 ? contacts.filter(({ id }) => ids.has(id)) : [];
}

function indexIdsByKey(contacts, getKeys) {
  const idsByKey = new Map();
  for (const contact of contacts) {
    for (const key of getKeys(contact)) {
      if (!idsByKey.has(key)) idsByKey.set(key, []);
      idsByKey.get(key).push(contact.id);
    }
  }
  return idsByKey;
}

/** Returns the applications that are linked to at least one of `contacts`. */
export function findLinkedApplications(applications, contacts) {
  if (applications.length === 0) return [];
  const contactIds = new Set(contacts.map(({ id }) => id));
  const employerText = joinFoldedWords(
    contacts.map(({ company, emails }) => `${removeConjunction(company)} ${emails}`).join(' '),
  );
  let idsByCompanyKey;
  let idsByKey;
  return applications.filter((application) => {
    const isLinked = (id) => contactIds.has(id) && !application.unlinkedContactIds.includes(id);
    if (application.linkedContactIds.some(isLinked)) return true;
    if (!employerText.includes(getKeyPrefix(application))) return false;
    // An equal company needs no domain list either.
    idsByCompanyKey ??= indexIdsByKey(contacts, ({ company }) => [getEmployerKey(company)]);
    const companyKey = getEmployerKey(application.company);
    if (companyKey && idsByCompanyKey.get(companyKey)?.some(isLinked)) return true;
    idsByKey ??= indexIdsByKey(contacts, listContactKeys);
    return getApplicationKeys(application).some((key) => idsByKey.get(key)?.some(isLinked));
  });
}

/** Returns the changes that link or unlink the contact `contactId`. */
export function getLinkChanges({ linkedContactIds, unlinkedContactIds }, contactId, isLinked) {
  const removeContact = (ids) => ids.filter((id) => id !== contactId);
  return {
    linkedContactIds: removeContact(linkedContactIds).concat(isLinked ? [contactId] : []),
    unlinkedContactIds: removeContact(unlinkedContactIds).concat(isLinked ? [] : [contactId]),
  };
}
