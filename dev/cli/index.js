// Each command loads on demand, so that `vcard` does not start the inference runtime.
const COMMANDS = {
  scan: () => require('./scan'),
  vcard: () => require('./vcard'),
  resume: () => require('./resume'),
  match: () => require('./match'),
  restore: () => require('./restore'),
  import: () => require('./import'),
  export: () => require('./export'),
};

const USAGE = `Usage: npm run --silent cli -- COMMAND
  scan [--all] IMAGE...
  vcard BACKUP_JSON
  resume BACKUP_JSON OUTPUT_DIRECTORY
  match BACKUP_JSON POSTING_TEXT_FILE
  restore BACKUP_JSON...
  import FILE...
  export FORMAT BACKUP_JSON`;

async function runCli([commandName, ...commandArguments]) {
  if (!Object.hasOwn(COMMANDS, commandName) || commandArguments.length === 0) {
    throw new Error(USAGE);
  }
  await COMMANDS[commandName]().runCommand(commandArguments);
}

runCli(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
