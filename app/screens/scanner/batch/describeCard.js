import {
  findOutlinedCapture,
  getCardDefect,
  getCardOmission,
  hasCardText,
  hasFailedBack,
  isCardQueued,
  listCardScans,
} from '../../../scanning/batch/batchCards';
import { getReadyValues } from '../../../scanning/batch/readyCaptures';
import { listFlaggedValues, mergeSideFields } from '../../../scanning/cardSides';
import { memoizeByObject } from '../../../utils/memoize';
import { formatCount } from '../../../utils/text';
import { REVIEW_FIELDS } from '../review/reviewFields';

/**
 * @typedef {object} CardDescription
 * @property {'outlined' | 'check' | 'retake' | 'queued' | 'ready'} group
 * @property {string} status What to do with the card, or why it cannot be saved.
 * @property {string} [name]
 * @property {string} [subtitle]
 */

const MAX_NAMED_FIELD_COUNT = 2;
const DEFECT_TEXTS = { blurred: 'This looks blurred', truncated: 'Photo is incomplete' };
const PROBLEM_TEXTS = {
  unreadableScript: 'Unreadable script',
  multipleCards: 'More than one person',
  otherPerson: 'The sides name two people',
  notACard: 'May not be a card',
  cutOff: 'Text may be cut off',
  surroundings: 'No card edges found',
  severalCards: 'May be several cards',
  skippedLines: 'Too much text',
};

function describeFailure({ scan, failure }) {
  if (!scan) return 'Can’t open this photo';
  return failure ? 'Couldn’t be read' : 'No text found';
}

function describeFlags(flaggedValues) {
  const nouns = [...new Set(flaggedValues.map(({ fieldName }) => REVIEW_FIELDS[fieldName].noun))];
  const isUnreadable = flaggedValues.every(({ reason }) => reason === 'unreadableScript');
  if (nouns.length === 0) return 'Check details';
  const subject =
    nouns.length > MAX_NAMED_FIELD_COUNT ? `${nouns[0]} +${nouns.length - 1}` : nouns.join(', ');
  return `${isUnreadable ? 'Type' : 'Check'} ${subject}`;
}

function createDescription(card) {
  const outlinedCapture = findOutlinedCapture(card);
  if (outlinedCapture) {
    const name = `${formatCount(outlinedCapture.cardCount, 'card')} found`;
    return { group: 'outlined', name, status: 'Check that none is missing' };
  }
  if (isCardQueued(card)) return { group: 'queued', status: 'Waiting to be read' };
  if (!hasCardText(card)) return { group: 'retake', status: describeFailure(card.front) };
  const scans = listCardScans(card);
  const { fullName, company, jobTitle } = mergeSideFields(scans);
  const person = { name: fullName || company, subtitle: (fullName && company) || jobTitle };
  if (getReadyValues(card)) return { ...person, group: 'ready', status: 'Ready to save' };
  if (card.front.photoDefect) {
    return { name: person.name, group: 'retake', status: DEFECT_TEXTS[card.front.photoDefect] };
  }
  if (hasFailedBack(card) || getCardDefect(card)) {
    const subtitle = DEFECT_TEXTS[getCardDefect(card)] ?? describeFailure(card.back);
    return { ...person, subtitle, group: 'check', status: 'Check back' };
  }
  const flaggedValues = listFlaggedValues(scans);
  const omission = getCardOmission(card);
  const reasons = [...flaggedValues.map(({ reason }) => reason), omission];
  const subtitle = reasons.map((reason) => PROBLEM_TEXTS[reason]).find(Boolean) ?? person.subtitle;
  const status = omission ? 'Check crop' : describeFlags(flaggedValues);
  return { ...person, subtitle, group: 'check', status };
}

const getDescription = memoizeByObject(createDescription);

/** @returns {CardDescription} The row of the BatchCard `card` in the batch list. */
export function describeCard(card, isDuplicate) {
  const description = getDescription(card);
  return isDuplicate
    ? { ...description, group: 'check', status: 'Already a contact' }
    : description;
}
