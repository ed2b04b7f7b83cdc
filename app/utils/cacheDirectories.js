// The store removes both cache directories at every start.

/** Files for the share sheet or the printer, which the receiver may read after the call returns. */
export const SHARED_DIRECTORY = 'shared';
export const TEMPORARY_DIRECTORY = 'temporary';

/** Each URI has its own directory, so a later file with the same `fileName` replaces nothing. */
export function createSharedFileUri({ device, files }, fileName) {
  return files.getCacheUri(`${SHARED_DIRECTORY}/${device.createUuid()}/${fileName}`);
}
