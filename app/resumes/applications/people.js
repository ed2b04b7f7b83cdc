import { getDomain, getDomainWithoutSuffix } from 'tldts';
import { parseWebsite } from '../../contacts/links';
import { getCompanyKey, isWebmailDomain } from '../../contacts/organizations';
import { memoizeByObject } from '../../utils/memoize';
import { foldText, splitFoldedWords } from '../../utils/text';

const MIN_DOMAIN_STEM_LENGTH = 4;

const removeConjunction = (company) => company.replace(/ and /gi, ' & ');
const getEmployerKey = (company) => getCompanyKey(removeConjunction(company));

function getDomainKey(host) {
  const domain = getDomain(host);
  if (!domain || isWebmailDomain(domain)) return '';
  return splitFoldedWords(getDomainWithoutSuffix(host)).join('');
}

/** One cache entry for the list, because an entry per contact costs more than its text. */
const listEmployerTexts = memoizeByObject((contacts) =>
  contacts.map(({ company, emails }) => foldText(`${removeConjunction(company)} ${emails.join()}`)),
);

const getContactKeys = memoizeByObject(({ company, emails }) => {
  const domainKeys = emails.map((email) => getDomainKey(email.trim().split('@').at(-1)));
  return [getEmployerKey(company), ...domainKeys].filter(Boolean);
});

/** Every key of an application starts with these letters, and testing them needs no domain list. */
const getKeyPrefix = memoizeByObject(({ company }) =>
  [...getEmployerKey(company)].slice(0, MIN_DOMAIN_STEM_LENGTH).join(''),
);

/** The link's domain counts only if it resembles the company, since most links go to job boards. */
function getApplicationKeys({ company, link }) {
  const companyKey = getEmployerKey(company);
  const host = parseWebsite(link)?.host;
  const linkKey = host ? getDomainKey(host) : '';
  const isOwnDomain =
    Math.min(linkKey.length, companyKey.length) >= MIN_DOMAIN_STEM_LENGTH &&
    (companyKey.startsWith(linkKey) || linkKey.startsWith(companyKey));
  return [companyKey, isOwnDomain && linkKey].filter(Boolean);
}

/** Returns the contacts whose company or email domain is that of `application`. */
export function findColleagues(application, contacts) {
  const prefix = getKeyPrefix(application);
  if (!prefix) return [];
  const prefixPattern = new RegExp([...prefix].join('\\W*'));
  const employerTexts = listEmployerTexts(contacts);
  const candidates = contacts.filter((_, index) => prefixPattern.test(employerTexts[index]));
  if (candidates.length === 0) return [];
  const keys = getApplicationKeys(application);
  return candidates.filter((contact) => getContactKeys(contact).some((key) => keys.includes(key)));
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
  const employerText = splitFoldedWords(listEmployerTexts(contacts).join(' ')).join('');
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
    idsByKey ??= indexIdsByKey(contacts, getContactKeys);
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
