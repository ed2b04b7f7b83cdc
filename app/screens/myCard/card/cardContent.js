import { splitPersonName } from '../../../contacts/personName';
import { collapseWhitespace, getInitials, joinNonEmpty } from '../../../utils/text';

const PLACEHOLDER_NAME = 'Your Name';
const MAX_SINGLE_LINE_NAME_LENGTH = 26;
const CJK_PATTERN = /^[\p{Script=Han}\p{Script=Hangul}]{1,2}/u;

function findMiddleSpaceIndex(text) {
  const getDistance = (index) => Math.abs(index - (text.length - 1) / 2);
  const spaceIndexes = Array.from(text.matchAll(/ /g), (match) => match.index);
  return spaceIndexes.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function splitAtSpace(text, spaceIndex) {
  return spaceIndex > 0 ? [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)] : [text];
}

/**
 * Returns the text that a card face shows for `profile`. `nameLines` has two lines only for a long
 * name; `stackedNameLines` also breaks a short name of several words, unless it is CJK.
 */
export function getCardContent({ fullName, jobTitle, company, phones, emails, website }) {
  const name = collapseWhitespace(fullName) || PLACEHOLDER_NAME;
  const { givenName, familyName } = splitPersonName(name);
  const cjkMonogram = CJK_PATTERN.exec(name)?.[0];
  const isLongName = name.length > MAX_SINGLE_LINE_NAME_LENGTH;
  const familyNameSpaceIndex = familyName ? name.lastIndexOf(` ${familyName}`) : -1;
  const stackedNameLines = splitAtSpace(
    name,
    isLongName || familyNameSpaceIndex < 0 ? findMiddleSpaceIndex(name) : familyNameSpaceIndex,
  );
  return {
    name,
    nameLines: isLongName ? stackedNameLines : [name],
    stackedNameLines: cjkMonogram && !isLongName ? [name] : stackedNameLines,
    monogram: cjkMonogram ?? getInitials(joinNonEmpty([givenName, familyName], ' ')),
    jobTitle: collapseWhitespace(jobTitle),
    company: collapseWhitespace(company),
    phone: collapseWhitespace(phones[0] ?? ''),
    email: collapseWhitespace(emails[0] ?? ''),
    website: collapseWhitespace(website).replace(/^https?:\/\/|\/$/gi, ''),
  };
}
