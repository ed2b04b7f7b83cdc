import { forEachInSlices } from '../utils/timeSlices';

/** The user's two choices for `recoveredImagePaths`, the images whose records were lost. */
export function createRecoveredImageActions(database, { getState, setState }) {
  async function scanRecoveredImages() {
    await database.runTransaction((transaction) => {
      const { createId, createTimestamp, putRecord, yieldIfDue } = transaction;
      const queueCapture = (photoUri) =>
        putRecord('captures', { id: createId(), createdAt: createTimestamp(), photoUri });
      return forEachInSlices(getState().recoveredImagePaths, queueCapture, yieldIfDue);
    });
    setState({ recoveredImagePaths: [] });
  }

  async function discardRecoveredImages() {
    await database.imageStorage.removeImages(getState().recoveredImagePaths);
    setState({ recoveredImagePaths: [] });
  }

  return { scanRecoveredImages, discardRecoveredImages };
}
