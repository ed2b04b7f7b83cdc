import { memoize } from '../utils/memoize';
import { extractDigits, foldText } from '../utils/text';
import {
  areNamesCompatible,
  isSameName,
  listNameVariants,
  parseComparableName,
} from './nameComparison';
import { getCompanyKey, isSharedMailbox } from './organizations';
import { isSamePhone } from './phoneComparison';
import { parsePhones } from './phoneNumbers';
import { createPrintedText, isMisreading } from './printedText';

const COMPARED_DIGIT_COUNT = 4;
// A shorter `rawText`, such as a logo alone, can be the same on different cards.
const MIN_IDENTIFYING_TEXT_LENGTH = 20;

/** Returns a predicate for a stored phone. A test of the last digits rejects most without parsing. */
function createPhoneMatcher(phones) {
  const endings = phones
    .flatMap(parsePhones)
    .map(({ number }) => [...extractDigits(number).slice(-COMPARED_DIGIT_COUNT)].join('\\D{0,3}'));
  if (endings.length === 0) return () => false;
  const endingPattern = new RegExp(endings.join('|'));
  const isSame = memoize((phone) => phones.some((other) => isSamePhone(phone, other)));
  return (phone) => endingPattern.test(phone) && isSame(phone);
}

/** Returns a predicate that tells whether a text has each of the folded `words` as a whole word. */
function createWordMatcher(words) {
  const patterns = words.map((word) => new RegExp(`(?:^|[^a-z])${word}(?![a-z])`));
  return (text) => {
    const foldedText = foldText(text);
    return patterns.every((pattern) => pattern.test(foldedText));
  };
}

const listLinkedInHandles = ({ socials = [] }) =>
  socials.filter(({ network }) => network === 'linkedin').map(({ handle }) => handle.toLowerCase());

/** Returns a predicate that tells whether a contact is the person that `values` describe. */
function createMatcher(values) {
  const name = parseComparableName(values);
  const emails = new Set(values.emails.map((email) => email.toLowerCase()));
  const companyKey = getCompanyKey(values.company);
  const isSharedPhone = createPhoneMatcher(values.phones);
  const hasNameWords = memoize(createWordMatcher(name.words));
  const parseFullName = memoize((fullName) => parseComparableName({ fullName }));
  const isSameCompany = memoize(
    (company) => companyKey !== '' && isMisreading(getCompanyKey(company), companyKey),
  );

  const getName = (contact) =>
    contact.nameParts ? parseComparableName(contact) : parseFullName(contact.fullName);
  const hasSharedEmail = (contact) =>
    contact.emails.some((email) => emails.has(email.toLowerCase()));
  const hasPersonalEmail = (contact) =>
    contact.emails.some(
      (email) =>
        emails.has(email.toLowerCase()) &&
        !isSharedMailbox(email) &&
        areNamesCompatible(name, getName(contact), email),
    );
  const hasSharedPhoneOrEmail = (contact) =>
    contact.phones.some(isSharedPhone) || hasSharedEmail(contact);
  // The user may have corrected what the earlier scan read, so its `rawText` counts too.
  const isPrinted = (contact, text) => contact.rawText.includes(text);
  const hasSameCompany = (contact) =>
    isSameCompany(contact.company) || (companyKey !== '' && isPrinted(contact, values.company));
  const hasCorrectedName = (contact) =>
    isPrinted(contact, values.fullName) &&
    !createPrintedText(contact.rawText).hasText(contact.fullName);
  const hasSameName = (contact) =>
    hasNameWords(contact.fullName) ? isSameName(name, getName(contact)) : hasCorrectedName(contact);

  // People with one name at one company have different personal mailboxes, and usually a middle name.
  const hasOtherMailbox = (contact) =>
    getName(contact).middle !== name.middle &&
    [contact.emails, values.emails].every((list) =>
      list.some((email) => !isSharedMailbox(email)),
    ) &&
    haveSameDomain(contact.emails, values.emails);
  const profiles = listLinkedInHandles(values);
  const hasSharedProfile = (contact) =>
    listLinkedInHandles(contact).some((handle) => profiles.includes(handle));
  // A scan may have misread a handle, but a file has not.
  const hasOtherProfile = (contact) =>
    !contact.rawText &&
    !values.rawText &&
    profiles.length > 0 &&
    listLinkedInHandles(contact).length > 0;
  const isSamePerson = (contact) =>
    hasSameName(contact) &&
    (hasSharedPhoneOrEmail(contact) ||
      hasSharedProfile(contact) ||
      (hasSameCompany(contact) && !hasOtherProfile(contact))) &&
    !hasOtherMailbox(contact);
  // A card without a person is identified by its company, if any, and a phone or an email.
  const isSameBusiness = (contact) =>
    contact.fullName === '' &&
    hasSharedPhoneOrEmail(contact) &&
    (hasSameCompany(contact) || (!contact.company && !values.company));
  const isSameOwner = name.words.length > 0 ? isSamePerson : isSameBusiness;
  const isSameCard = (contact) =>
    contact.rawText.length >= MIN_IDENTIFYING_TEXT_LENGTH && contact.rawText === values.rawText;

  return (contact) => hasPersonalEmail(contact) || isSameOwner(contact) || isSameCard(contact);
}

function haveSameDomain(emails, otherEmails) {
  const getDomain = (email) => email.toLowerCase().split('@')[1];
  return emails.some((email) => otherEmails.some((other) => getDomain(email) === getDomain(other)));
}

/** Returns the first of `contacts` that is probably the same person as `values`, or null. */
export function findDuplicate(contacts, values) {
  const matchers = listNameVariants(values).map(createMatcher);
  const isMatch = (variant) => matchers.some((matcher) => matcher(variant));
  return contacts.find((contact) => listNameVariants(contact).some(isMatch)) ?? null;
}
