import { getDomain, getDomainWithoutSuffix } from 'tldts';
import { parseWebsite } from '../../contacts/links';
import { getCompanyKey, isWebmailDomain } from '../../contacts/organizations';
import { foldText, splitFoldedWords } from '../../utils/text';

const MIN_DOMAIN_STEM_LENGTH = 4;

const removeConjunction = (company) => company.replace(/ and /gi, ' & ');
const getEmployerKey = (company) => getCompanyKey(removeConjunction(company));

function getDomainKey(host) {
  const domain = getDomain(host);
  if (!domain || isWebmailDomain(domain)) return '';
  return splitFoldedWords(getDomainWithoutSuffix(host)).join('');
}

/** An edit replaces the contact object, so a cached result is never stale. */
function cacheByContact(compute) {
  const results = new WeakMap();
  return (contact) => {
    if (!results.has(contact)) results.set(contact, compute(contact));
    return results.get(contact);
  };
}

const getEmployerText = cacheByContact(({ company, emails }) =>
  foldText(`${removeConjunction(company)} ${emails}`),
);

const getContactKeys = cacheByContact(({ company, emails }) => {
  const domainKeys = emails.map((email) => getDomainKey(email.trim().split('@').at(-1)));
  return [getEmployerKey(company), ...domainKeys].filter(Boolean);
});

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
  const keys = getApplicationKeys(application);
  if (keys.length === 0) return [];
  // Every key starts with these letters. Testing them first spares the keys of most contacts.
  const prefixPattern = new RegExp([...keys[0]].slice(0, MIN_DOMAIN_STEM_LENGTH).join('\\W*'));
  return contacts.filter(
    (contact) =>
      prefixPattern.test(getEmployerText(contact)) &&
      getContactKeys(contact).some((key) => keys.includes(key)),
  );
}

/** Returns the colleagues that the user has not unlinked, and the contacts that the user linked. */
export function findLinkedContacts(application, contacts) {
  const { linkedContactIds, unlinkedContactIds } = application;
  const colleagueIds = findColleagues(application, contacts).map(({ id }) => id);
  const ids = new Set([...colleagueIds, ...linkedContactIds]);
  unlinkedContactIds.forEach((id) => ids.delete(id));
  return contacts.filter(({ id }) => ids.has(id));
}

/** Returns the applications that are linked to at least one of `contacts`. */
export function findLinkedApplications(applications, contacts) {
  if (applications.length === 0) return [];
  const contactIds = new Set(contacts.map(({ id }) => id));
  const idsByKey = new Map();
  for (const contact of contacts) {
    for (const key of getContactKeys(contact)) {
      if (!idsByKey.has(key)) idsByKey.set(key, []);
      idsByKey.get(key).push(contact.id);
    }
  }
  return applications.filter((application) => {
    const isLinked = (id) => contactIds.has(id) && !application.unlinkedContactIds.includes(id);
    return (
      application.linkedContactIds.some(isLinked) ||
      getApplicationKeys(application).some((key) => idsByKey.get(key)?.some(isLinked))
    );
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
