import { DIRECTIONS } from './describeCard';
import { LABELS, addFeatures, predictLabel } from './network';

/** @typedef {Map<Segment, Object<string, number>>} Labelling Each label's probability, by segment. */

/** @returns {Labelling} */
export function predictLabels(featuresBySegment, network) {
  return new Map(
    [...featuresBySegment].map(([segment, features]) => [segment, predictLabel(network, features)]),
  );
}

/** Returns the segments of `labelling`, with the one that most probably has `label` first. */
export function sortByLabel(labelling, label) {
  return [...labelling.keys()].sort(
    (first, second) => labelling.get(second)[label] - labelling.get(first)[label],
  );
}

/** Returns each text segment's Features with the labels of its neighbors and of its competitors. */
export function addLabelFeatures({ featuresBySegment, neighborsBySegment }, labelling) {
  const rankings = LABELS.map((label) => [label, sortByLabel(labelling, label)]);
  return new Map(
    [...featuresBySegment].map(([segment, ownFeatures]) => {
      const features = { ...ownFeatures };
      for (const direction of DIRECTIONS) {
        const neighbor = neighborsBySegment.get(segment)[direction];
        const isNear = features[`${direction}:near`];
        addFeatures(features, `${direction}:${isNear ? 'near' : 'far'}:`, labelling.get(neighbor));
      }
      for (const [label, [first, second]] of rankings) {
        features[`elsewhere:${label}`] =
          labelling.get(first === segment ? second : first)?.[label] ?? 0;
      }
      return [segment, features];
    }),
  );
}

/** Labels the text segments of `card`, then again with the first labels as context. */
export function labelSegments(card, weights) {
  const firstLabelling = predictLabels(card.featuresBySegment, weights.label);
  return predictLabels(addLabelFeatures(card, firstLabelling), weights.relabel);
}
