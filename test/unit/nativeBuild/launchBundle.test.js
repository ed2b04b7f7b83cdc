import { launchBundle } from '../../../scripts/phoneChecks/launchBundle';

const RENDER_SOURCE = `
  const node = nativeFabricUIManager.createNode(2, 'RCTRawText', 1, { text: 'Ready' });
  nativeFabricUIManager.completeRoot(1, [node]);
  expo.modules.ExpoSplashScreen.hide();`;

const launchSource = (source) =>
  launchBundle({
    code: `RN$AppRegistry = { runApplication() { ${source}; ${RENDER_SOURCE} } }`,
    platform: 'ios',
    expectedText: 'Ready',
  });

test('resolves when the bundle renders the expected text', async () => {
  await expect(launchSource('')).resolves.toBeUndefined();
});

test.each(['document.title', 'Buffer.from("")', '[].toSorted()', 'new Intl.Segmenter()'])(
  'rejects a bundle that evaluates %s, which a phone lacks',
  async (source) => {
    await expect(launchSource(source)).rejects.toMatchObject({
      message: expect.stringMatching(/is not (defined|a function|a constructor)/),
    });
  },
);

test('rejects when a timer throws', async () => {
  await expect(launchSource('setTimeout(() => { throw new Error("late") })')).rejects.toMatchObject(
    {
      message: 'late',
    },
  );
});
