import { Buffer } from 'node:buffer';
import { setTimeout } from 'node:timers/promises';

import { writeBackup } from '../../../app/backup/writeBackup';
import { createEmptyRecords } from '../../../app/records/collections';
import { createYielder } from '../../../app/utils/timeSlices';
import { buildContact } from '../../fixtures/factories';
import storedData from '../../fixtures/version1/storedData.json';
import version1Backup from '../../fixtures/version1/backup.json';
import { buildBackup, createJpegDataUri, createTestStore } from '../../support/testStore';

describe('creating a backup', () => {
  let app;
  let contact;
  beforeEach(async () => {
    app = await createTestStore();
    const imageUri = await app.writeImage('card');
    contact = await app.actions.createContact({ fullName: 'Dana' }, { imageUri });
  });

  test('writes the version 1 object with images embedded', async () => {
    const { uri, exportedAt } = await app.actions.createBackup();
    expect(JSON.parse(await app.files.readText(uri))).toEqual({
      format: 'app-backup',
      version: 1,
      additionalProfiles: [],
      applications: [],
      emailTemplate: null,
      exportedAt,
      profile: null,
      contacts: [{ ...contact, cardImageUri: createJpegDataUri('card') }],
      tags: [],
      resumes: [],
      resumeEntries: [],
    });
  });

  test('counts a missing image and keeps its contact', async () => {
    await app.files.remove(app.listImages()[0]);
    const { uri, missingImageCount } = await app.actions.createBackup();
    expect(missingImageCount).toBe(1);
    expect(JSON.parse(await app.files.readText(uri)).contacts).toEqual([
      { ...contact, cardImageUri: null },
    ]);
  });

  test('stays restorable when a stored image is damaged', async () => {
    await app.files.writeText(app.listImages()[0], 'damaged');
    expect((await app.stageFile(await app.readBackupText())).counts.contacts).toBe(1);
  });

  test('reports an unreadable resume together with its entries', async () => {
    const { id } = await app.actions.createResume({}, [{ section: 'skill' }]);
    app.storage.items.set(app.findKey(id), '{');
    expect((await (await app.restart()).actions.createBackup()).omittedRecordCount).toBe(2);
  });

  test('never holds more than a few images in one string', async () => {
    for (let index = 0; index < 20; index += 1) {
      await app.actions.createContact({}, { imageUri: await app.writeImage('x'.repeat(110_000)) });
    }
    const appendText = jest.spyOn(app.files, 'appendText');
    await app.actions.createBackup();
    expect(Math.max(...appendText.mock.calls.map(([, text]) => text.length))).toBeLessThan(500_000);
  });

  test('leaves no file after a failed write', async () => {
    app.faults.failWrite(2);
    await expect(app.actions.createBackup()).rejects.toThrow('couldn’t be written');
    expect(app.files.getFileUris(app.files.getCacheUri('shared'))).toEqual([]);
  });

  test('keeps reporting progress when the clock is set back', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0).mockReturnValueOnce(3_600_000);
    const { readBase64 } = app.files;
    app.files.readBase64 = (uri) => setTimeout(50).then(() => readBase64(uri));
    const onProgress = jest.fn();
    await app.actions.createBackup({ onProgress }).finally(() => now.mockRestore());
    expect(onProgress).toHaveBeenCalledWith(1);
  });

  test.each([
    ['4 GB in all', 400, 10_000_000, 'up to 4 GB'],
    ['20 MB of images for one contact', 1, 25_000_000, 'Replace the images of “Dana Reyes”'],
  ])('refuses more than %s before it writes', async (_, length, imageByteCount, message) => {
    const cardImageUri = createJpegDataUri('card');
    const contacts = Array.from({ length }, () => buildContact({ cardImageUri }));
    await app.replaceWithFile(buildBackup({ contacts }));
    jest.spyOn(app.files, 'getSize').mockResolvedValue(imageByteCount);
    const writeText = jest.spyOn(app.files, 'writeText');
    await expect(app.actions.createBackup()).rejects.toThrow(message);
    expect(writeText).not.toHaveBeenCalled();
  });

  test('refuses more than 100 MB of text', async () => {
    const contacts = new Array(112).fill(buildContact({ notes: 'x'.repeat(900_000) }));
    const records = { ...createEmptyRecords(), contacts };
    const backup = writeBackup({ files: app.files, records, yieldIfDue: createYielder() });
    await expect(backup).rejects.toThrow('100 MB of text');
  });

  test('can be cancelled', async () => {
    const backup = app.actions.createBackup({ signal: AbortSignal.abort() });
    await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
  });
});

// These fixtures were written by release 1.0. Never regenerate them: add new ones beside them.
describe('data of release 1.0', () => {
  const { exportedAt, ...expectedBackup } = version1Backup;

  test('opens from storage', async () => {
    const app = await createTestStore({
      items: new Map(Object.entries(storedData.items)),
      documentDirectory: 'file:///documents',
      contents: new Map(
        Object.entries(storedData.images).map(([path, base64]) => [
          `file:///documents/${path}`,
          new Uint8Array(Buffer.from(base64, 'base64')),
        ]),
      ),
    });
    expect(app.getState()).toMatchObject({
      captures: [{ event: { metAt: 'Product Summit' } }],
      settings: { lastBackupAt: exportedAt },
    });
    expect(JSON.parse(await app.readBackupText())).toMatchObject(expectedBackup);
  });

  test('restores from a backup', async () => {
    const app = await createTestStore();
    await app.replaceWithFile(version1Backup);
    expect(JSON.parse(await app.readBackupText())).toMatchObject({
      ...expectedBackup,
      contacts: expectedBackup.contacts.map((contact) => ({ ...contact, exportedToDevice: false })),
    });
  });
});
