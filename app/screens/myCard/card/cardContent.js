import { getNameParts, listPhones } from '../../../contacts/person';
import { omitExcludedDetails } from '../../../contacts/sharedDetails';
import { collapseWhitespace, getInitials, joinNonEmpty, joinPhrases } from '../../../utils/text';

const PLACEHOLDER_NAME = 'Your Name';
const CJK_PATTERN = /^[\p{Script=Han}\p{Script=Hangul}]{1,2}/u;
const FIELD_NOUNS = {
  name: 'name',
  jobTitle: 'job title',
  company: 'company',
  phone: 'phone number',
  email: 'email',
  website: 'website',
};

const cleanText = (text) => collapseWhitespace(text).normalize('NFC');

function splitBeforeFamilyName(name, familyName) {
  const spaceIndex = familyName ? name.lastIndexOf(` ${familyName}`) : -1;
  return spaceIndex > 0 ? [name.slice(0, spaceIndex), name.slice(spaceIndex + 1)] : [name];
}

/**
 * Returns the text that a face shows for the own `card`, without its excluded details.
 * `stackedName` is the name split before its family name, unless it is CJK.
 */
export function getCardContent(card) {
  const { fullName, nameParts, jobTitle, company, emails, website, phones } =
    omitExcludedDetails(card);
  const name = cleanText(fullName) || PLACEHOLDER_NAME;
  const { givenName, familyName } = getNameParts({ nameParts, fullName: name });
  const cjkMonogram = CJK_PATTERN.exec(name)?.[0];
  return {
    name,
    stackedName: cjkMonogram ? [name] : splitBeforeFamilyName(name, familyName),
    monogram: cjkMonogram ?? getInitials(joinNonEmpty([givenName, familyName], ' ') || name),
    jobTitle: cleanText(jobTitle),
    company: cleanText(company),
    phone: cleanText(listPhones({ phones })[0]?.number ?? ''),
    email: cleanText(emails[0] ?? ''),
    website: cleanText(website).replace(/^https?:\/\/|\/$/gi, ''),
  };
}

/** Returns the notice for the `omittedFieldNames` of a face's layout, or '' if there are none. */
export function describeOmissions(omittedFieldNames) {
  const nouns = omittedFieldNames.map((name) => FIELD_NOUNS[name]).filter(Boolean);
  const list = joinPhrases(nouns);
  return joinNonEmpty(
    [
      nouns.length === 1 && `Your ${list} doesn’t fit on the card. It’s still in the QR code.`,
      nouns.length > 1 && `Your ${list} don’t fit on the card. They’re still in the QR code.`,
      omittedFieldNames.includes('logo') && 'Shorten your details to make room for your logo.',
    ],
    ' ',
  );
}
