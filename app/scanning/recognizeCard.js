import { classifyLines } from './fields/classifyLines';
import { containsPoint, getCenter, getFullFrameCorners, getSize } from './geometry';
import { createImageView } from './imageView';
import { layOutCard } from './layOutCard';

function classifyCard(corners, photoLines) {
  const card = layOutCard(corners, photoLines);
  return { ...card, ...classifyLines(card.lines) };
}

const isComplete = ({ fullName, phones, emails, address }) =>
  Boolean(fullName && address) && phones.length > 0 && emails.length > 0;

/** Counts the values that text on a keyboard or a page around the card is unlikely to supply. */
const countReliableValues = ({ fullName, jobTitle, phones, emails, website, address }) =>
  phones.length + emails.length + [website, address, fullName && jobTitle].filter(Boolean).length;

/** Returns the card at `corners` without any text. */
export const createEmptyCard = (corners) => classifyCard(corners, []);

/**
 * Reads the card at `corners` of `image`. Resolves to the card's upright `corners` and `size`, its
 * `lines` and the result of `classifyLines`.
 *
 * Edge detection can settle on a panel inside the card. So if `isCropAutomatic` and details are
 * missing, the text outside `corners` is read too, and the whole photo wins if it adds details.
 */
export async function recognizeCard(textRecognizer, image, { corners, isCropAutomatic }) {
  const view = createImageView(image, { corners, ...getSize(corners) });
  const innerLines = (await textRecognizer.recognize(view)).map((line) => ({
    ...line,
    corners: view.mapToSource(line.corners),
  }));
  const card = classifyCard(corners, innerLines);
  if (!isCropAutomatic || isComplete(card.fields)) return card;

  const outerLines = await textRecognizer.recognize(image, { excludedCorners: corners });
  if (outerLines.length === 0) return card;
  const uncutLines = innerLines.filter((line) =>
    outerLines.every((outerLine) => !containsPoint(outerLine.corners, getCenter(line.corners))),
  );
  const wholePhoto = classifyCard(getFullFrameCorners(image), [...uncutLines, ...outerLines]);
  const hasMoreValues = countReliableValues(wholePhoto.fields) > countReliableValues(card.fields);
  return hasMoreValues ? wholePhoto : card;
}
