import { Buffer } from 'buffer';

const CHUNK_BYTE_COUNT = 256 * 1024;

const encodeText = (text) => new Uint8Array(Buffer.from(text, 'utf8'));

/**
 * Completes the files service from byte-level operations: readBytes, writeBytes, appendBytes,
 * getSize, remove and list. Any other member of `operations` overrides the derived one.
 */
export const createFiles = ({ documentDirectory, cacheDirectory, appendBytes, ...operations }) => {
  const { readBytes, writeBytes, remove } = operations;
  const readEncoded = async (uri, encoding) => Buffer.from(await readBytes(uri)).toString(encoding);
  const copyFile = async (fromUri, toUri) => writeBytes(toUri, await readBytes(fromUri));

  return {
    getDocumentUri: (relativePath) => `${documentDirectory}/${relativePath}`,
    getCacheUri: (relativePath) => `${cacheDirectory}/${relativePath}`,
    getImageSource: (uri) => ({ uri }),
    readText: (uri) => readEncoded(uri, 'utf8'),
    readBase64: (uri) => readEncoded(uri, 'base64'),
    async *readChunks(uri) {
      const bytes = await readBytes(uri);
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        yield bytes.slice(offset, offset + CHUNK_BYTE_COUNT);
      }
    },
    writeText: (uri, text) => writeBytes(uri, encodeText(text)),
    writeBase64: (uri, base64) => writeBytes(uri, new Uint8Array(Buffer.from(base64, 'base64'))),
    appendText: (uri, text) => appendBytes(uri, encodeText(text)),
    copy: copyFile,
    move: async (fromUri, toUri) => {
      await copyFile(fromUri, toUri);
      await remove(fromUri);
    },
    ...operations,
  };
};
