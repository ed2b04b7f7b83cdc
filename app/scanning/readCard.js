import { classifyLines } from './fields/classifyLines';
import { getSize, isConvex } from './geometry';
import { createImageView } from './imageView';
import { writeTemporaryJpeg } from './importPhoto';
import { layOutCard } from './layOutCard';

const CARD_QUALITY_PERCENT = 88;

/**
 * @typedef {object} CardReading A `Classification` (fields/shapes.js) with these properties.
 * @property {{ uri: string, width: number, height: number }} cardImage The upright, cropped JPEG.
 * @property {import('./fields/shapes').Line[]} lines With boxes in pixels of `cardImage`.
 * @property {string | null} recognitionError Why the recognizer failed; `lines` is then empty.
 */

/** Resolves to the recognizer's result within `corners`, in pixels of `image`, or its error. */
async function recognizeLines(textRecognizer, { image, corners }) {
  const view = createImageView(image, { corners, ...getSize(corners) });
  try {
    const { lines: viewLines, skippedLineCount } = await textRecognizer.recognize(view);
    const lines = viewLines.map((line) => ({ ...line, corners: view.mapToSource(line.corners) }));
    return { lines, skippedLineCount, recognitionError: null };
  } catch (error) {
    // ONNX Runtime rejects with strings on a phone.
    return { lines: [], skippedLineCount: 0, recognitionError: error.message ?? String(error) };
  }
}

/**
 * Reads what lies within the corners of `photo`, and nothing else.
 * @param {import('./scanDraft').Photo} photo
 * @returns {Promise<CardReading>} The caller deletes its `cardImage`.
 */
export async function readCard(services, photo) {
  if (!isConvex(photo.corners)) {
    throw new RangeError(`corners must be convex and clockwise: ${JSON.stringify(photo.corners)}`);
  }
  const recognition = await recognizeLines(services.textRecognizer, photo);
  const { corners, size, lines } = layOutCard(photo.corners, recognition.lines);
  const classification = classifyLines(lines);
  const bytes = photo.image.encodeJpeg({ corners, ...size }, CARD_QUALITY_PERCENT);
  return {
    ...classification,
    isReady: classification.isReady && photo.defect === null && recognition.skippedLineCount === 0,
    lines,
    cardImage: { uri: await writeTemporaryJpeg(services, bytes), ...size },
    recognitionError: recognition.recognitionError,
  };
}
