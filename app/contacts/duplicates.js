import { foldText } from '../utils/text';
import { getDialDigits } from './links';
import { splitPersonName } from './personName';

// Mailboxes that a whole office prints on its cards.
const SHARED_MAILBOX_PATTERN =
  /^(info\w*|contact[oe]?|contat+[oi]|kontakt|iletisim|bilgi|hello|hallo|hola|bonjour|hi|office|b(ue|iu|u)ro|bureau|e?mail|post|admin\w*|sales|ventas|vendas|vertrieb|comm?ercial\w*|marketing|support|help|service\w*|team|[ei]nquir(y|ies)|reception|accueil|se[ck]retariat|orders?|bookings?|accounts?|billing|press|hr|jobs|careers|studio|shop|general|geral)([._-].*)?@/;
const LEGAL_FORM_PATTERN = /\b(inc|llc|llp|ltd|limited|plc|corp|co|gmbh|ag|sa|srl|bv|pty|pvt)\b/g;
// The end of a number is the same with and without its country code and trunk prefix.
const COMPARED_DIGIT_COUNT = 8;

const splitWords = (text) => foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Returns the words of the given and family name, sorted, without titles and middle names. */
function getNameWords(fullName) {
  const { givenName, familyName } = splitPersonName(fullName);
  return splitWords(`${givenName} ${familyName}`).sort();
}

const getCompanyKey = (company) =>
  splitWords(foldText(company).replace(/\./g, '').replace(LEGAL_FORM_PATTERN, '')).join('');

function isSamePhone(firstPhone, secondPhone) {
  const [first, second] = [firstPhone, secondPhone].map((phone) =>
    getDialDigits(phone).slice(-COMPARED_DIGIT_COUNT),
  );
  return first !== '' && first === second;
}

/** Returns a predicate that tells whether a contact is the person that `values` describe. */
function createMatcher(values) {
  const emails = values.emails.map((email) => email.toLowerCase());
  const personalEmails = emails.filter((email) => !SHARED_MAILBOX_PATTERN.test(email));
  const nameWords = getNameWords(values.fullName);
  const companyKey = getCompanyKey(values.company);

  const hasEmailIn = (contact, candidates) =>
    contact.emails.some((email) => candidates.includes(email.toLowerCase()));
  const hasSamePhone = (contact) =>
    contact.phones.some((phone) => values.phones.some((other) => isSamePhone(phone, other)));
  const hasSameCompany = (contact) =>
    companyKey !== '' && getCompanyKey(contact.company) === companyKey;

  // The substring test rejects nearly every contact before the slower name splitting.
  const hasSameName = (contact) => {
    const foldedName = foldText(contact.fullName);
    return (
      nameWords.every((word) => foldedName.includes(word)) &&
      getNameWords(contact.fullName).join() === nameWords.join()
    );
  };

  // A card without a person is identified by its company, which then needs a second match.
  const isSameBusiness = (contact) =>
    contact.fullName === '' &&
    hasSameCompany(contact) &&
    (hasSamePhone(contact) || hasEmailIn(contact, emails));
  const isSamePerson = (contact) =>
    hasSameName(contact) &&
    (hasSamePhone(contact) || hasSameCompany(contact) || hasEmailIn(contact, emails));
  const isSameOwner = nameWords.length > 0 ? isSamePerson : isSameBusiness;

  return (contact) => hasEmailIn(contact, personalEmails) || isSameOwner(contact);
}

/** Returns the first of `contacts` that is probably the same person as `values`, or null. */
export function findDuplicate(contacts, values) {
  return contacts.find(createMatcher(values)) ?? null;
}
