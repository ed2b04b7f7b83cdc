import { writeTemporaryJpeg } from './importPhoto';
import { recognizeCard } from './recognizeCard';

const CARD_QUALITY_PERCENT = 88;

/**
 * @typedef {object} CardReading A `CardContent` (recognizeCard.js) with this property.
 * @property {{ uri: string, width: number, height: number }} cardImage The upright, cropped JPEG.
 */

/** True if the CardReading has text or a QR code. */
export const hasContent = ({ lines, qrCodes = [] }) => lines.length > 0 || qrCodes.length > 0;

/** Returns a function from a region of `image` to its JPEG bytes, which caches the latest. */
function createCardEncoder(image) {
  let cached = null;
  return (region) => {
    const key = String(region.corners);
    if (cached?.key !== key)
      cached = { key, bytes: image.encodeJpeg(region, CARD_QUALITY_PERCENT) };
    return cached.bytes;
  };
}

/**
 * Recognizes the card within the corners of `photo`, and writes its image.
 * @param {import('./scanDraft').Photo} photo
 * @returns {Promise<CardReading>} The caller deletes its `cardImage`.
 */
export async function readCard(services, photo) {
  const encodeCard = createCardEncoder(photo.image);
  // The first lines nearly always settle the card's rotation, so it is encoded during inference.
  const { content, region } = await recognizeCard(services.textRecognizer, photo, encodeCard);
  const uri = await writeTemporaryJpeg(services, encodeCard(region));
  return { ...content, cardImage: { uri, width: region.width, height: region.height } };
}
