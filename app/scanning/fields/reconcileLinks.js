import { distance } from 'fastest-levenshtein';
import { getDomainStem } from './domains';
import { MAILBOX_NAMES } from './vocabulary/domains';
import { toShapes } from './words';

// A card repeats itself: the email holds the name, and the website the email's domain.

const MIN_STEM_LENGTH = 5;
const ICON_LETTER_PATTERN = /^[eoq\d][.-]?/;

function listUsualLocalParts(nameWords) {
  if (nameWords.length === 0) return [];
  const [first, last] = [nameWords[0], nameWords.at(-1)];
  const pairs = [
    [first, last],
    [first[0], last],
    [last, first],
    [first, last[0]],
  ];
  return [
    first,
    ...pairs.flatMap((pair) => ['.', '', '_'].map((separator) => pair.join(separator))),
  ];
}

/** Repairs a local part that is a usual one except for look-alikes or a leading icon. */
export function reconcileLocalPart(email, nameWords) {
  const [localPart, host] = email.split('@');
  const usualLocalParts = [...listUsualLocalParts(nameWords), ...MAILBOX_NAMES];
  if (usualLocalParts.includes(localPart)) return email;
  const shapes = [localPart, localPart.replace(ICON_LETTER_PATTERN, '')].map(toShapes);
  const match = usualLocalParts.find((usual) => shapes.includes(toShapes(usual)));
  return match ? `${match}@${host}` : email;
}

function replaceStem(link, stem, newStem) {
  const hostStart = link.indexOf('@') + 1;
  return link.slice(0, hostStart) + link.slice(hostStart).replace(`${stem}.`, `${newStem}.`);
}

function isMisreading(stem, otherStem) {
  if (Math.min(stem.length, otherStem.length) < MIN_STEM_LENGTH) return false;
  if (stem.replace(/-/g, '') === otherStem.replace(/-/g, '')) return false;
  return distance(toShapes(stem), toShapes(otherStem)) <= 1;
}

/**
 * Makes nearly equal domains of email and website segments equal. The spelling that the card's
 * text or the other links repeat wins, then the more confident one. A changed segment is doubtful,
 * unless the card's text confirms it.
 */
export function reconcileDomains(segments) {
  const links = segments.filter(({ kind }) => kind === 'email' || kind === 'website');
  const stemsByLink = new Map(links.map((link) => [link, getDomainStem(link.value)]));
  const cardText = segments.flatMap(({ kind, words }) => (kind === 'text' ? words : [])).join('');
  const isPrinted = (link) => cardText.includes(stemsByLink.get(link).replace(/-/g, ''));
  const getSupport = (link) =>
    2 * isPrinted(link) +
    links.filter((other) => stemsByLink.get(other) === stemsByLink.get(link)).length +
    link.confidence;
  return segments.map((segment) => {
    const stem = stemsByLink.get(segment);
    const rival = stem && links.find((link) => isMisreading(stem, stemsByLink.get(link)));
    if (!rival) return segment;
    const rivalStem = stemsByLink.get(rival);
    const hasIconPrefix = (link, other) =>
      link.isBare && stemsByLink.get(link).slice(1) === stemsByLink.get(other);
    const isWrong =
      hasIconPrefix(segment, rival) ||
      (!hasIconPrefix(rival, segment) && getSupport(rival) > getSupport(segment));
    const isDoubtful = segment.isDoubtful || !isPrinted(isWrong ? rival : segment);
    return {
      ...segment,
      value: isWrong ? replaceStem(segment.value, stem, rivalStem) : segment.value,
      isDoubtful,
    };
  });
}
