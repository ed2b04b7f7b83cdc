import { Buffer } from 'node:buffer';

import { createFiles } from '../../dev/createFiles';
import { findSubtreeUris, listChildNames } from '../../dev/uriTree';
import { createWriteFaults } from './writeFaults';

/**
 * An in-memory file system. `contents` maps absolute URIs to bytes. A write is not atomic: a
 * failed one leaves the first half of its bytes, unless the write before it failed too.
 */
export const createFakeFiles = ({
  documentDirectory = 'file:///documents',
  cacheDirectory = 'file:///cache',
  contents = new Map(),
  faults = createWriteFaults(),
} = {}) => {
  const readBytes = async (uri) => {
    if (!contents.has(uri)) throw new Error(`No such file: ${uri}`);
    return contents.get(uri).slice();
  };

  const writeAfterPrefix = async (uri, prefix, bytes) => {
    const storeBytes = (suffix) =>
      contents.set(uri, new Uint8Array(Buffer.concat([prefix, suffix])));
    faults.registerWrite(uri, () => storeBytes(bytes.subarray(0, Math.floor(bytes.length / 2))));
    storeBytes(bytes);
  };

  return createFiles({
    documentDirectory,
    cacheDirectory,
    contents,
    faults,
    /** Every file URI inside `directoryUri`, at any depth. */
    getFileUris: (directoryUri) => findSubtreeUris(contents.keys(), directoryUri),
    readBytes,
    writeBytes: (uri, bytes) => writeAfterPrefix(uri, new Uint8Array(), bytes),
    appendBytes: (uri, bytes) =>
      writeAfterPrefix(uri, contents.get(uri) ?? new Uint8Array(), bytes),
    getSize: async (uri) => contents.get(uri)?.length ?? null,
    remove: async (uri) => {
      faults.registerWrite(uri);
      findSubtreeUris(contents.keys(), uri).forEach((fileUri) => contents.delete(fileUri));
    },
    list: async (directoryUri) => listChildNames(contents.keys(), directoryUri),
  });
};
