import { isCredential, removeNameAffixes, splitPersonName } from '../../../contacts/personName';
import { GENERATION_PATTERN, NAME_PARTICLES } from '../../../contacts/vocabulary/names';
import { foldText } from '../../../utils/text';
import { getDictionaryTags } from '../vocabulary/dictionary';
import { getTermTags } from '../vocabulary/lexicon';
import { getScript, isUppercase, splitWords } from '../vocabulary/words';

// Words before a colon, or before a Japanese postcode that starts the address
const HEADING_PATTERN =
  /^[\p{L} .&/()-]{2,30}\d? ?:[ -]*(?=.{10})|^\p{L}{2,6} ?(?=〒[\d -]+,? ?\p{L}{2,3}[都道府県市区])/u;
// These titles look like initials or words, so they count only before a name of three words.
const AMBIGUOUS_TITLES = [
  String.raw`C\.[PD]\.(?:C\.)?|L\.(?:\p{Lu}\.){1,2}|Q\.F\.B\.`, // Mexico
  String.raw`(?:(?:Th?|B|D|KT)[Ss]\. ?)+(?:(?:BS|CKII?)\b)?`, // Vietnam
  'CA ', // India
];
const UNLISTED_AFFIX_PATTERN = new RegExp(
  [
    String.raw` ?#\d+$| ['’]\d\d$|[®™]`, // a badge number, a class year or a trademark sign
    String.raw`^\S{0,3}(?:博士|박사) |(?<=\p{Ll}{2})\.\p{Lu}{3,}$`, // a degree; its comma may be misread
    String.raw`^(?:The |Very |Rt\.? )+(?=Rev\b|Reverend|Hon\b)`,
    String.raw`^(?:C[AS]|CMA|[WG][gp] C[a-z]+\.?|Col) (?=\p{Lu}\S* \S*\p{Ll})`, // without a full stop
    String.raw`(?<= \S{2,}),? \p{Lu}\p{Ll}*\.(?:\p{Lu}\p{Ll}*\.)*\p{Lu}\p{Ll}+\.$`, // "B.Agr.Sc."
    String.raw`^(?:${AMBIGUOUS_TITLES.join('|')}) ?(?=\p{L}{2,} \S{2,} \S{2})`,
    String.raw`^(?:\p{Ll}{2,}\. |[Ддм]-?р )+(?=\p{Lu}\S+ \p{Lu})`, // "mgr. " or "д-р "
  ].join('|'),
  'gu',
);
const TRAILING_ABBREVIATION_PATTERN = /^([^,]+ [^,]+), (\p{Lu}[\p{Lu}/-]{1,5})$/u;
const INNER_NICKNAME_PATTERN = /(\S+) ["“(]\p{Lu}\p{L}+["”)] (\p{L}+)/u;
const CJK_DEGREE_PATTERN = / \S{0,3}(?:박사|석사|博士|[碩硕修]士)(?: ?\([^()]*\))?$/;
const ADDRESS_TAGS = ['street', 'ambiguousStreet', 'unit', 'postal'];
const LETTER_SPACED_NAME_PATTERN =
  /^(?:[\u4e00-\ud7af] ){1,4}[\u4e00-\ud7af]$|^(?:[\uac00-\ud7af] ?){2,3}$|^[\u4e00-\u9fff]{1,2}(?: [\u4e00-\u9fff]{1,2}){2}$/;

const trimPunctuation = (text) =>
  text.replace(/[ ,:;-]+$/, '').replace(/^\(([^()]*)\)$|^\(([^()]*)$/, '$1$2');
const joinTexts = (texts) => trimPunctuation(texts.join(' '));

function capitalizeWord(word, index, words) {
  const isParticle = index > 0 && index < words.length - 1 && NAME_PARTICLES.has(foldText(word));
  // Initials such as "JK" and generations such as "III" stay in capitals.
  if (!isUppercase(word) || /^(?:[^AEIOUY\u00c0-\uffff]{1,3}|I{2,3}|IV)$/.test(word)) return word;
  const isTurkish = /[İĞŞ]/.test(words.join(''));
  const lowercaseWord = (isTurkish ? word.replace(/I/g, 'ı') : word)
    .replace(/İ/g, 'i')
    .toLowerCase();
  if (isParticle && /^(?:v[ao]n|de[rn]?|d[ao]s?|bin|binti)$/.test(lowercaseWord))
    return lowercaseWord;
  return lowercaseWord.replace(/(?<=^|[^\p{L}\p{M}]|\bmc)\p{L}/gu, (_, offset) => word[offset]);
}

/** Removes an unlisted credential after a comma, unless it may be a given name or a generation. */
function removeTrailingAbbreviation(name) {
  const [, start, abbreviation] = TRAILING_ABBREVIATION_PATTERN.exec(name) ?? [];
  if (!abbreviation) return name;
  const word = foldText(abbreviation);
  const isNamePart =
    GENERATION_PATTERN.test(word) ||
    getTermTags(word).includes('given') ||
    getDictionaryTags(word).includes('anyGiven');
  return isNamePart ? name : start;
}

/** A nickname between the names stays, since it is what the person is called. */
function removeAffixes(printedName) {
  const name = removeNameAffixes(removeTrailingAbbreviation(printedName));
  const [text, before, after] = INNER_NICKNAME_PATTERN.exec(printedName) ?? [];
  return text ? name.replace(`${before} ${after}`, () => text) : name;
}

/** Returns "Nora McKay" for "Dr. NORA MCKAY, PhD". */
function formatName(texts) {
  const printedName = joinTexts(texts).replace(UNLISTED_AFFIX_PATTERN, '');
  const lastPart = /, (\p{Lu}\p{Ll}{2,})$/u.exec(printedName)?.[1] ?? '';
  const endsWithGivenName = getTermTags(foldText(lastPart)).includes('given');
  const name = endsWithGivenName ? printedName : removeAffixes(printedName);
  if (LETTER_SPACED_NAME_PATTERN.test(name)) {
    // Korean and Chinese names have no space, whereas the longer Japanese ones have one.
    const { familyName, givenName } = splitPersonName(name.replace(/ /g, ''));
    return [familyName, givenName].join(familyName.length + givenName.length > 3 ? ' ' : '');
  }
  // Greek capitals omit the accents that lowercase needs.
  if (getScript(name) === 'greek') return name;
  return name.split(' ').map(capitalizeWord).join(' ');
}

/** Removes degrees, as in "Senior Engineer, PE, PMP" and "Ph.D. Associate Professor". */
function formatTitle(texts) {
  const title = joinTexts(texts)
    .replace(/^Ph\.? ?D\.?,? (?=.*Professor)/, '')
    .replace(CJK_DEGREE_PATTERN, '');
  const [, start, end] = /^(.*?)((?: ?[,/|] ?[A-Z][A-Za-z.]{1,5})+)$/.exec(title) ?? [];
  return end?.match(/[A-Za-z.]+/g).every(isCredential) ? start : title;
}

/** Removes a heading such as "Northern Branch:", but not the "No:" of a house number. */
function formatAddress(texts) {
  const address = texts
    .map((text) => text.replace(/[ ,:-]+$/, ''))
    .join(', ')
    .replace(/ ?,(?=\p{L})| , ?/gu, ', ');
  const [heading] = HEADING_PATTERN.exec(address) ?? [''];
  // "Tower 2:" is part of the address, whereas "Science Park:" names one of several.
  const addressTags = /\d/.test(heading) ? [...ADDRESS_TAGS, 'locality'] : ADDRESS_TAGS;
  const isAddressPart = splitWords(heading).some(
    (word) => word !== 'office' && getTermTags(word).some((tag) => addressTags.includes(tag)),
  );
  return isAddressPart ? address : address.slice(heading.length);
}

const FORMATTERS = { fullName: formatName, jobTitle: formatTitle, address: formatAddress };

/** Returns the value that the printed `texts` give the field `fieldName`. */
export function formatValue(fieldName, texts) {
  return texts.length > 0 ? (FORMATTERS[fieldName] ?? joinTexts)(texts) : '';
}
