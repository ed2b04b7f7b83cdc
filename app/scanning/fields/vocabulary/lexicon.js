import { PATRONYMIC_PATTERN } from '../../../contacts/familyFirstNames';
import { createTermSet } from '../../../contacts/vocabulary/createTermSet';
import { HONORIFICS, NAME_PARTICLES, POST_NOMINALS } from '../../../contacts/vocabulary/names';
import * as legalForms from '../../../contacts/vocabulary/organizations';
import { COUNTRIES, REGION_CODES, REGION_NAMES } from '../../../contacts/vocabulary/places';
import { ACCENTED_WORDS } from './accentedWords';
import * as addressWords from './addressWords';
import { IDENTIFIER_LABELS, POSTAL_LABELS, SCHEDULE_WORDS } from './contactLabels';
import { CONNECTORS, DERIVED_WORD_PATTERN, SLOGAN_WORDS } from './functionWords';
import { ACCENTED_NAME_TERMS } from './generated/accentedNames';
import { ENGLISH_WORD_TERMS } from './generated/englishWords';
import { GIVEN_NAME_TERMS } from './generated/givenNames';
import { PLACE_TERMS } from './generated/places';
import { SURNAME_TERMS } from './generated/surnames';
import * as organizations from './organizations';
import * as personalNames from './personalNames';
import { PLACES } from './places';
import * as roles from './roles';

const ENDING_PATTERNS = Object.entries({
  role: roles.ROLE_SUFFIX_PATTERN,
  organization: organizations.ORGANIZATION_SUFFIX_PATTERN,
  street: addressWords.STREET_SUFFIX_PATTERN,
  surnameEnding: personalNames.SURNAME_SUFFIX_PATTERN,
  patronymic: PATRONYMIC_PATTERN,
  derived: DERIVED_WORD_PATTERN,
  syllables: personalNames.ROMANIZED_SYLLABLES_PATTERN,
});
const NO_TAGS = [];

function createTagIndex() {
  const termsByTag = {
    given: [...createTermSet(GIVEN_NAME_TERMS), ...personalNames.ASIAN_GIVEN_NAMES],
    surname: [
      ...createTermSet(SURNAME_TERMS),
      ...personalNames.ASIAN_SURNAMES,
      ...personalNames.JAPANESE_SURNAMES,
      ...personalNames.NOUN_SURNAMES,
    ],
    place: [...createTermSet(PLACE_TERMS), ...PLACES],
    english: createTermSet(ENGLISH_WORD_TERMS),
    honorific: HONORIFICS,
    degree: POST_NOMINALS,
    particle: NAME_PARTICLES,
    role: roles.ROLES,
    leader: roles.LEADER_ROLES,
    modifier: roles.ROLE_MODIFIERS,
    openModifier: roles.OPEN_MODIFIERS,
    department: roles.DEPARTMENT_WORDS,
    legal: legalForms.LEGAL_FORMS,
    finalLegal: legalForms.FINAL_LEGAL_FORMS,
    legalPart: legalForms.LEGAL_FORM_PARTS,
    initialLegal: legalForms.INITIAL_LEGAL_FORMS,
    organization: organizations.ORGANIZATION_WORDS,
    institution: [...organizations.INSTITUTION_WORDS, ...addressWords.INSTITUTION_TERMS],
    parentInstitution: organizations.PARENT_INSTITUTION_WORDS,
    trade: organizations.TRADE_WORDS,
    street: addressWords.STREET_WORDS,
    ambiguousStreet: addressWords.AMBIGUOUS_STREET_WORDS,
    unit: addressWords.UNIT_WORDS,
    locality: addressWords.LOCALITY_WORDS,
    landmark: addressWords.LANDMARK_PREFIXES,
    country: COUNTRIES,
    region: REGION_NAMES,
    regionCode: REGION_CODES,
    provider: legalForms.PROVIDER_STEMS,
    postal: POSTAL_LABELS,
    identifier: IDENTIFIER_LABELS,
    schedule: SCHEDULE_WORDS,
    connector: CONNECTORS,
    slogan: SLOGAN_WORDS,
  };
  const tagsByTerm = new Map();
  for (const [tag, terms] of Object.entries(termsByTag)) {
    const singleTag = [tag];
    for (const term of terms) tagsByTerm.set(term, tagsByTerm.get(term)?.concat(tag) ?? singleTag);
  }
  return tagsByTerm;
}

// The lists are indexed at the first scan, which keeps them out of the app's start time.
let tagIndex;
let accentedNames;

/** Returns the names of the word lists that hold the folded `term`, such as 'role' and 'given'. */
export function getTermTags(term) {
  tagIndex ??= createTagIndex();
  return tagIndex.get(term) ?? NO_TAGS;
}

/** Returns the tags that the ending of the folded `word` suggests. */
export function getEndingTags(word) {
  return ENDING_PATTERNS.filter(([, pattern]) => pattern.test(word)).map(([tag]) => tag);
}

/** Whether the lowercase `word` is a listed spelling with diacritics. */
export function isAccentedSpelling(word) {
  accentedNames ??= createTermSet(ACCENTED_NAME_TERMS);
  return ACCENTED_WORDS.has(word) || accentedNames.has(word);
}
