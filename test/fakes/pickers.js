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
    queueFile: (content, name = null) => queuedFiles.push({ content, name }),
    pickFile: async ({ checkSize } = {}) => {
      if (queuedFiles.length === 0) return null;
      const { content, name } = queuedFiles.shift();
      const bytes = new Uint8Array(Buffer.from(content));
      checkSize?.(bytes.length);
      const uri = createTemporaryUri('json');
      files.contents.set(uri, bytes);
      return { uri, name };
    },
  };
};

/** `openFile(content)` acts as another app that opens a file with Deckle. */
export const createFakeOpenedFiles = (dependencies) => {
  const documentPicker = createFakeDocumentPicker(dependencies);
  const listeners = new Set();

  return {
    openFile(content) {
      documentPicker.queueFile(content);
      return Promise.all([...listeners].map((listener) => listener('content://opened')));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    takeFile: async (uri, options) => (await documentPicker.pickFile(options)).uri,
  };
};
