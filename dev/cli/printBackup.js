import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

export async function printBackup(store) {
  const { uri } = await store.getState().createBackup();
  await pipeline(createReadStream(uri), process.stdout, { end: false });
}
