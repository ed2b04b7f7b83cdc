import { saveDocuments } from '@react-native-documents/picker';

import { getFileName } from '../utils/fileNames';
import { awaitDocument } from './documentDialogs';

/**
 * @typedef {object} ExportResult
 * @property {'saved' | 'cancelled' | 'unknown'} status Only 'saved' proves that a copy exists.
 * @property {string} fileName The name of the copy, which the user may have changed.
 */

export const fileSaver = {
  /**
   * Opens the system's save dialog with the name of `uri` and streams the file to the chosen
   * document, off the main thread. The app keeps no access to it. Rejects when the write fails.
   * @returns {Promise<ExportResult>}
   */
  saveFile: async (uri, { mimeType }) => {
    const fileName = getFileName(uri);
    const savedFile = await awaitDocument(
      saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
    );
    if (!savedFile) return { status: 'cancelled', fileName };
    // Android sets `error` both for a skipped write and for unreadable metadata after a full one.
    return { status: savedFile.error ? 'unknown' : 'saved', fileName: savedFile.name ?? fileName };
  },
};
