import { getFileName } from '../../app/utils/fileNames';
import { createSimulatedPermission } from '../../dev/simulatedPermission';

export const createFakeAddressBook = () => {
  const permission = createSimulatedPermission();
  const addedContacts = [];

  return {
    ...permission,
    addedContacts,
    addContact: async (record) => {
      if ((await permission.getPermission()) !== 'granted') {
        throw new Error('Missing contacts permission');
      }
      addedContacts.push(record);
    },
  };
};

export const createFakeSharing = ({ files }) => {
  const sharedFiles = [];

  return {
    sharedFiles,
    shareFile: async (uri, options) => {
      sharedFiles.push({ uri, ...options, text: await files.readText(uri) });
    },
  };
};

/** Each `queueStatus` call answers one opening of the dialog. With no answer, the user saves. */
export const createFakeFileSaver = ({ files }) => {
  const queuedStatuses = [];
  const savedFiles = [];

  return {
    savedFiles,
    queueStatus: (status) => queuedStatuses.push(status),
    saveFile: async (uri, { mimeType }) => {
      const fileName = getFileName(uri);
      const status = queuedStatuses.shift() ?? 'saved';
      if (status === 'saved') {
        savedFiles.push({ uri, fileName, mimeType, text: await files.readText(uri) });
      }
      return { status, fileName };
    },
  };
};

export const createFakeLinking = () => {
  const openedUrls = [];

  return {
    openedUrls,
    openUrl: async (url) => {
      openedUrls.push(url);
    },
    openSettings: jest.fn(async () => {}),
    getMapsUrl: (address) => `geo:0,0?q=${encodeURIComponent(address)}`,
  };
};
