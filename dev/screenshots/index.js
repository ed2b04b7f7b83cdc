import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { PHONES, startPreviewSession } from '../previewSession';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;
const STEP_TIMEOUT_MS = 40_000;
const PARALLEL_SCENE_COUNT = 3;
// Scenes abort requests to show their failure states.
const ABORTED_REQUEST_CODE = 'net::ERR_FAILED';

const SIZES = {
  regular: { phone: PHONES.regular, fontScale: 1 },
  small: { phone: PHONES.small, fontScale: 1 },
  'large-text': { phone: PHONES.regular, fontScale: 2 },
};

const OPTIONS = {
  scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  size: { type: 'string', multiple: true, default: Object.keys(SIZES) },
};

/** A scene is { name, runSteps(page, saveScreenshot), ...openApp options }. */
async function runScene(session, { name: sceneName, runSteps, ...options }, { scheme, size }) {
  const { phone, fontScale } = SIZES[size];
  const pathPrefix = path.join(OUTPUT_DIRECTORY, `${scheme}-${size}`, sceneName);
  function reportProblem(text) {
    console.error(`${path.relative(OUTPUT_DIRECTORY, pathPrefix)}: ${text.slice(0, 600)}`);
    process.exitCode = 1;
  }
  const page = await session.openApp({
    phone,
    ...options,
    colorScheme: scheme,
    query: `${options.query ?? ''}&fontScale=${fontScale}`,
    preparePage: (newPage) => {
      newPage.on('pageerror', (error) => reportProblem(error.message));
      newPage.on('console', (entry) => {
        if (entry.type() !== 'error' || entry.text().includes(ABORTED_REQUEST_CODE)) return;
        reportProblem(`${entry.text()} (${entry.location().url})`);
      });
      return options.preparePage?.(newPage);
    },
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const saveScreenshot = async (name) => {
    const filePath = `${pathPrefix}-${name}.png`;
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: filePath });
    console.log(path.relative(process.cwd(), filePath));
  };
  try {
    await runSteps(page, saveScreenshot);
  } catch (error) {
    reportProblem(error.message);
    await saveScreenshot('failure').catch((captureError) => reportProblem(captureError.message));
  }
  await page.context().close();
}

async function captureScreenshots() {
  const { values, positionals: prefixes } = parseArgs({ options: OPTIONS, allowPositionals: true });
  for (const [name, { default: validValues }] of Object.entries(OPTIONS)) {
    if (values[name].some((value) => !validValues.includes(value))) {
      throw new Error(`--${name} must be one of: ${validValues.join(', ')}`);
    }
  }
  const scenes = readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).SCENES)
    .filter(
      ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
    );
  const variants = values.scheme.flatMap((scheme) => values.size.map((size) => ({ scheme, size })));
  const session = await startPreviewSession();
  const limit = pLimit(PARALLEL_SCENE_COUNT);
  try {
    await Promise.all(
      variants.flatMap((variant) =>
        scenes.map((scene) => limit(runScene, session, scene, variant)),
      ),
    );
  } finally {
    await session.close();
  }
}

captureScreenshots();
