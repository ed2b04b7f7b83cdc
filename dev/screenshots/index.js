import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PHONES, startPreviewSession } from '../previewSession';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;

/** A scene is { name, run(page, capture), ...openApp options }; `capture(name)` saves a picture. */
async function runScene(session, phoneName, { name: sceneName, run, ...options }) {
  const reportProblem = (text) => console.error(`${sceneName}: ${text.slice(0, 600)}`);
  const page = await session.openApp({
    ...options,
    phone: PHONES[phoneName],
    preparePage: (newPage) => {
      newPage.on('pageerror', (error) => reportProblem(error.message));
      newPage.on('console', (entry) => entry.type() === 'error' && reportProblem(entry.text()));
      return options.preparePage?.(newPage);
    },
  });
  const capture = async (name) => {
    const filePath = path.join(OUTPUT_DIRECTORY, phoneName, `${sceneName}-${name}.png`);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: filePath });
    console.log(path.relative(process.cwd(), filePath));
  };
  try {
    await run(page, capture);
  } catch (error) {
    reportProblem(error.message);
    await capture('failure');
    process.exitCode = 1;
  }
  await page.context().close();
}

async function captureScreenshots() {
  const { values, positionals: prefixes } = parseArgs({
    options: { phone: { type: 'string' } },
    allowPositionals: true,
  });
  const scenes = readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).SCENES)
    .filter(
      ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
    );
  const session = await startPreviewSession();
  try {
    for (const phoneName of values.phone ? [values.phone] : Object.keys(PHONES)) {
      for (const scene of scenes) await runScene(session, phoneName, scene);
    }
  } finally {
    await session.close();
  }
}

captureScreenshots();
