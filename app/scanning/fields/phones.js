import { findDetachedLabel } from './detachedLabels';
import { WORD_PATTERN, followsStateCode, isUnlabelledPhone, isZipCode } from './phoneContext';
import {
  endsWithIdentifierLabel,
  endsWithPostalLabel,
  readLabelAfter,
  readLabelBefore,
} from './phoneLabels';
import { findNumbers } from './phoneNumbers';

const ICON_PATTERN = /(?<=[-|,] )\S ?$/;
const REMARK_PATTERN = /^ ?(?:\([^()]*\)(?=.*[\p{L},;])|\p{L}+ ?[,;|•·])/u;
const MISREAD_LABEL_PATTERN = /^\W*[EF]\p{L}{0,2}\W*$/u;
const LIST_SEPARATOR_PATTERN = /^[\s,;/&-]*$/;
const ALTERNATIVE_ENDING_PATTERN = /(?:\d\D?){7}\/ ?\d{1,4}$/;

/** Returns { kind, lengthBefore, lengthAfter } of the label beside a number. */
function readLabel(textBefore, textAfter, hasTrailingLabels) {
  const labelAfter = readLabelAfter(textAfter);
  const isFaxRemark =
    labelAfter.kind === 'fax' && /^ ?\([^()]+\)(?:\W*$(?<=[,;/|] ?|\))|[,;])/.test(textAfter);
  if ((hasTrailingLabels || isFaxRemark) && labelAfter.kind) {
    return { kind: labelAfter.kind, lengthBefore: 0, lengthAfter: labelAfter.length };
  }
  const { kind, length } = hasTrailingLabels ? { kind: null } : readLabelBefore(textBefore);
  return { kind, lengthBefore: kind ? length : 0, lengthAfter: 0 };
}

/** A one-letter label may be the end of another one, as the "F" of the tax label "C.F." is. */
function hasReliableLabel({ lengthBefore }, context) {
  const labelText = context.slice(context.length - lengthBefore).replace(/\bn[or]\b\W*/i, '');
  return (
    /\p{L}{2}/u.test(labelText) ||
    !(endsWithIdentifierLabel(context) || endsWithPostalLabel(context))
  );
}

/** Returns the ranges of the phone and fax numbers in `segment`, each with its label. */
export function findPhoneRanges(segment, neighborsBySegment) {
  const { text } = segment;
  const numbers = findNumbers(text);
  if (numbers.length === 0) return [];
  const gaps = [...numbers, { start: text.length }].map(({ start }, index) =>
    text.slice(numbers[index - 1]?.end ?? 0, start),
  );
  const hasTrailingLabels = !readLabelBefore(gaps[0]).kind && readLabelAfter(gaps.at(-1)).kind;
  const detachedLabel = WORD_PATTERN.test(gaps[0])
    ? ''
    : findDetachedLabel(segment, neighborsBySegment);
  const textAbove = neighborsBySegment.get(segment).above?.text ?? '';
  let kind = endsWithIdentifierLabel(detachedLabel) ? null : readLabelBefore(detachedLabel).kind;
  return numbers.flatMap(({ start, end, value }, index) => {
    const [textBefore, textAfter] = [gaps[index], gaps[index + 1]];
    // A remark such as "(office)," belongs to the previous number.
    const labelText = index === 0 ? textBefore : textBefore.replace(REMARK_PATTERN, '');
    const label = readLabel(labelText, textAfter, hasTrailingLabels);
    const inheritsLabel = index === 0 || LIST_SEPARATOR_PATTERN.test(textBefore);
    kind = label.kind ?? (inheritsLabel ? kind : null);
    const context = index === 0 ? `${detachedLabel} ${textBefore}` : textBefore;
    const isPhone =
      (kind && hasReliableLabel(label, context) && !followsStateCode(value, textBefore)) ||
      (isUnlabelledPhone(value, context, textAfter) && !isZipCode(value, textBefore || textAbove));
    if (!isPhone) return [];
    const iconLength = index === 0 ? (ICON_PATTERN.exec(textBefore)?.[0].length ?? 0) : 0;
    const followsUnknownWord = !kind && /^\d/.test(value) && WORD_PATTERN.test(textBefore);
    return {
      start: start - Math.max(label.lengthBefore, iconLength),
      end: end + label.lengthAfter,
      kind: kind ?? 'phone',
      value,
      hasLabel: kind !== null,
      hasMisreadLabel: kind === null && MISREAD_LABEL_PATTERN.test(textBefore),
      isDoubtful: followsUnknownWord || ALTERNATIVE_ENDING_PATTERN.test(value),
    };
  });
}
