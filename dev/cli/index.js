import path from 'node:path';

import { loadBundle } from './loadBundle';

// Each is a module that loads on demand, so that `vcard` does not start the inference runtime.
const COMMAND_NAMES = ['scan', 'vcard', 'resume', 'match', 'restore', 'import', 'export'];

const USAGE = `Usage: npm run --silent cli -- COMMAND
  scan [--all] IMAGE...
  vcard BACKUP_JSON
  resume BACKUP_JSON OUTPUT_DIRECTORY
  match BACKUP_JSON POSTING_TEXT_FILE
  restore BACKUP_JSON...
  import FILE...
  export FORMAT BACKUP_JSON`;

async function runCli([commandName, ...commandArguments]) {
  if (!COMMAND_NAMES.includes(commandName) || commandArguments.length === 0) {
    throw new Error(USAGE);
  }
  const { runCommand } = await loadBundle(path.join(__dirname, `${commandName}.js`));
  await runCommand(commandArguments);
}

runCli(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
