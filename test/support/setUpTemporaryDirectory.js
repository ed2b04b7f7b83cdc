import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test an empty directory. `writeFile(fileName, content)` returns the file's path. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'deckle-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  const getPath = (fileName) => path.join(directory, fileName);
  function writeFile(fileName, content) {
    writeFileSync(getPath(fileName), content);
    return getPath(fileName);
  }
  return { getPath, writeFile };
}
