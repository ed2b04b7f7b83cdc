import { createYielder } from '../utils/timeSlices';

const IMAGE_DIRECTORY = 'images';
const IMAGE_PATH_PATTERN = new RegExp(`${IMAGE_DIRECTORY}/[^"\\\\]+`, 'g');

/** Returns the image paths in the JSON text of a record, which need not be valid. */
export const findImagePaths = (text) => text.match(IMAGE_PATH_PATTERN) ?? [];

/** The image directory. Paths are relative to the document directory and never reused. */
export function createImageStorage({ files, device }) {
  /** A file that cannot be removed is unreferenced, so the next start removes it. */
  async function removeImages(paths) {
    const yieldIfDue = createYielder();
    for (const path of paths) {
      await Promise.allSettled([files.remove(files.getDocumentUri(path))]);
      await yieldIfDue();
    }
  }

  async function listImagePaths() {
    const names = await files.list(files.getDocumentUri(IMAGE_DIRECTORY));
    return names.map((name) => `${IMAGE_DIRECTORY}/${name}`);
  }

  return {
    createImagePath: (extension = 'jpg') =>
      `${IMAGE_DIRECTORY}/${device.createUuid()}.${extension}`,
    listImagePaths,
    removeImages,
  };
}
