import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { extractDigits } from '../../utils/text';

const MIN_LINE_CONFIDENCE = 0.93;
const MIN_CHARACTER_CONFIDENCE = 0.8;
const MIN_MARGIN = 1;
const SWITCHBOARD_SUFFIX_LENGTH = 3;
const UNPARSED_LINK_PATTERN = /\w ?@|www/i;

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
  const getPrefix = (phone) => extractDigits(phone).slice(0, -SWITCHBOARD_SUFFIX_LENGTH);
  return (
    !segments[0].hasLabel &&
    previousPhones.some((previous) => getPrefix(previous.value) === getPrefix(value))
  );
}

function isDoubtfulPhone(phone, index, phones) {
  const hasWrongLength = phone.value.startsWith('+') && !isPossiblePhoneNumber(phone.value);
  return isDoubtful(phone) || hasWrongLength || mayBeFax(phone, phones.slice(0, index));
}

/**
 * Returns the form paths, such as 'company' and 'phones.0', of the values to check. 'notes' means
 * that they hold what seems to be a misread email address or website.
 */
export function listDoubtfulFields(choices, unusedSegments) {
  const paths = Object.entries(choices).flatMap(([fieldName, choice]) => {
    if (!Array.isArray(choice)) return isDoubtful(choice) ? [fieldName] : [];
    const isDoubtfulItem = fieldName === 'phones' ? isDoubtfulPhone : isDoubtful;
    return choice.flatMap((item, index) =>
      isDoubtfulItem(item, index, choice) ? [`${fieldName}.${index}`] : [],
    );
  });
  const hasUnparsedLink = unusedSegments.some(
    ({ kind, text }) => kind === 'text' && UNPARSED_LINK_PATTERN.test(text),
  );
  return hasUnparsedLink ? [...paths, 'notes'] : paths;
}
