import { getCompanyKey } from '../../contacts/organizations';
import { foldText, joinNonEmpty, splitFoldedWords } from '../../utils/text';
import { formatLetterDate, getLetterPhrases } from './letterPhrases';

const PARAGRAPH_SEPARATOR = '\n\n';
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const MIN_SHORT_NAME_LENGTH = 4;

export const hasLetter = ({ coverLetter }) => coverLetter.body.trim() !== '';

/** Returns the three parts of `body` that the prompts guide. Extra paragraphs go in the middle. */
export function splitBody(body) {
  const [first, ...others] = body.replaceAll('\r\n', '\n').split(PARAGRAPH_SEPARATOR);
  const last = others.length > 1 ? others.pop() : '';
  return [first, others.join(PARAGRAPH_SEPARATOR), last];
}

export const joinBody = (parts) => parts.map((part) => part.trim()).join(PARAGRAPH_SEPARATOR);

/** Returns the `blocks` of a Letter that is dated `date`, or [] if there is no letter. */
export function buildLetterBlocks(application, source, date) {
  if (!hasLetter(application)) return [];
  const { company, role, coverLetter } = application;
  const { recipient, greeting, body, closing } = coverLetter;
  const namesCompany = findCompanyMentions(recipient, company).length > 0;
  const address = joinNonEmpty([recipient.trim(), !namesCompany && company.trim()], '\n');
  const dateText = formatLetterDate(date, source);
  const subject = role.trim() && `${getLetterPhrases(source).subjectLabel} ${role.trim()}`;
  const signature = closing.trim() && `${closing.trim()}\n${source.resume.personal.name.trim()}`;
  const paragraphs = [greeting, ...body.split(/\r?\n\r?\n/), signature];
  return [
    address ? { text: address, note: dateText } : { text: dateText },
    { text: subject, isBold: true },
    ...paragraphs.map((paragraph) => ({ text: paragraph.trim() })),
  ].filter(({ text }) => text);
}

/** Returns the [start, end] offsets at which `text` names `company`, or its first words. */
function findCompanyMentions(text, company) {
  const companyKey = getCompanyKey(company);
  const companyWords = splitFoldedWords(company);
  const isLowercaseName = /^\p{Ll}/u.test(company);
  const words = Array.from(text.matchAll(WORD_PATTERN));
  const ranges = [];
  words.forEach(({ 0: word, index: start }, wordIndex) => {
    const isInsideMention = start < (ranges.at(-1)?.[1] ?? 0);
    if (isInsideMention || foldText(word) !== companyWords[0]) return;
    if (!isLowercaseName && /^\p{Ll}/u.test(word)) return;
    const candidates = words.slice(wordIndex, wordIndex + companyWords.length);
    const lastWord = candidates.findLast((_, lastIndex) =>
      candidates
        .slice(0, lastIndex + 1)
        .every(([other], index) => foldText(other) === companyWords[index]),
    );
    const end = lastWord.index + lastWord[0].length;
    const isWholeName = getCompanyKey(text.slice(start, end)) === companyKey;
    if (isWholeName || word.length >= MIN_SHORT_NAME_LENGTH) ranges.push([start, end]);
  });
  return ranges;
}

/** Returns the [start, end] offsets of `otherCompany`, except those within a mention of `company`. */
export function findStaleMentions(text, otherCompany, company) {
  const ownRanges = findCompanyMentions(text, company);
  return findCompanyMentions(text, otherCompany).filter(
    ([start, end]) => !ownRanges.some(([ownStart, ownEnd]) => ownStart <= start && end <= ownEnd),
  );
}

/** Returns the company of an earlier letter that `text` still names, if any. */
export const findStaleCompany = (text, sourceCompanies, company) =>
  sourceCompanies.find((other) => findStaleMentions(text, other, company).length > 0);

export function replaceCompany(text, otherCompany, company) {
  return findStaleMentions(text, otherCompany, company).reduceRight(
    (result, [start, end]) => result.slice(0, start) + company + result.slice(end),
    text,
  );
}
