import { toCaptureChanges } from '../../../scanning/batch/captureQueue';

/** Returns the options of `addCapture` that store `photo` with its `reading`. */
export const toCaptureUpdate = (reading, photo) => ({
  changes: { ...toCaptureChanges(reading), corners: photo.corners, photoDefect: photo.defect },
  imageUri: photo.imageUri,
  cardImageUri: reading.cardImage.uri,
});
