import { createTermSet } from './vocabulary/createTermSet';
import { CONNECTORS, DERIVED_WORD_PATTERN } from './vocabulary/functionWords';
import { ENGLISH_WORD_TERMS } from './vocabulary/generated/englishWords';
import { GIVEN_NAME_TERMS } from './vocabulary/generated/givenNames';
import { PLACE_TERMS } from './vocabulary/generated/places';
import { SURNAME_TERMS } from './vocabulary/generated/surnames';
import { ASIAN_GIVEN_NAMES, ASIAN_SURNAMES, NOUN_SURNAMES } from './vocabulary/nameAffixes';
import {
  CJK_ORGANIZATION_PATTERN,
  FINAL_LEGAL_FORMS,
  INITIAL_LEGAL_FORMS,
  LEGAL_FORMS,
  LEGAL_FORM_PARTS,
  ORGANIZATION_SUFFIX_PATTERN,
  ORGANIZATION_WORDS,
  TRADE_WORDS,
} from './vocabulary/organizations';
import { PLACES } from './vocabulary/places';
import {
  CJK_DEPARTMENT_PATTERN,
  CJK_ROLE_PATTERN,
  DEPARTMENT_WORDS,
  ROLES,
  ROLE_MODIFIERS,
  ROLE_SUFFIX_PATTERN,
} from './vocabulary/roles';
import { endsWithTerm, hasTerm, listTerms, splitWords, startsWithTerm } from './words';

/** The generated lists are parsed on first use, which keeps them out of the app's start time. */
function createLookup(generatedTerms, additionalTermSet) {
  let termSet;
  return (term) => {
    termSet ??= createTermSet(generatedTerms);
    return termSet.has(term) || additionalTermSet.has(term);
  };
}

export const isGivenName = createLookup(GIVEN_NAME_TERMS, ASIAN_GIVEN_NAMES);
export const isSurname = createLookup(
  SURNAME_TERMS,
  new Set([...ASIAN_SURNAMES, ...NOUN_SURNAMES]),
);
export const isPlace = createLookup(PLACE_TERMS, PLACES);
export const isDictionaryWord = createLookup(ENGLISH_WORD_TERMS, TRADE_WORDS);

export function isPersonalName(word) {
  return isGivenName(word) || isSurname(word);
}

export function isRoleWord(word) {
  return ROLES.has(word) || ROLE_SUFFIX_PATTERN.test(word);
}

export function isOrganizationWord(word) {
  return ORGANIZATION_WORDS.has(word) || ORGANIZATION_SUFFIX_PATTERN.test(word);
}

/** Whether `word` is ordinary vocabulary. It may be a name as well, as "baker" is. */
export function isCommonWord(word) {
  return (
    isDictionaryWord(word) ||
    ROLE_MODIFIERS.has(word) ||
    isOrganizationWord(word) ||
    isRoleWord(word) ||
    (DERIVED_WORD_PATTERN.test(word) && !isPersonalName(word))
  );
}

/** Returns `text` in the form that the `has…` functions take, which segments have too. */
export function createPhrase(text) {
  const words = splitWords(text);
  return { text, words, terms: listTerms(words) };
}

export function hasRole({ text, words, terms }) {
  return hasTerm(terms, ROLES) || words.some(isRoleWord) || CJK_ROLE_PATTERN.test(text);
}

export function hasDepartmentWord({ text, terms }) {
  return hasTerm(terms, DEPARTMENT_WORDS) || CJK_DEPARTMENT_PATTERN.test(text);
}

export function hasOrganizationWord({ text, words, terms }) {
  return (
    hasTerm(terms, ORGANIZATION_WORDS) ||
    words.some(isOrganizationWord) ||
    CJK_ORGANIZATION_PATTERN.test(text)
  );
}

export function hasLegalForm({ text, words, terms }) {
  return (
    /^M\/s\b\D+$/i.test(text) ||
    hasTerm(terms, LEGAL_FORMS) ||
    (words.length > 1 &&
      (endsWithTerm(words, FINAL_LEGAL_FORMS) || startsWithTerm(words, INITIAL_LEGAL_FORMS)))
  );
}

export function isLegalWord(word) {
  return (
    LEGAL_FORMS.has(word) ||
    FINAL_LEGAL_FORMS.has(word) ||
    LEGAL_FORM_PARTS.has(word) ||
    word.length === 1
  );
}

/** Whether `word` does not tell one organization from another. */
export function isGenericWord(word) {
  return isLegalWord(word) || isOrganizationWord(word) || CONNECTORS.has(word);
}
