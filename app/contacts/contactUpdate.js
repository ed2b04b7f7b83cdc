import { formatShortDate } from '../utils/dates';
import { foldText, hasAccents, joinNonEmpty, splitFoldedWords } from '../utils/text';
import { shortenWebsite } from './links';
import { listMeetingChanges } from './meetingUpdate';
import { haveSameScript, listNameVariants } from './nameComparison';
import { getNameParts, getPhoneLabelTitle, listPhoneFields, toPhoneFields } from './person';
import { formatNameParts } from './personName';
import { containsPhone } from './phoneComparison';
import { parsePhones } from './phoneNumbers';
import { createPrintedText, getTextKey, isMisreading } from './printedText';
import { getSocialLabel } from './socials';

/**
 * One difference between a contact and newer values, which the user can accept or refuse.
 * @typedef {object} ContactChange
 * @property {string} label The name of the field.
 * @property {string} text The new value.
 * @property {string} [acceptedCaption] What accepting does.
 * @property {string} [refusedCaption] What refusing does.
 * @property {boolean} isRecommended False if the change would probably undo a correction.
 * @property {(contact: object) => object} apply Returns the changed fields.
 */

const OMITTED_CAPTION = 'Left out when you saved this card';

// Each predicate tells whether an existing value already holds everything in a new one.
const compareBy = (getKey) => (existing, value) => getKey(existing) === getKey(value);
const containsText = compareBy((text) => foldText(text).replace(/[\s.,]+/g, ''));
const containsWebsite = (existing, website) =>
  containsText(shortenWebsite(existing), shortenWebsite(website));

/** "Dana Reyes" contains "D. Reyes" and "Dana". */
function containsName(existing, name) {
  const wordsAndInitials = new Set(splitFoldedWords(existing).flatMap((word) => [word, word[0]]));
  return splitFoldedWords(name).every((word) => wordsAndInitials.has(word));
}

const TEXT_FIELDS = [
  { name: 'fullName', label: 'Name', contains: containsName, partsName: 'nameParts' },
  { name: 'alternateName', label: 'Name in another script' },
  { name: 'jobTitle', label: 'Job title' },
  { name: 'department', label: 'Department' },
  { name: 'company', label: 'Company' },
  { name: 'website', label: 'Website', contains: containsWebsite },
  { name: 'address', label: 'Address', partsName: 'addressParts' },
];

const appendNote = (contact, note) => ({ notes: joinNonEmpty([contact.notes, note], '\n') });

/** True if replacing `before` with the scanned `after` would restore a misreading. */
function isRepeatedReading(before, after, { earlierCard, newCard }) {
  if (!newCard.hasSimilarText(after)) return false;
  if (isMisreading(getTextKey(before), getTextKey(after))) return newCard.hasText(after);
  const hasPrintChanged = earlierCard.hasText(before) && !newCard.hasText(before);
  return !hasPrintChanged && earlierCard.hasSimilarText(after);
}

/** Returns `values` with its two names swapped if `contact` has its scripts the other way round. */
function alignNames(contact, values) {
  const isBilingual = [contact, values].some((person) => listNameVariants(person).length > 1);
  const { fullName, alternateName } = values;
  return isBilingual && contact.fullName && fullName && !haveSameScript(contact.fullName, fullName)
    ? { ...values, fullName: alternateName, alternateName: fullName, nameParts: null }
    : values;
}

function listTextChanges(contact, values, cards) {
  return TEXT_FIELDS.flatMap(({ name, label, contains = containsText, partsName }) => {
    const [before, after] = [contact[name], values[name]];
    if (!after) return [];
    const addsAccents = hasAccents(after) && !hasAccents(before) && contains(after, before);
    if (contains(before, after) && !addsAccents) return [];
    const isRecommended = !isRepeatedReading(before, after, cards);
    const isCorrection = !isRecommended && !cards.earlierCard.hasText(before);
    const keptCaption = `Keeps ${isCorrection ? 'your correction, ' : ''}${before}`;
    return {
      label,
      text: after,
      acceptedCaption: before && `Replaces ${before}`,
      refusedCaption: before ? keptCaption : isRecommended ? '' : OMITTED_CAPTION,
      isRecommended,
      apply: (current) => ({
        [name]: after,
        ...(partsName && { [partsName]: values[partsName] }),
        ...(before && appendNote(current, `Earlier ${label.toLowerCase()}: ${before}`)),
      }),
    };
  });
}

function listNamePartsChanges(contact, { fullName, nameParts }) {
  if (!nameParts || fullName !== contact.fullName) return [];
  const text = formatNameParts(nameParts);
  if (text === formatNameParts(getNameParts(contact))) return [];
  return [{ label: 'Name', text, isRecommended: true, apply: () => ({ nameParts }) }];
}

const createAddition = (label, text, wasOmitted, apply) => ({
  label,
  text: `Add ${text}`,
  refusedCaption: wasOmitted ? OMITTED_CAPTION : '',
  isRecommended: !wasOmitted,
  apply,
});

const getExtension = (number) => parsePhones(number)[0]?.extension;

/** A known number can gain its country code or a label; any other number is added. */
function listPhoneChanges(contact, values, { earlierCard, newCard }) {
  const existingPhones = listPhoneFields(contact);
  return listPhoneFields(values).flatMap((phone) => {
    const containingPhone = existingPhones.find(({ number }) =>
      containsPhone(number, phone.number),
    );
    const shorterPhone = existingPhones.find(
      ({ number }) =>
        containsPhone(phone.number, number) && getExtension(number) === getExtension(phone.number),
    );
    const existing = containingPhone ?? shorterPhone;
    if (!existing) {
      const wasOmitted = earlierCard.hasNumber(phone.number) && newCard.hasNumber(phone.number);
      return createAddition(getPhoneLabelTitle(phone.label), phone.number, wasOmitted, (current) =>
        toPhoneFields([...listPhoneFields(current), phone]),
      );
    }
    const number = (containingPhone ?? phone).number;
    const label = existing.label || (phone.label === 'fax' ? '' : phone.label);
    if (number === existing.number && label === existing.label) return [];
    const updatePhone = (item) =>
      item.number === existing.number && item.label === existing.label ? { number, label } : item;
    return {
      label: getPhoneLabelTitle(label),
      text: number,
      acceptedCaption: containingPhone ? 'Adds the label' : `Replaces ${existing.number}`,
      isRecommended: true,
      apply: (current) => toPhoneFields(listPhoneFields(current).map(updatePhone)),
    };
  });
}

function listItemChanges(contact, values, { earlierCard, newCard }, tags) {
  const wasOmitted = (text) => earlierCard.hasSimilarText(text) && newCard.hasSimilarText(text);
  const lists = [
    { name: 'emails', label: 'Email', getText: String, isOmitted: wasOmitted },
    {
      name: 'socials',
      label: 'Social link',
      getText: ({ network, handle }) => `${getSocialLabel(network)}: ${handle}`,
      isOmitted: ({ handle }) => wasOmitted(handle),
    },
    {
      name: 'tagIds',
      label: 'Tag',
      getText: (id) => tags.find((tag) => tag.id === id)?.name ?? '',
      isOmitted: () => false,
    },
  ];
  return lists.flatMap(({ name, label, getText, isOmitted }) => {
    const knownTexts = new Set(['', ...contact[name].map((item) => foldText(getText(item)))]);
    return values[name]
      .filter((item) => !knownTexts.has(foldText(getText(item))))
      .map((item) =>
        createAddition(label, getText(item), isOmitted(item), (current) => ({
          [name]: [...current[name], item],
        })),
      );
  });
}

const formatNextStep = ({ followUpOn, followUpNote }) =>
  joinNonEmpty([followUpNote, followUpOn && formatShortDate(followUpOn)], ', ');

function listFollowUpChanges(contact, { followUpOn, followUpNote = '' }) {
  const isKnown =
    followUpOn === contact.followUpOn && ['', contact.followUpNote].includes(followUpNote);
  if (!followUpOn || isKnown) return [];
  const before = formatNextStep(contact);
  return [
    {
      label: 'Next step',
      text: formatNextStep({ followUpOn, followUpNote }),
      acceptedCaption: before && `Replaces ${before}`,
      refusedCaption: before && `Keeps ${before}`,
      isRecommended: true,
      apply: (current) => ({
        followUpOn,
        followUpNote,
        ...(before && appendNote(current, `Earlier follow-up: ${before}`)),
      }),
    },
  ];
}

/** A line of the earlier card that is not in the notes was deleted from them by the user. */
function listNoteChanges(contact, values) {
  const knownLines = new Set(['', ...contact.notes.split('\n'), ...contact.rawText.split('\n')]);
  const note = values.notes
    .split('\n')
    .filter((line) => !knownLines.has(line))
    .join('\n');
  return note ? [createAddition('Note', note, false, (current) => appendNote(current, note))] : [];
}

/**
 * Lists how the newer `values` would update `contact`. Lists only grow, and a replaced value moves
 * to the notes. `options` is { tags, isScan, today, createId }.
 * @returns {ContactChange[]}
 */
export function listContactChanges(contact, values, options) {
  const cards = {
    earlierCard: createPrintedText(contact.rawText),
    newCard: createPrintedText(values.rawText),
  };
  return [
    ...listTextChanges(contact, alignNames(contact, values), cards),
    ...listNamePartsChanges(contact, values),
    ...listPhoneChanges(contact, values, cards),
    ...listItemChanges(contact, values, cards, options.tags),
    ...listMeetingChanges(contact, values, options),
    ...listFollowUpChanges(contact, values),
    ...listNoteChanges(contact, values),
  ];
}

/**
 * Returns the change that takes the image of a scan, with its `rawText`. It is not recommended if
 * less than half as much text was read from it, as from a blank or blurred photo.
 * @returns {ContactChange}
 */
export function createImageChange(contact, { rawText = '' }) {
  const isWorse = rawText.length <= contact.rawText.length / 2;
  return {
    label: 'Card image',
    text: 'Use this scan',
    refusedCaption: contact.cardImageUri && 'Keeps the saved image',
    isRecommended: !contact.cardImageUri || !isWorse,
    apply: () => (rawText ? { rawText } : {}),
  };
}

/** @returns {ContactChange} The change that takes the image of a scan's back. */
export function createBackImageChange(contact) {
  return {
    label: 'Back image',
    text: 'Use this scan',
    refusedCaption: contact.cardBackImageUri && 'Keeps the saved image',
    isRecommended: true,
    apply: () => ({}),
  };
}

/** Returns the fields of `contact` that `changes` alter. */
export function applyContactChanges(contact, changes) {
  return changes.reduce(
    (fields, change) => ({ ...fields, ...change.apply({ ...contact, ...fields }) }),
    {},
  );
}
