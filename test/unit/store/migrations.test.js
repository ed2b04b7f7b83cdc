import { Buffer } from 'node:buffer';

import pendingScanData from '../../fixtures/version1PendingScans/storedData.json';
import { createTestStore } from '../../support/testStore';

// Release 1.0 wrote this fixture. Never regenerate it.
describe('pending scans of release 1.0', () => {
  const storedCaptures = Object.entries(pendingScanData.items)
    .filter(([key]) => key.includes('/captures/'))
    .map(([, value]) => JSON.parse(value));
  let app;

  beforeEach(async () => {
    app = await createTestStore({
      items: new Map(Object.entries(pendingScanData.items)),
      documentDirectory: 'file:///documents',
      contents: new Map(
        Object.entries(pendingScanData.images).map(([path, base64]) => [
          `file:///documents/${path}`,
          new Uint8Array(Buffer.from(base64, 'base64')),
        ]),
      ),
    });
  });

  test('open with their status, event, crop and image paths', () => {
    expect(app.getState().captures).toMatchObject(storedCaptures.map(({ scan, ...rest }) => rest));
  });

  test('keep their fields, and the text and box of each line', () => {
    const { fields, lines } = storedCaptures[0].scan;
    expect(app.getState().captures[0].scan).toMatchObject({
      fields,
      lines: lines.map(({ text, box }) => ({ text, box })),
    });
  });

  test('keep the fields to check', () => {
    expect(app.getState().captures[1].scan.flaggedFields).toEqual(['emails.0']);
  });

  test('keep their images', () => {
    expect(app.listImages()).toHaveLength(Object.keys(pendingScanData.images).length);
  });

  test('open the same after a save and a restart', async () => {
    const { captures } = app.getState();
    await app.actions.updateCapture(captures[1].id, {});
    expect((await app.restart()).getState().captures).toEqual(captures);
  });
});
