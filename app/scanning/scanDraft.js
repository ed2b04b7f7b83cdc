import pLimit from 'p-limit';

import { cutOutCards } from './cutOutCards';
import { fitSize, getFullFrameCorners, shiftCorners } from './geometry';
import { hasTextAroundCard } from './hasTextAroundCard';
import { importPhoto, PHOTO_FORMAT, writeTemporaryJpeg } from './importPhoto';
import { locateCard } from './locateCard';
import { readCard } from './readCard';
import { isBlurred } from './sharpness';

const THUMBNAIL_SIDE_PX = 240;
const THUMBNAIL_QUALITY_PERCENT = 80;

/**
 * @typedef {object} Photo A photo and the outline of one card in it.
 * @property {string} imageUri A JPEG within PHOTO_FORMAT.
 * @property {object} image That file, decoded by `imageProcessor`; valid until the draft's disposal.
 * @property {number} width
 * @property {number} height
 * @property {number[][]} corners The crop, clockwise from top-left.
 * @property {boolean} hasDetectedEdges
 * @property {boolean} [hasWeakOutline] The detected `corners` may leave out text.
 * @property {boolean} [leavesOutDetail] The background around the detected `corners` is not plain.
 * @property {boolean} [mayHaveOtherCards] Although only one was found.
 * @property {number[][][]} groupOutlines The corners of each card if there are several, else empty.
 * @property {string} sourceUri The file that was imported, which can have more pixels.
 * @property {number} rotation Clockwise degrees from `sourceUri` to `imageUri`.
 * @property {'blurred' | 'truncated' | null} defect A card with a defect always needs review.
 */

function findDefect({ image, corners }, isTruncated) {
  if (isTruncated) return 'truncated';
  return isBlurred(image, corners) ? 'blurred' : null;
}

/**
 * Runs the steps from a file to contact fields, `openPhoto` and then `readCard`, and owns the
 * temporary files and decoded images that they create until `dispose`.
 */
export function createScanDraft(services) {
  const { files, imageManipulator, imageProcessor } = services;
  const temporaryUris = [];
  const images = [];
  const startedSteps = [];
  const runExclusively = pLimit(1);
  let cachedReading = null;

  const registerTemporaryFile = (uri) => temporaryUris.push(uri);

  function registerStep(promise) {
    startedSteps.push(Promise.allSettled([promise]));
    return promise;
  }

  async function decodePhoto(imageUri) {
    const image = await imageProcessor.decodeImage(await files.readBytes(imageUri));
    images.push(image);
    return { imageUri, image, width: image.width, height: image.height, rotation: 0 };
  }

  /** Resolves to a Photo. Rejects with UnreadableImageError if `sourceUri` is not an image. */
  async function openPhoto(sourceUri) {
    const { uri, isTruncated } = await importPhoto(services, sourceUri);
    registerTemporaryFile(uri);
    const decodedPhoto = await decodePhoto(uri);
    const photo = { ...decodedPhoto, sourceUri, ...locateCard(decodedPhoto.image) };
    return { ...photo, defect: findDefect(photo, isTruncated) };
  }

  /** Resolves to the Photo of a file whose card has been located, such as a Cutout. */
  async function openCutout({ imageUri, corners, defect }) {
    const decodedPhoto = await decodePhoto(imageUri);
    const outline = { corners, hasDetectedEdges: true, groupOutlines: [] };
    return { ...decodedPhoto, ...outline, sourceUri: imageUri, defect };
  }

  function openCapture({ photoUri, corners, photoDefect }) {
    const imageUri = files.getDocumentUri(photoUri);
    return corners ? openCutout({ imageUri, corners, defect: photoDefect }) : openPhoto(imageUri);
  }

  /** Resolves to the URI of a small copy of the whole `photo`. */
  async function writeThumbnail({ image }) {
    const region = { corners: getFullFrameCorners(image), ...fitSize(image, THUMBNAIL_SIDE_PX) };
    const bytes = image.encodeJpeg(region, THUMBNAIL_QUALITY_PERCENT);
    const uri = await writeTemporaryJpeg(services, bytes);
    registerTemporaryFile(uri);
    return uri;
  }

  /** Resolves to a copy of `photo` that is turned 90° clockwise. */
  async function rotatePhoto(photo) {
    const options = { ...PHOTO_FORMAT, rotation: 90 };
    const { uri } = await imageManipulator.transformImage(photo.imageUri, options);
    registerTemporaryFile(uri);
    const rotateOutline = (corners) =>
      shiftCorners(corners, 3).map(([x, y]) => [photo.height - y, x]);
    return {
      ...photo,
      ...(await decodePhoto(uri)),
      corners: rotateOutline(photo.corners),
      groupOutlines: photo.groupOutlines.map(rotateOutline),
      rotation: (photo.rotation + 90) % 360,
    };
  }

  async function readAndRegisterCard(photo) {
    const reading = await readCard(services, photo);
    registerTemporaryFile(reading.cardImage.uri);
    return reading;
  }

  /** Resolves to a CardReading. The latest one is cached, unless it failed. */
  function readCachedCard(photo) {
    const key = JSON.stringify([photo.imageUri, photo.corners]);
    if (cachedReading?.key === key) return cachedReading.promise;
    const promise = runExclusively(readAndRegisterCard, photo);
    const invalidateCache = () => {
      if (cachedReading?.promise === promise) cachedReading = null;
    };
    promise.then(({ recognitionError }) => recognitionError && invalidateCache(), invalidateCache);
    cachedReading = { key, promise };
    return promise;
  }

  /** Waits for unfinished steps. A file that cannot be removed now is removed at the next start. */
  async function dispose() {
    cachedReading = null;
    await Promise.all(startedSteps.splice(0));
    for (const image of images.splice(0)) image.dispose();
    await Promise.allSettled(temporaryUris.splice(0).map((uri) => files.remove(uri)));
  }

  return {
    registerTemporaryFile,
    openPhoto: (sourceUri) => registerStep(openPhoto(sourceUri)),
    openCapture: (capture) => registerStep(openCapture(capture)),
    cutOutCards: (photo) => registerStep(cutOutCards(services, photo, registerTemporaryFile)),
    openCutout: (cutout) => registerStep(openCutout(cutout)),
    hasTextAroundCard: (photo) => registerStep(hasTextAroundCard(services.textRecognizer, photo)),
    writeThumbnail: (photo) => registerStep(writeThumbnail(photo)),
    rotatePhoto: (photo) => registerStep(rotatePhoto(photo)),
    readCard: (photo) => registerStep(readCachedCard(photo)),
    dispose,
  };
}
