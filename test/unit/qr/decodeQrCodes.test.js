import { getBoxCorners, getFullFrameCorners } from '../../../app/scanning/geometry';
import { decodeQrCodes } from '../../../app/scanning/qr/decodeQrCodes';
import { withDecodedImage } from '../../../dev/cards/measureCorners';
import { encodeJpeg } from '../../../dev/cards/painter';
import { createQrShapes } from '../../../dev/cards/qrScene';
import { paintCard } from '../../../dev/cards/renderCard';
import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';

const LINK = 'https://northwind.example/dana';

const createCode = (changes) =>
  createQrShapes({ text: LINK, x: 720, y: 300, size: 220, ...changes });

async function decodeScene(shapes, changes, outline) {
  const scene = {
    card: { ...SAMPLE_CARD, shapes },
    background: '#6f7f72',
    width: 1400,
    height: 1300,
    ...changes,
  };
  const codes = await withDecodedImage(await renderCardPhoto(scene), (image) =>
    decodeQrCodes(image, outline ?? getCardCorners(scene)),
  );
  return codes.map(({ text }) => text);
}

test.each([
  ['turned by 37°', {}, { rotation: 37 }],
  ['upside down and in perspective', {}, { rotation: 180, tilt: 35 }],
  ['light on dark', { colors: ['#ffffff', '#16181d'] }, {}],
  ['of 8 mm', { size: 95 }, { rotation: 5 }],
  ['that is blurred and in shadow', {}, { blur: 2, shadow: 0.5 }],
])('a code %s is decoded', async (_, codeChanges, sceneChanges) => {
  expect(await decodeScene(createCode(codeChanges), sceneChanges)).toEqual([LINK]);
});

test.each([30, 50, 70])('a sharp scan at JPEG quality %i is decoded', async (quality) => {
  const bytes = encodeJpeg(
    await paintCard({ shapes: createCode({ x: 300, y: 100, size: 340 }) }),
    quality,
  );

  const codes = await withDecodedImage(bytes, (image) =>
    decodeQrCodes(image, getFullFrameCorners(image)),
  );

  expect(codes).toMatchObject([{ text: LINK }]);
});

test('a code of 1,200 bytes is decoded', async () => {
  const text = 'Avenida de América, '.repeat(57);
  const shapes = createCode({ text, level: 'L', x: 540, y: 60, size: 480 });

  expect(await decodeScene(shapes, { card: { shapes }, rotation: -12, tilt: 15 })).toEqual([text]);
});

test('both of two codes are decoded', async () => {
  const shapes = [...createCode(), ...createCode({ text: 'tel:+442079460000', y: 30 })];

  expect((await decodeScene(shapes)).sort()).toEqual([LINK, 'tel:+442079460000']);
});

test('a code that the outline cuts is decoded', async () => {
  const outline = getBoxCorners({ x: 180, y: 350, width: 830, height: 600 });

  expect(await decodeScene(createCode(), {}, outline)).toEqual([LINK]);
});

test('a code outside the outline is ignored', async () => {
  const outline = getBoxCorners({ x: 180, y: 350, width: 620, height: 600 });

  expect(await decodeScene(createCode(), {}, outline)).toEqual([]);
});

test('a code in Latin-1 is decoded', async () => {
  const text = [{ mode: 'byte', data: Buffer.from('MECARD:N:Müller,Jörg;;', 'latin1') }];

  expect(await decodeScene(createCode({ text }))).toEqual(['MECARD:N:Müller,Jörg;;']);
});

test('a code in Kanji mode is decoded without the Shift JIS decoder of the platform', async () => {
  const text = [
    { mode: 'byte', data: 'MECARD:N:' },
    { mode: 'kanji', data: '鈴木一郎' },
  ];
  const decode = jest.spyOn(TextDecoder.prototype, 'decode');

  const texts = await decodeScene(createCode({ text }));

  const encodings = decode.mock.contexts.map(({ encoding }) => encoding);
  decode.mockRestore();
  expect(texts).toEqual(['MECARD:N:鈴木一郎']);
  expect(encodings).not.toContain('shift_jis');
});
