import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Starts the headless browser named by CHROMIUM_PATH, or the first one found on PATH. */
export function launchChromium(extraArguments = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable');
  }
  return chromium.launch({
    executablePath,
    args: ['--font-render-hinting=none', ...extraArguments],
  });
}
