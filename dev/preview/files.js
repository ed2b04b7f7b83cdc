import { createStore, delMany, entries, set } from 'idb-keyval';

import { createFiles } from '../createFiles';
import { findSubtreeUris, listChildNames } from '../uriTree';

const DOCUMENT_DIRECTORY = 'file:///documents';

/** The files service on blobs. Documents persist in IndexedDB; the cache lasts until a reload. */
export const createPreviewFiles = async () => {
  const database = createStore('deckle-files', 'blobs');
  const blobs = new Map(await entries(database));
  const objectUrls = new WeakMap();

  const readBytes = async (uri) => {
    if (!blobs.has(uri)) throw new Error(`No such file: ${uri}`);
    return new Uint8Array(await blobs.get(uri).arrayBuffer());
  };

  const writeParts = async (uri, parts) => {
    const blob = new Blob(parts);
    if (uri.startsWith(DOCUMENT_DIRECTORY)) await set(uri, blob, database);
    blobs.set(uri, blob);
  };

  const getObjectUrl = (uri) => {
    const blob = blobs.get(uri) ?? new Blob();
    if (!objectUrls.has(blob)) objectUrls.set(blob, URL.createObjectURL(blob));
    return objectUrls.get(blob);
  };

  const removeSubtree = async (uri) => {
    const fileUris = findSubtreeUris(blobs.keys(), uri);
    await delMany(fileUris, database);
    for (const fileUri of fileUris) {
      URL.revokeObjectURL(objectUrls.get(blobs.get(fileUri)));
      blobs.delete(fileUri);
    }
  };

  return createFiles({
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: 'file:///cache',
    getImageSource: (uri) => ({ uri: getObjectUrl(uri) }),
    readBytes,
    writeBytes: (uri, bytes) => writeParts(uri, [bytes]),
    appendBytes: (uri, bytes) => writeParts(uri, [blobs.get(uri) ?? '', bytes]),
    getSize: async (uri) => blobs.get(uri)?.size ?? null,
    remove: removeSubtree,
    list: async (directoryUri) => listChildNames(blobs.keys(), directoryUri),
  });
};
