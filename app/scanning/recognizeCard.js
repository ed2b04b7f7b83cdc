import { yieldToEventLoop } from '../utils/timeSlices';
import { findOutlineFault, flagCutFields, isLineCut } from './checkOutline';
import { classifyLines, loadVocabulary } from './fields/classifyLines';
import { getSize, isConvex } from './geometry';
import { hasTextBesideOutline } from './hasTextBesideOutline';
import { createImageView } from './imageView';
import { layOutCard } from './layOutCard';
import { applyQrContent } from './qr/applyQrContent';
import { decodeQrCodes } from './qr/decodeQrCodes';
import { parseQrText } from './qr/parseQrText';
import { removeCodeLines } from './qr/removeCodeLines';
import { listFlaggedPaths } from './readingItems';

/**
 * @typedef {object} CardContent A `Classification` (fields/shapes.js) with these properties. Its
 *   evidence has `source: 'qr'` for a value that a QR code gave or confirmed, and more reasons:
 *   'qrDiffers', with the code's value as the first alternative, 'qrCharset' and 'cutOff'.
 * @property {import('./fields/shapes').Line[]} lines With boxes in pixels of the upright card.
 * @property {string[]} qrCodes The text of each QR code that holds contact details or a link.
 * @property {boolean} hasGuessedCharset The non-ASCII characters of `qrCodes` may be wrong.
 * @property {'cutOff' | 'skippedLines' | 'surroundings' | 'severalCards' | null} omission Why
 *   `lines` may lack text of the card, or hold other text.
 * @property {string | null} recognitionError Why the recognizer failed; `lines` is then empty.
 */

/** Resolves to the recognizer's result within `corners`, in pixels of `image`, or its error. */
async function recognizeLines(textRecognizer, { image, corners }, onFirstLines) {
  const view = createImageView(image, { corners, ...getSize(corners) });
  const mapToImage = (lines) =>
    lines.map((line) => ({ ...line, corners: view.mapToSource(line.corners) }));
  try {
    const { lines, skippedLineCount } = await textRecognizer.recognize(view, (firstLines) =>
      onFirstLines(mapToImage(firstLines)),
    );
    return { lines: mapToImage(lines), skippedLineCount, recognitionError: null };
  } catch (error) {
    // ONNX Runtime rejects with strings on a phone.
    return { lines: [], skippedLineCount: 0, recognitionError: error.message ?? String(error) };
  }
}

const getRegion = ({ corners, size }) => ({ corners, ...size });

/** Returns the Classification of the printed `lines` together with the `contents` of QR codes. */
function classifyCard(lines, contents, hasGuessedCharset) {
  const classification = classifyLines(lines);
  // Without print, only the name can be missing from what was read.
  const isCodeOnly = lines.length === 0 && contents.length > 0;
  const { fullName } = classification.fieldEvidence;
  const printed = isCodeOnly ? { ...classification, fieldEvidence: { fullName } } : classification;
  const { fields, fieldEvidence: evidence } = contents.reduce(
    (reading, content) => applyQrContent(reading, content, hasGuessedCharset),
    printed,
  );
  const fieldEvidence = flagCutFields(evidence, lines);
  const flaggedFields = listFlaggedPaths(fieldEvidence);
  const isReady = flaggedFields.length === 0 && Boolean(fields.fullName || fields.company);
  return { ...classification, fields, fieldEvidence, flaggedFields, isReady };
}

/**
 * Reads what lies within the corners of `photo`, and nothing else. Resolves to that `content`, a
 * CardContent, and the `region` of the photo that is the upright card. `onLikelyRegion(region)` runs
 * during inference, with the region that the first lines suggest.
 * @param {import('./scanDraft').Photo} photo
 */
export async function recognizeCard(textRecognizer, photo, onLikelyRegion = () => {}) {
  if (!isConvex(photo.corners)) {
    throw new RangeError(`corners must be convex and clockwise: ${JSON.stringify(photo.corners)}`);
  }
  const [recognition, codes, hasWeakOutline] = await Promise.all([
    recognizeLines(textRecognizer, photo, (firstLines) =>
      onLikelyRegion(getRegion(layOutCard(photo.corners, firstLines))),
    ),
    decodeQrCodes(photo.image, photo.corners),
    photo.hasWeakOutline ||
      yieldToEventLoop().then(() => hasTextBesideOutline(textRecognizer, photo)),
    yieldToEventLoop().then(loadVocabulary),
  ]);
  const printedLines = removeCodeLines(recognition.lines, codes).map((line) =>
    isLineCut(photo, line.corners) ? { ...line, isCut: true } : line,
  );
  const layout = layOutCard(photo.corners, printedLines);
  const { lines } = layout;
  const contactCodes = codes
    .map((code) => ({ ...code, content: parseQrText(code.text) }))
    .filter(({ content }) => content);
  const hasGuessedCharset = contactCodes.some((code) => code.hasGuessedCharset);
  const classification = classifyCard(
    lines,
    contactCodes.map(({ content }) => content),
    hasGuessedCharset,
  );
  const omission =
    recognition.skippedLineCount > 0
      ? 'skippedLines'
      : findOutlineFault({ ...photo, hasWeakOutline }, printedLines);
  const content = {
    ...classification,
    isReady: classification.isReady && !(photo.defect || omission || recognition.recognitionError),
    omission,
    lines,
    qrCodes: contactCodes.map(({ text }) => text),
    hasGuessedCharset,
    recognitionError: recognition.recognitionError,
  };
  return { content, region: getRegion(layout) };
}
