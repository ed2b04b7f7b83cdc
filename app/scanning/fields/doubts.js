import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { haveSameSwitchboard } from './unlabelledFaxes';

const MIN_LINE_CONFIDENCE = 0.93;
const MIN_CHARACTER_CONFIDENCE = 0.8;
const MIN_MARGIN = 1;

function isDoubtful(choice) {
  const { segments, margin = Infinity } = choice;
  return (
    Boolean(choice.isDoubtful) ||
    margin < MIN_MARGIN ||
    segments.some(
      (segment) =>
        segment.isDoubtful ||
        segment.confidence < MIN_LINE_CONFIDENCE ||
        segment.minConfidence < MIN_CHARACTER_CONFIDENCE,
    )
  );
}

/** A fax marked only by an icon reads as an unlabelled number that resembles the one before it. */
function mayBeFax({ value, segments }, previousPhones) {
  return (
    !segments[0].hasLabel &&
    previousPhones.some((previous) => haveSameSwitchboard(previous.value, value))
  );
}

function isDoubtfulPhone(phone, index, phones) {
  const hasWrongLength = phone.value.startsWith('+') && !isPossiblePhoneNumber(phone.value);
  return isDoubtful(phone) || hasWrongLength || mayBeFax(phone, phones.slice(0, index));
}

/** Returns the form paths, such as 'company' and 'phones.0', of the values to check. */
export function listDoubtfulFields(choices) {
  return Object.entries(choices).flatMap(([fieldName, choice]) => {
    if (!Array.isArray(choice)) return isDoubtful(choice) ? [fieldName] : [];
    const isDoubtfulItem = fieldName === 'phones' ? isDoubtfulPhone : isDoubtful;
    return choice.flatMap((item, index) =>
      isDoubtfulItem(item, index, choice) ? [`${fieldName}.${index}`] : [],
    );
  });
}
