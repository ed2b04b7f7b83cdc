import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { launchChromium } from './launchChromium';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const ACTION_TIMEOUT_MS = 60_000;

async function servePreviewBuild() {
  const server = createServer(sirv(path.join(__dirname, 'dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

/** Opens Chromium on the running preview at PREVIEW_URL, or on the build in dev/dist. */
export async function startPreviewSession({ browserArguments } = {}) {
  const { PREVIEW_URL } = process.env;
  const server = PREVIEW_URL ? { url: PREVIEW_URL } : await servePreviewBuild();
  const browser = await launchChromium(browserArguments);

  /** Returns a page on a new, empty install. `query` holds the options that dev/index.js reads. */
  async function openApp({
    query = '',
    phone = PHONES.regular,
    preparePage,
    ...contextOptions
  } = {}) {
    const context = await browser.newContext({
      viewport: phone.viewport,
      deviceScaleFactor: 2,
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Without Metro's socket, an edit elsewhere cannot reload the page during a run.
    if (PREVIEW_URL) await context.routeWebSocket(/./, () => {});
    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await preparePage?.(page);
    await page.goto(`${server.url}/?${query}`);
    await page.getByRole('heading').first().waitFor();
    return page;
  }

  async function closeSession() {
    await browser.close();
    server.close?.();
  }

  return { url: server.url, openApp, close: closeSession };
}
