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
