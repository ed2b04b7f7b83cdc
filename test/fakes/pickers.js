import { Buffer } from 'node:buffer';

import { encodeFakeImage } from './images';

/** Each `queueImages` call answers one opening of the picker. With no answer, the user cancels. */
export const createFakeImagePicker = ({ files, createTemporaryUri }) => {
  const queuedSelections = [];

  const storeImage = (bytes) => {
    const uri = createTemporaryUri('jpg');
    files.contents.set(uri, bytes);
    return uri;
  };

  return {
    queueImages: (images = [encodeFakeImage()]) => queuedSelections.push(images),
    pickImages: async ({ allowsMultiple = false } = {}) =>
      (queuedSelections.shift() ?? []).slice(0, allowsMultiple ? Infinity : 1).map(storeImage),
  };
};

/** Each `queueFile` call answers one opening of the picker. With no answer, the user cancels. */
export const createFakeDocumentPicker = ({ files, createTemporaryUri }) => {
  const queuedFiles = [];

  return {
    queueFile: (content, name = 'backup.json') => queuedFiles.push({ content, name }),
    pickFile: async () => {
      const file = queuedFiles.shift();
      if (!file) return null;
      const uri = createTemporaryUri('json');
      const bytes = new Uint8Array(Buffer.from(file.content));
      files.contents.set(uri, bytes);
      return { uri, name: file.name, size: bytes.length };
    },
  };
};
