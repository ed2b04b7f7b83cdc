import { createScanDraft } from '../../../app/scanning/scanDraft';
import { createNodeServices } from '../../../dev/node/createNodeServices';

export const SAMPLE_FIELDS = {
  fullName: 'Dana Reyes',
  jobTitle: 'Product Manager',
  company: 'Northwind Ltd',
  phones: ['+44 20 7946 0000'],
  emails: ['user@example.com'],
};

/** Sets up the Node services, with the real models, for the tests of the calling file. */
export function setUpScanning() {
  const drafts = [];
  const context = {
    disposeDrafts: () => Promise.all(drafts.splice(0).map((draft) => draft.dispose())),
    createDraft(overrides) {
      const draft = createScanDraft({ ...context.services, ...overrides });
      drafts.push(draft);
      return draft;
    },
    async writeFile(bytes) {
      const { files, device } = context.services;
      const uri = files.getCacheUri(device.createUuid());
      await files.writeBytes(uri, bytes);
      return uri;
    },
    async scanBytes(bytes, overrides) {
      const draft = context.createDraft(overrides);
      const photo = await draft.openPhoto(await context.writeFile(bytes));
      return { photo, ...(await draft.readCard(photo)) };
    },
    /** Resolves to the lines that the recognizer finds in a whole image. */
    async recognizeBytes(bytes) {
      const image = await context.services.imageProcessor.decodeImage(bytes);
      return (await context.services.textRecognizer.recognize(image).finally(image.dispose)).lines;
    },
  };
  beforeAll(async () => {
    // Jest runs test files in parallel.
    process.env.OCR_THREAD_COUNT = '1';
    context.services = await createNodeServices();
  });
  afterAll(async () => {
    await context.disposeDrafts();
    await context.services.dispose();
  });
  return context;
}

/** Returns `jpegBytes` with an EXIF segment that holds only `orientation`. */
export function addExifOrientation(jpegBytes, orientation) {
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const directory = [0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
  const payload = [...Buffer.from('Exif\0\0'), ...tiffHeader, ...directory];
  const segment = [0xff, 0xe1, 0, payload.length + 2, ...payload];
  return Uint8Array.from([0xff, 0xd8, ...segment, ...jpegBytes.subarray(2)]);
}

export const expectCorners = (actualCorners, expectedCorners, tolerancePx) =>
  expectedCorners.forEach(([x, y], index) => {
    const [actualX, actualY] = actualCorners[index];
    expect(Math.hypot(actualX - x, actualY - y)).toBeLessThan(tolerancePx);
  });
