const createWordSet = (words) => new Set(words.trim().split(/\s+/));

const PREFIXES = createWordSet(`
  mr mrs ms miss mx dr dra prof professor sir dame rev fr hon capt col lt sgt ing dipl-ing dr-ing
  mag mgr inż hab med herr frau mme mlle sr sra srta lic dott avv
`);
const SUFFIXES = createWordSet(`
  jr jnr sr snr ii iii iv phd md mba msc bsc esq cpa cfa pmp dds dvm jd llm rn mph obe mbe cbe
`);
const FAMILY_NAME_PARTICLES = createWordSet(`
  van von der den ter ten zu zur de del della di da das do dos du des la las le los el al bin binti
  ibn ap af av st
`);
const CONJUNCTIONS = new Set(['y', 'e', 'i']);

// Katakana is absent because it spells foreign names, which keep the given name first.
const FAMILY_NAME_FIRST_PATTERN = /^[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}]/u;
// "MBA", "P.E." or "M.Eng.", but not the initials "J." or "J. R.".
const ABBREVIATION_PATTERN = /^[A-Z]\.?[A-Z][A-Za-z.®-]*$/;

const normalizeWord = (word) => word.toLowerCase().replace(/\./g, '');
const splitWords = (text) => text.split(/\s+/).filter(Boolean);
const isPrefix = (word) => PREFIXES.has(normalizeWord(word));
const isSuffix = (word) => SUFFIXES.has(normalizeWord(word));
const isParticle = (word) => FAMILY_NAME_PARTICLES.has(normalizeWord(word));

/** Removes the suffixes from `segments`, the word lists between commas, and returns them. */
function extractSuffixes(segments) {
  const suffixes = [];
  const canHaveAbbreviation = segments[0].length > 1 && /[a-z]/.test(segments[0].join(''));
  const isCredential = (word) =>
    isSuffix(word) || (canHaveAbbreviation && ABBREVIATION_PATTERN.test(word));
  while (segments.length > 1 && segments.at(-1).every(isCredential)) {
    suffixes.unshift(segments.pop().join(' '));
  }
  const words = segments.at(-1);
  while (words.length > 1 && isSuffix(words.at(-1))) suffixes.unshift(words.pop());
  return suffixes;
}

/** Removes the leading titles from `words` and returns them. At least one word remains. */
function extractPrefixes(words) {
  const prefixes = [];
  while (words.length > 1 && isPrefix(words[0])) prefixes.push(words.shift());
  return prefixes;
}

function findFamilyNameIndex(words, hasPrefix) {
  if (words.length === 1) return hasPrefix ? 0 : 1;
  // "Dr. van der Berg" has no given name, unlike "Van Morrison".
  if (hasPrefix && FAMILY_NAME_PARTICLES.has(words[0])) return 0;
  for (let index = 1; index < words.length - 1; index += 1) {
    if (isParticle(words[index])) return index;
    if (index > 1 && CONJUNCTIONS.has(words[index])) return index - 1;
  }
  return words.length - 1;
}

function separateFamilyName([words, ...laterSegments], hasPrefix) {
  if (laterSegments.length > 0) return { familyWords: words, givenWords: laterSegments.flat() };
  if (words.length === 2 && words.every((word) => FAMILY_NAME_FIRST_PATTERN.test(word))) {
    return { familyWords: [words[0]], givenWords: [words[1]] };
  }
  const familyNameIndex = findFamilyNameIndex(words, hasPrefix);
  return { familyWords: words.slice(familyNameIndex), givenWords: words.slice(0, familyNameIndex) };
}

/**
 * Splits `fullName` into the parts that address books store. Absent parts are empty strings, and
 * no word is lost. "Reyes, Dana" and "山田 太郎" have the family name first.
 */
export function splitPersonName(fullName) {
  const segments = fullName
    .split(',')
    .map(splitWords)
    .filter((words) => words.length > 0);
  if (segments.length === 0) {
    return { prefix: '', givenName: '', middleName: '', familyName: '', suffix: '' };
  }
  const suffixes = extractSuffixes(segments);
  const prefixes = segments.flatMap(extractPrefixes);
  const { familyWords, givenWords } = separateFamilyName(segments, prefixes.length > 0);
  return {
    prefix: prefixes.join(' '),
    givenName: givenWords[0] ?? '',
    middleName: givenWords.slice(1).join(' '),
    familyName: familyWords.join(' '),
    suffix: suffixes.join(', '),
  };
}
