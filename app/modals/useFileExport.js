import { useOverlays } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import { DataError } from '../records/DataError';
import { createSharedFileUri } from '../utils/cacheDirectories';
import { getFileName } from '../utils/fileNames';
import OptionDialog from './OptionDialog';

const SAVE_FAILED_MESSAGE =
  'The file couldn’t be saved there. Check your free storage, or choose another place.';
const WRITE_FAILED_MESSAGE = 'The file couldn’t be created. Check your free storage and try again.';
const UNCONFIRMED_SAVE_MESSAGE = 'Deckle couldn’t confirm the save. Check that the file opens.';

const DESTINATIONS = [
  {
    value: 'save',
    label: 'Save to file',
    description: 'Choose where to keep it.',
    icon: 'content-save-outline',
  },
  {
    value: 'share',
    label: 'Share',
    description: 'Send it with another app.',
    icon: 'export-variant',
  },
];

/**
 * Returns the functions that hand a file to the user. Each resolves to the `ExportResult` of
 * `services/fileSaver.js`. A file's name is the last segment of its `uri`.
 */
export function useFileExport() {
  const services = useServices();
  const { files, fileSaver, sharing } = services;
  const { showDialog, showError, showSuccess } = useOverlays();

  const saveFile = (uri, { mimeType }) =>
    fileSaver.saveFile(uri, { mimeType }).catch((cause) => {
      throw new DataError('saveFailed', SAVE_FAILED_MESSAGE, cause);
    });

  /** Like `saveFile`, for a file that is no longer needed. Tells the user the result. */
  async function saveTemporaryFile(uri, options) {
    try {
      const result = await saveFile(uri, options);
      if (result.status === 'saved') showSuccess(`Saved ${result.fileName}`);
      if (result.status === 'unknown') showError(new Error(UNCONFIRMED_SAVE_MESSAGE));
      return result;
    } finally {
      // A file that cannot be removed now is removed at the next start.
      await Promise.allSettled([files.remove(uri)]);
    }
  }

  /** The share sheet reports neither a save nor a cancel. */
  async function shareFile(uri, { mimeType }) {
    const fileName = getFileName(uri);
    await sharing.shareFile(uri, { mimeType, title: fileName });
    return { status: 'unknown', fileName };
  }

  async function sendToChosenDestination(uri, { mimeType, title }, save) {
    const fileName = getFileName(uri);
    const destination = await showDialog(OptionDialog, {
      title: title ?? fileName,
      options: DESTINATIONS,
    });
    if (!destination) return { status: 'cancelled', fileName };
    return destination === 'save' ? save(uri, { mimeType }) : shareFile(uri, { mimeType });
  }

  async function writeSharedFile({ fileName, text, bytes }) {
    const uri = createSharedFileUri(services, fileName);
    await (bytes ? files.writeBytes(uri, bytes) : files.writeText(uri, text)).catch((cause) => {
      throw new DataError('saveFailed', WRITE_FAILED_MESSAGE, cause);
    });
    return uri;
  }

  return {
    saveFile,
    saveTemporaryFile,
    shareFile,
    /** Offers "Save to file" and "Share" for `uri`. The caller reports the result. */
    exportFile: (uri, options) => sendToChosenDestination(uri, options, saveFile),
    /** Offers both for { fileName, text or bytes, mimeType, title? }, and reports a save. */
    exportContent: async (file) =>
      sendToChosenDestination(await writeSharedFile(file), file, saveTemporaryFile),
    shareText: async (file) => shareFile(await writeSharedFile(file), file),
  };
}
