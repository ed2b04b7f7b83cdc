import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAppStore } from '../../app/store';
import { createMemoryStorage } from '../memoryStorage';
import { createSkiaImageManipulator } from '../skiaImageManipulator';
import { createNodeFiles } from './nodeFiles';

// Only an oversized image in a backup needs Skia.
const loadSkia = () => require('./skia').loadSkia();

/** Returns a loaded, empty store whose files are in a temporary directory until `dispose()`. */
export async function createNodeStore() {
  const rootDirectory = await fs.mkdtemp(path.join(tmpdir(), 'deckle-store-'));
  const files = createNodeFiles(rootDirectory);
  const services = {
    storage: createMemoryStorage(),
    files,
    imageManipulator: createSkiaImageManipulator({ loadSkia, files, createUuid: randomUUID }),
    device: { createUuid: randomUUID },
  };
  const store = createAppStore(services);
  await store.getState().load();
  return { store, services, dispose: () => fs.rm(rootDirectory, { recursive: true, force: true }) };
}
