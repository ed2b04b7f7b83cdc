import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { joinUri } from './fileUris';

const CHUNK_BYTE_COUNT = 256 * 1024;

const documentDirectoryUri = Paths.document.uri;
const cacheDirectoryUri = Paths.cache.uri;

const prepareDestination = (uri) => {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

const writeFile = async (uri, content, options = {}) =>
  prepareDestination(uri).write(content, options);

/** On a full disk, iOS ends the process in an appending `File.write`, while a handle throws. */
async function appendText(uri, text) {
  const file = prepareDestination(uri);
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

async function* readChunks(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    while (handle.offset < handle.size) yield handle.readBytes(CHUNK_BYTE_COUNT);
  } finally {
    handle.close();
  }
}

export const files = {
  getDocumentUri: (relativePath) => joinUri(documentDirectoryUri, relativePath),
  getCacheUri: (relativePath) => joinUri(cacheDirectoryUri, relativePath),
  getImageSource: (uri) => ({ uri }),
  readBytes: async (uri) => new File(uri).bytes(),
  readText: async (uri) => new File(uri).text(),
  readBase64: async (uri) => new File(uri).base64(),
  readChunks,
  writeBytes: (uri, bytes) => writeFile(uri, bytes),
  writeText: (uri, text) => writeFile(uri, text),
  writeBase64: (uri, base64) => writeFile(uri, base64, { encoding: 'base64' }),
  appendText,
  getSize: async (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  copy: async (fromUri, toUri) =>
    new File(fromUri).copy(prepareDestination(toUri), { overwrite: true }),
  move: async (fromUri, toUri) =>
    new File(fromUri).move(prepareDestination(toUri), { overwrite: true }),
  remove: async (uri) => {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  list: async (directoryUri) => {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
