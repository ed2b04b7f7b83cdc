import { startPreviewSession } from '../../dev/previewSession';

/**
 * Starts a preview session for the test file. From its first test on, the result has the session's
 * `url` and `openApp`. A page closes at the end of the test that opened it.
 */
export function setUpPreviewSession() {
  const pages = [];
  let session;
  beforeAll(async () => {
    session = await startPreviewSession();
  });
  afterEach(() => Promise.all(pages.splice(0).map((page) => page.context().close())));
  afterAll(() => session.close());

  return {
    get url() {
      return session.url;
    },
    async openApp(options) {
      const page = await session.openApp(options);
      pages.push(page);
      return page;
    },
  };
}
