const IMAGE_DIRECTORY = 'images';

/** The image directory. Paths are relative to the document directory and never reused. */
export function createImageStorage({ files, device }) {
  /** A file that cannot be removed is unreferenced, so the next start removes it. */
  async function removeImages(paths) {
    for (const path of paths) await Promise.allSettled([files.remove(files.getDocumentUri(path))]);
  }

  async function removeImagesExcept(retainedPaths) {
    const names = await files.list(files.getDocumentUri(IMAGE_DIRECTORY));
    const paths = names.map((name) => `${IMAGE_DIRECTORY}/${name}`);
    await removeImages(paths.filter((path) => !retainedPaths.has(path)));
  }

  return {
    createImagePath: (extension = 'jpg') =>
      `${IMAGE_DIRECTORY}/${device.createUuid()}.${extension}`,
    removeImages,
    removeImagesExcept,
  };
}
