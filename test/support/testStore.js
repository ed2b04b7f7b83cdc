import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { COLLECTION_NAMES, COLLECTIONS, listRecords } from '../../app/records/collections';
import { createAppStore } from '../../app/store';
import { createFakeFiles } from '../fakes/files';
import { createFakeStorage } from '../fakes/storage';
import { createWriteFaults } from '../fakes/writeFaults';

export const createJpegBytes = (content) =>
  new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(content), 0xff, 0xd9]);

export const createJpegDataUri = (content) =>
  `data:image/jpeg;base64,${Buffer.from(createJpegBytes(content)).toString('base64')}`;

export const buildBackup = (overrides) => ({
  format: 'app-backup',
  version: 1,
  exportedAt: '2026-10-09T08:00:00.000Z',
  profile: null,
  contacts: [],
  tags: [],
  resumes: [],
  resumeEntries: [],
  ...overrides,
});

async function startStore(services) {
  const { files, storage } = services;
  const store = createAppStore(services);
  const actions = store.getState();
  await actions.load();

  async function writeInputFile(content) {
    const uri = files.getCacheUri(`input/${randomUUID()}`);
    const isRaw = typeof content === 'string' || content instanceof Uint8Array;
    files.contents.set(uri, new Uint8Array(Buffer.from(isRaw ? content : JSON.stringify(content))));
    return uri;
  }
  const stageFile = async (content) => actions.stageBackup(await writeInputFile(content));
  const readImage = (path) => files.contents.get(files.getDocumentUri(path));

  function embedImages(collection, record) {
    const images = COLLECTIONS[collection].imageFields
      .filter((field) => record[field])
      .map((field) => [field, readImage(record[field]) ?? 'missing']);
    return { ...record, ...Object.fromEntries(images) };
  }

  return {
    ...services,
    actions,
    faults: storage.faults,
    getState: store.getState,
    subscribe: store.subscribe,
    restart: () => startStore(services),
    writeImage: (content) => writeInputFile(createJpegBytes(content)),
    readImage,
    listImages: () => files.getFileUris(files.getDocumentUri('images')),
    findKey: (text) => [...storage.items.keys()].find((key) => key.includes(text)),
    /** Every record by collection, with image bytes in place of paths. */
    getSnapshot: () =>
      Object.fromEntries(
        COLLECTION_NAMES.map((name) => [
          name,
          listRecords(store.getState(), name).map((record) => embedImages(name, record)),
        ]),
      ),
    readBackupText: async () => files.readText((await actions.createBackup()).uri),
    // `content` is the file's text, its bytes, or a value to write as JSON.
    stageFile,
    replaceWithFile: (content) => stageFile(content).then(actions.replaceWithStagedBackup),
    mergeFile: (content) => stageFile(content).then(actions.mergeStagedBackup),
  };
}

/** Returns a loaded store over fakes that share one write counter, with helpers for tests. */
export function createTestStore({
  items,
  contents,
  documentDirectory,
  createUuid,
  imageManipulator,
} = {}) {
  const faults = createWriteFaults();
  return startStore({
    storage: createFakeStorage({ items, faults }),
    files: createFakeFiles({ contents, documentDirectory, faults }),
    device: { createUuid: createUuid ?? randomUUID },
    imageManipulator,
  });
}
