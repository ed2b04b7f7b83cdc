import { createRandomScene } from '../../../dev/cards/randomScene';
import { renderCardPhoto } from '../../../dev/cards/renderCardPhoto';

test('equal seeds render equal photos', async () => {
  const photo = await renderCardPhoto(createRandomScene(7));
  expect(Buffer.compare(await renderCardPhoto(createRandomScene(7)), photo)).toBe(0);
});

test('an unknown background is rejected by name', async () => {
  await expect(renderCardPhoto({ background: 'lawn' })).rejects.toThrow(
    'Unknown background "lawn"',
  );
});
