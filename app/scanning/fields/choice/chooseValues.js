import { parsePersonName } from '../../../contacts/personName';
import { extractDigits } from '../../../utils/text';
import { sortByLabel } from '../labelling/labelSegments';
import { describeLinkMatches } from '../labelling/linkFeatures';
import { getBodySize } from '../segments/layout';
import { filterByKind } from '../segments/splitSegments';
import { rankWebsites } from '../values/websites';
import { getScript } from '../vocabulary/words';
import { chooseTextFields } from './chooseTextFields';
import { formatValue } from './formatValue';

/**
 * @typedef {object} Choice The value of a field or of an item of a list.
 * @property {string} fieldName
 * @property {string} path The form path.
 * @property {string | object} value Empty if the card does not seem to print the field.
 * @property {Segment[]} segments
 * @property {Candidate[]} alternatives
 * @property {number} [probability] For a field that is chosen from text.
 */

const MIN_PRINTED_COMPANY_PROBABILITY = 0.1;
const MIN_WORDMARK_SIZE_RATIO = 1.5;
const MIN_ALTERNATE_NAME_PROBABILITY = 0.2;
const MIN_PERSONAL_STEM_COVERAGE = 0.8;
const LIST_FIELDS = {
  phones: { kind: 'phone', getKey: extractDigits },
  faxes: { kind: 'fax', getKey: extractDigits },
  emails: { kind: 'email', getKey: String },
  socials: { kind: 'social', getKey: JSON.stringify },
};

function createChoice(fieldName, [chosen = { value: '', segments: [] }, ...alternatives]) {
  return { fieldName, path: fieldName, ...chosen, alternatives };
}

/** Returns one Candidate for each distinct value; a value that is printed twice keeps both segments. */
function groupByValue(segments, getKey) {
  const candidatesByKey = new Map();
  for (const segment of segments) {
    const key = getKey(segment.value);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, { value: segment.value, segments: [] });
    candidatesByKey.get(key).segments.push(segment);
  }
  return [...candidatesByKey.values()];
}

/**
 * A card with its own domain has a company: a less likely line, a domain that is printed as its
 * wordmark, or else "Blue Harbor" for blue-harbor.com.
 */
function addDomainCompany(textFields, { segments: cardSegments, linkNames: { stems } }) {
  const { company, fullName } = textFields;
  const isPersonal = (stem) => {
    const matches = describeLinkMatches(fullName[0].value, { localParts: [], stems: [stem] });
    return matches['stem:contained'] || matches['stem:coverage'] > MIN_PERSONAL_STEM_COVERAGE;
  };
  const stem = stems.find((name) => !isPersonal(name));
  if (company[0].value || !stem) return company;
  const usedSegments = Object.values(textFields).flatMap(([chosen]) => chosen.segments);
  const printed = company.find(
    ({ value, segments, probability }) =>
      value &&
      probability > MIN_PRINTED_COMPANY_PROBABILITY &&
      !segments.some((segment) => usedSegments.includes(segment)),
  );
  const value = stem.replace(/-/g, ' ').replace(/(?<=^| )./g, (letter) => letter.toUpperCase());
  const wordmark = filterByKind(cardSegments, 'website').find(
    ({ isBare, size }) => isBare && size > MIN_WORDMARK_SIZE_RATIO * getBodySize(cardSegments),
  );
  const chosen = printed ?? { value: wordmark?.text ?? value, segments: [], probability: 0 };
  return [chosen, ...company.filter((candidate) => candidate !== chosen)];
}

/** Returns the name in a second script, in a list that is empty if there is none. */
function findAlternateName(labelling, textFields) {
  const { value: fullName, segments: fullNameSegments } = textFields.fullName[0];
  const { remark } = parsePersonName(fullNameSegments.map(({ text }) => text).join(' '));
  if (remark && getScript(remark) !== getScript(fullName)) {
    return [{ value: formatValue('fullName', [remark]), segments: fullNameSegments }];
  }
  const usedSegments = Object.values(textFields).flatMap(([chosen]) => chosen.segments);
  const segments = sortByLabel(labelling, 'name').filter(
    (segment) =>
      labelling.get(segment).name > MIN_ALTERNATE_NAME_PROBABILITY &&
      getScript(segment.text) !== getScript(fullName) &&
      !segment.isUnreadable &&
      !usedSegments.includes(segment),
  );
  if (!fullName || segments.length === 0) return [];
  const nameSegments = [...labelling.keys()].filter((segment) =>
    segments.slice(0, 2).includes(segment),
  );
  return [
    {
      value: formatValue(
        'fullName',
        nameSegments.map(({ text }) => text),
      ),
      segments: nameSegments,
    },
  ];
}

/** @returns {Choice[]} */
export function chooseValues(card, labelling, weights) {
  const textFields = chooseTextFields(card, labelling, weights);
  const emails = filterByKind(card.segments, 'email').map(({ value }) => value);
  const websites = rankWebsites(filterByKind(card.segments, 'website'), emails);
  const candidatesByField = {
    ...textFields,
    company: addDomainCompany(textFields, card),
    alternateName: findAlternateName(labelling, textFields),
    website: groupByValue(websites, String),
  };
  const listChoices = Object.entries(LIST_FIELDS).flatMap(([fieldName, { kind, getKey }]) =>
    groupByValue(filterByKind(card.segments, kind), getKey).map((candidate, index) => ({
      ...createChoice(fieldName, [candidate]),
      path: `${fieldName}.${index}`,
    })),
  );
  return [
    ...Object.entries(candidatesByField).map(([name, candidates]) =>
      createChoice(name, candidates),
    ),
    ...listChoices,
  ];
}
