import { createScanDraft } from '../../../app/scanning/scanDraft';

const PHOTO = { imageUri: 'photo.jpg', corners: [] };
const SCAN = { cardImage: { uri: 'card.jpg' } };

test.each([
  ['a rejection', () => Promise.reject(new Error('No space left on device'))],
  ['a recognition error', async () => ({ ...SCAN, recognitionError: new Error('No model') })],
])('reads the same crop again after %s', async (_, failReading) => {
  const readCard = jest.fn().mockImplementationOnce(failReading).mockResolvedValue(SCAN);
  const draft = createScanDraft({ cardScanner: { readCard } });
  await Promise.allSettled([draft.readCard(PHOTO)]);

  expect(await draft.readCard(PHOTO)).toBe(SCAN);
});
