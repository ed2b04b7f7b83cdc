import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createFiles } from '../createFiles';

const withParentDirectory = (write) => async (filePath, bytes) => {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await write(filePath, bytes);
};

/** The files service on the real disk, below `rootDirectory`. Every path is a valid URI. */
export const createNodeFiles = (rootDirectory) =>
  createFiles({
    documentDirectory: path.join(rootDirectory, 'documents'),
    cacheDirectory: path.join(rootDirectory, 'cache'),
    readBytes: async (filePath) => new Uint8Array(await fs.readFile(filePath)),
    async *readChunks(filePath) {
      for await (const chunk of createReadStream(filePath)) yield new Uint8Array(chunk);
    },
    writeBytes: withParentDirectory(fs.writeFile),
    appendBytes: withParentDirectory(fs.appendFile),
    getSize: async (filePath) => (existsSync(filePath) ? (await fs.stat(filePath)).size : null),
    remove: (filePath) => fs.rm(filePath, { recursive: true, force: true }),
    list: async (directory) => (existsSync(directory) ? fs.readdir(directory) : []),
  });
