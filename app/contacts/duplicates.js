import { foldText, splitFoldedWords } from '../utils/text';
import {
  areNamesCompatible,
  isMailboxNamedAfter,
  isSameName,
  parseComparableName,
} from './nameComparison';
import { isSamePhone } from './phoneNumbers';
import { getSearchText } from './search';

// Mailboxes that a whole office prints on its cards.
const SHARED_MAILBOX_PATTERN =
  /^(info\w*|contact[oe]?|contat+[oi]|kontakt|iletisim|bilgi|hello|hallo|hola|bonjour|hi|office|b(ue|iu|u)ro|bureau|e?mail|post|admin\w*|sales|ventas|vendas|vertrieb|comm?ercial\w*|marketing|support|help|service\w*|team|[ei]nquir(y|ies)|reception|accueil|se[ck]retariat|orders?|bookings?|accounts?|billing|press|hr|jobs|careers|studio|shop|general|geral)([._-].*)?@/;
const LEGAL_FORM_PATTERN = /\b(inc|llc|llp|ltd|limited|plc|corp|co|gmbh|ag|sa|srl|bv|pty|pvt)\b/g;

const getCompanyKey = (company) =>
  splitFoldedWords(foldText(company).replace(/\./g, '').replace(LEGAL_FORM_PATTERN, '')).join('');

/** Two different names share an unlisted mailbox too, unless it is named after one of them. */
function isPersonalEmail(email, names) {
  if (SHARED_MAILBOX_PATTERN.test(email)) return false;
  return areNamesCompatible(...names) || names.some((name) => isMailboxNamedAfter(email, name));
}

/** Returns a predicate that tells whether a contact is the person that `values` describe. */
function createMatcher(values) {
  const emails = values.emails.map((email) => email.toLowerCase());
  const name = parseComparableName(values.fullName);
  const companyKey = getCompanyKey(values.company);

  const isCommonEmail = (email) => emails.includes(email.toLowerCase());
  const hasSameEmail = (contact) => contact.emails.some(isCommonEmail);
  const hasSamePersonalEmail = (contact) =>
    contact.emails.some(
      (email) =>
        isCommonEmail(email) &&
        isPersonalEmail(email.toLowerCase(), [name, parseComparableName(contact.fullName)]),
    );
  const hasSamePhone = (contact) =>
    contact.phones.some((phone) => values.phones.some((other) => isSamePhone(phone, other)));
  const hasSameCompany = (contact) =>
    companyKey !== '' && getCompanyKey(contact.company) === companyKey;

  const hasSameName = (contact) => isSameName(name, parseComparableName(contact.fullName));

  // A card without a person is identified by its company, which then needs a second match.
  const isSameBusiness = (contact) =>
    contact.fullName === '' &&
    hasSameCompany(contact) &&
    (hasSamePhone(contact) || hasSameEmail(contact));
  const isSamePerson = (contact) =>
    hasSameName(contact) &&
    (hasSamePhone(contact) || hasSameCompany(contact) || hasSameEmail(contact));
  const isSameOwner = name.words.length > 0 ? isSamePerson : isSameBusiness;

  // Substring tests on the cached search text reject nearly every contact before the slower rules.
  const foldedEmails = emails.map(foldText);
  return (contact) => {
    const text = getSearchText(contact);
    const isInText = (part) => text.includes(part);
    return (
      (foldedEmails.some(isInText) && hasSamePersonalEmail(contact)) ||
      (name.words.every(isInText) && isSameOwner(contact))
    );
  };
}

/** Returns the first of `contacts` that is probably the same person as `values`, or null. */
export function findDuplicate(contacts, values) {
  return contacts.find(createMatcher(values)) ?? null;
}
