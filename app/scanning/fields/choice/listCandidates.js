import { describeNeighbor } from '../labelling/describeCard';
import { sortByLabel } from '../labelling/labelSegments';
import { describeLinkMatches } from '../labelling/linkFeatures';
import { addFeatures, scaleLogOdds } from '../labelling/network';
import { isSameLine } from '../segments/splitSegments';
import { splitWords } from '../vocabulary/words';

/** The fields that are chosen from text, with their label and their greatest number of segments. */
export const TEXT_FIELDS = {
  fullName: { label: 'name', maxLength: 2 },
  jobTitle: { label: 'title', maxLength: 3 },
  department: { label: 'department', maxLength: 2 },
  company: { label: 'company', maxLength: 4 },
  address: { label: 'address', maxLength: 6 },
};

const MIN_MEMBER_PROBABILITY = 0.01;
const MAX_MEMBER_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;
const EDGE_FEATURE_PATTERN = /^(?:has:(?:legal|role|organization)|postcode|script:latin)$/;
const END_FEATURE_PATTERN =
  /^(?:last:(?:connector|openModifier|role|legal|modifier|country)|endsWith|generic|vietnamese$|wordCount:1)/;
const START_FEATURE_PATTERN =
  /^(?:first:(?:connector|legal|organization|role)|starts|generic|all:(?:legal|common$|organization|onlyWord)|wordCount:1|last:patronymic|has:identifier|vietnamese$)/;

const SINGLE_PART_NAMES = [
  'postcode',
  'leadingPostcode',
  'has:street',
  'has:role',
  'has:legal',
  'first:given',
  'startsWithRegion',
];

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function selectFeatures(features, pattern) {
  const selection = {};
  for (const name in features) {
    if (pattern.test(name) || EDGE_FEATURE_PATTERN.test(name)) selection[name] = features[name];
  }
  return selection;
}

/** Returns the Features of reading on from the segment `first` to `second`. */
function describeJoin(card, first, second) {
  const direction = second.box.y > first.box.y + first.box.height / 2 ? 'below' : 'right';
  const features = addFeatures(
    {},
    `${direction}:`,
    describeNeighbor(first, second, direction, card.lineGap),
  );
  features.skips = card.neighborsBySegment.get(first)[direction] !== second;
  features.repeats = splitWords(second.text).includes(splitWords(first.text)[0]);
  features.prefix = Boolean(second.prefix);
  addFeatures(
    features,
    'from:',
    selectFeatures(card.describeText(first.text), END_FEATURE_PATTERN),
  );
  return addFeatures(
    features,
    'to:',
    selectFeatures(card.describeText(second.text), START_FEATURE_PATTERN),
  );
}

/** Returns the lists of `members` that can be read in a row, rightwards or downwards. */
function listChains(card, members, maxLength) {
  const orderedMembers = card.textSegments.filter((segment) => members.includes(segment));
  const listSuccessors = (segment) => {
    const { below, right } = card.neighborsBySegment.get(segment);
    const next = orderedMembers[orderedMembers.indexOf(segment) + 1];
    return [...new Set([right, below, next])].filter((other) => members.includes(other));
  };
  const chains = members.map((segment) => [segment]);
  for (const chain of chains) {
    if (chain.length === maxLength || chains.length > 4 * MAX_CANDIDATE_COUNT) continue;
    for (const successor of listSuccessors(chain.at(-1))) {
      if (!chain.includes(successor)) chains.push([...chain, successor]);
    }
  }
  return chains;
}

/**
 * Returns { segments, features } for each possible value of `fieldName`. The first has no segments
 * and stands for a card that does not print the field.
 */
export function listCandidates(card, labelling, fieldName) {
  const { label, maxLength } = TEXT_FIELDS[fieldName];
  const getProbability = (segment) =>
    labelling.get(segment)[label] + (label === 'company' ? labelling.get(segment).logo / 2 : 0);
  const members = sortByLabel(labelling, label)
    .filter((segment) => getProbability(segment) > MIN_MEMBER_PROBABILITY && !segment.isUnreadable)
    .slice(0, MAX_MEMBER_COUNT);
  const sumLogOdds = (segments) =>
    segments.reduce((sum, segment) => sum + scaleLogOdds(getProbability(segment)), 0);

  function describeChain(segments) {
    const others = members.filter((segment) => !segments.includes(segment));
    const features = {
      [`length:${segments.length}`]: true,
      maxOutside: Math.max(0, ...others.map(getProbability)),
    };
    if (segments.length === 0)
      return addFeatures(features, 'none:', { ...card.features, ...features });
    const text = segments.map((segment) => segment.text).join(' ');
    const ownFeatures = segments.map((segment) => card.featuresBySegment.get(segment));
    Object.assign(features, card.describeText(text), describeLinkMatches(text, card.linkNames), {
      sumLogOdds: sumLogOdds(segments),
      minLogOdds: scaleLogOdds(Math.min(...segments.map(getProbability))),
      maxLogOdds: scaleLogOdds(Math.max(...segments.map(getProbability))),
      size: Math.max(...ownFeatures.map(({ size }) => size)),
      y: ownFeatures[0].y,
      residence: segments[0].prefix === 'residence',
      startsWithCountry: ownFeatures[0]['all:country'] === 1,
      scriptShare: ownFeatures[0].scriptShare,
      latinShare: card.describeText(text)['script:latin'] ? card.features.latinShare - 1 : 0,
      uncertainty: Math.max(...ownFeatures.map(({ uncertainty }) => uncertainty)),
      firstCoverage: ownFeatures[0]['stem:coverage'],
      lastCoverage: segments.length > 1 && ownFeatures.at(-1)['stem:coverage'],
      allWordsRepeated: ownFeatures.every(({ allWordsRepeated }) => allWordsRepeated),
    });
    // Two addresses or titles in a row have a part twice.
    for (const name of SINGLE_PART_NAMES) {
      features[`twice:${name}`] = ownFeatures.filter((own) => own[name]).length > 1;
    }
    for (const name in labelling.get(segments[0])) {
      features[`mean:${name}`] = getMean(segments.map((segment) => labelling.get(segment)[name]));
    }
    segments.slice(1).forEach((segment, index) => {
      const join = describeJoin(card, segments[index], segment);
      for (const name in join)
        features[`join:${name}`] = (features[`join:${name}`] ?? 0) + Number(join[name]);
    });
    for (const [side, edge, vertical, horizontal] of [
      ['before:', segments[0], 'above', 'left'],
      ['after:', segments.at(-1), 'below', 'right'],
    ]) {
      const neighbors = card.neighborsBySegment.get(edge);
      const isBeside = neighbors[horizontal] && isSameLine(edge, neighbors[horizontal]);
      const neighbor = neighbors[isBeside ? horizontal : vertical];
      if (!labelling.has(neighbor)) continue;
      addFeatures(features, side, labelling.get(neighbor));
      if (!others.includes(neighbor)) continue;
      const pair = side === 'before:' ? [neighbor, edge] : [edge, neighbor];
      addFeatures(features, 'cut:', describeJoin(card, ...pair));
    }
    return features;
  }

  const chains = listChains(card, members, maxLength)
    .filter((segments) =>
      segments.some(
        ({ text }) => /\p{L}/u.test(text) && card.describeText(text)['all:degree'] !== 1,
      ),
    )
    .sort((first, second) => sumLogOdds(second) - sumLogOdds(first))
    .slice(0, MAX_CANDIDATE_COUNT);
  return [[], ...chains].map((segments) => ({ segments, features: describeChain(segments) }));
}
