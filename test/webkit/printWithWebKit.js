import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PRINT_TIMEOUT_MS = 60_000;
// The "Print to File" printer has that name only in the C locale.
const ENVIRONMENT = {
  GTK_PRINT_BACKENDS: 'file',
  LC_ALL: 'C.UTF-8',
  NO_AT_BRIDGE: '1',
  WEBKIT_DISABLE_COMPOSITING_MODE: '1',
};

/** Returns the PDF bytes of a document from `buildResumeDocument`. Needs gjs and an X display. */
export function printWithWebKit(resumeDocument) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-webkit-'));
  const documentPath = path.join(directory, 'document.json');
  const pdfPath = path.join(directory, 'document.pdf');
  try {
    fs.writeFileSync(documentPath, JSON.stringify(resumeDocument));
    execFileSync('gjs', [path.join(__dirname, 'printPage.gjs.js'), documentPath, pdfPath], {
      env: { ...process.env, ...ENVIRONMENT },
      stdio: 'pipe',
      timeout: PRINT_TIMEOUT_MS,
    });
    return fs.readFileSync(pdfPath);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
