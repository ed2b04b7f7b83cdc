import pLimit from 'p-limit';

import { detectCardCorners } from './edges/detectCardCorners';
import { fitSize, getFullFrameCorners, isConvex, shiftCorners } from './geometry';
import { clampPoint } from './moveCorner';
import { createPhotoFiles } from './photoFiles';
import { createEmptyCard, recognizeCard } from './recognizeCard';

const CARD_QUALITY_PERCENT = 88;

function findCardCorners(image) {
  const corners = detectCardCorners({
    width: image.width,
    height: image.height,
    readPixels: (maxSide) =>
      image.readPixels({ corners: getFullFrameCorners(image), ...fitSize(image, maxSide) }),
  })?.map((corner) => clampPoint(corner, image));
  return corners && isConvex(corners) ? corners : null;
}

const isFullFrame = (corners, image) =>
  getFullFrameCorners(image).every(
    ([x, y], index) => corners[index][0] === x && corners[index][1] === y,
  );

/** The path from a photo to contact fields. Callers delete the temporary files that it returns. */
export function createCardScanner(services) {
  const photoFiles = createPhotoFiles(services);
  const runExclusively = pLimit(1);
  // The last prepared photo stays decoded until the next call, which is usually its `readCard`.
  let preparedPhoto = null;

  function releasePreparedPhoto() {
    preparedPhoto?.image.dispose();
    preparedPhoto = null;
  }

  async function takeImage(imageUri) {
    if (preparedPhoto?.uri !== imageUri) {
      releasePreparedPhoto();
      return photoFiles.decodeFile(imageUri);
    }
    const { image } = preparedPhoto;
    preparedPhoto = null;
    return image;
  }

  /** Finds the card in a photo. Rejects with UnreadableImageError if the file is not an image. */
  async function preparePhoto(sourceUri) {
    const { uri, image } = await photoFiles.importPhoto(sourceUri);
    releasePreparedPhoto();
    preparedPhoto = { uri, image };
    const corners = findCardCorners(image);
    return {
      imageUri: uri,
      width: image.width,
      height: image.height,
      corners: corners ?? getFullFrameCorners(image),
      hasDetectedEdges: corners !== null,
    };
  }

  /** Resolves to a copy of `photo` that is turned 90° clockwise. */
  async function rotatePhoto(photo) {
    const { uri, width, height } = await photoFiles.rotateFile(photo.imageUri);
    const corners = shiftCorners(photo.corners, 3).map(([x, y]) => [photo.height - y, x]);
    return { ...photo, imageUri: uri, width, height, corners };
  }

  /**
   * Reads the card at `corners` and writes its upright image. If recognition fails, `lines` is
   * empty and `recognitionError` holds the reason. Set `isCropAutomatic` if the user has not moved
   * the corners: the whole photo is then used if they cut off contact details.
   */
  async function readCard({ imageUri, corners, isCropAutomatic = false }) {
    if (!isConvex(corners)) {
      throw new RangeError(`corners must be convex and clockwise: ${JSON.stringify(corners)}`);
    }
    const image = await takeImage(imageUri);
    try {
      const crop = { corners, isCropAutomatic: isCropAutomatic && !isFullFrame(corners, image) };
      const { size, ...card } = await recognizeCard(services.textRecognizer, image, crop).catch(
        (recognitionError) => ({ ...createEmptyCard(corners), recognitionError }),
      );
      const bytes = image.encodeJpeg({ corners: card.corners, ...size }, CARD_QUALITY_PERCENT);
      return { ...card, cardImage: { uri: await photoFiles.writeTemporaryJpeg(bytes), ...size } };
    } finally {
      image.dispose();
    }
  }

  return { preparePhoto, rotatePhoto, readCard: (crop) => runExclusively(() => readCard(crop)) };
}
