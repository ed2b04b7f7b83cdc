import { readFileSync } from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import {
  createProjection,
  getBoxCorners,
  transformPoints,
  UNIT_SIZE,
} from '../../../app/scanning/geometry';
import { recognizeText } from '../../../app/scanning/ocr/recognizeText';
import { createQrShapes } from '../../../dev/cards/qrScene';
import { createPanelCard, createRandomScene } from '../../../dev/cards/randomScene';
import { renderCard } from '../../../dev/cards/renderCard';
import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';
import { createTableScene } from '../../../dev/cards/tableScene';
import { SAMPLE_FIELDS, setUpScanning } from './scanSetup';

const context = setUpScanning();
const MECARD = 'MECARD:N:Reyes,Dana;TEL:+447700900142;;';

async function readWithin(card, box) {
  const draft = context.createDraft();
  const photo = await draft.openPhoto(await context.writeFile(await renderCard(card)));
  return draft.readCard({ ...photo, corners: getBoxCorners(box) });
}

describe('a QR code', () => {
  const shapes = createQrShapes({ text: MECARD, x: 720, y: 270, size: 240 });

  test('adds to the print of its card', async () => {
    const { fields } = await context.scanBytes(await renderCard({ ...SAMPLE_CARD, shapes }));

    expect(fields).toMatchObject({
      ...SAMPLE_FIELDS,
      phones: [...SAMPLE_FIELDS.phones, '+447700900142'],
      notes: '',
    });
  });

  test('with only a caption is a contact that is ready', async () => {
    const lines = [{ text: 'Scan me', x: 100, y: 320, size: 70 }];

    expect(await context.scanBytes(await renderCard({ shapes, lines }))).toMatchObject({
      fields: { fullName: 'Dana Reyes', company: '', phones: ['+447700900142'] },
      qrCodes: [MECARD],
      isReady: true,
    });
  });

  test.each([
    ['no name', 'MECARD:ORG:Northwind;TEL:+447700900142;;', 'fullName'],
    [
      'a company in an unknown charset',
      'MECARD:N:Oleg Popov;ORG:\xd1\xe5\xe2\xe5\xf0;;',
      'company',
    ],
    ['a name in a guessed charset', 'MECARD:N:Karel Dvo\xf8\xe1k;;', 'fullName'],
  ])('alone with %s flags that field', async (_, byteText, fieldName) => {
    const text = [{ mode: 'byte', data: Buffer.from(byteText, 'latin1') }];
    const card = { shapes: createQrShapes({ text, x: 400, y: 150, size: 300 }) };

    expect(await context.scanBytes(await renderCard(card))).toMatchObject({
      flaggedFields: [fieldName],
      isReady: false,
    });
  });
});

describe('an outline', () => {
  test('through a line flags its field', async () => {
    const reading = await readWithin(SAMPLE_CARD, { x: 0, y: 0, width: 480, height: 600 });

    expect(reading).toMatchObject({
      isReady: false,
      flaggedFields: expect.arrayContaining(['fullName']),
    });
  });

  test('that is weak and leaves out a band on a keyboard is not ready', async () => {
    const { photo, omission } = await context.scanBytes(
      await renderCardPhoto(createRandomScene(1084)),
    );

    expect([photo.hasWeakOutline, omission]).toEqual([true, 'cutOff']);
  });

  describe('of a card on a page of text', () => {
    const card = createPanelCard({ layout: 'inset', color: '#f3ecd9', panelColor: '#1f3a5f' });
    const scene = { card, width: 1000, height: 750, scale: 0.65, rotation: 35 };

    async function readFractionOfCard(box) {
      const bytes = await renderCardPhoto({ ...scene, background: 'document' });
      const draft = context.createDraft();
      const photo = await draft.openPhoto(await context.writeFile(bytes));
      const projection = createProjection(UNIT_SIZE, getCardCorners(scene));
      const corners = transformPoints(projection, getBoxCorners(box));
      return draft.readCard({ ...photo, corners, hasWeakOutline: false });
    }

    test('may be cut off if it follows a panel', async () => {
      const reading = await readFractionOfCard({ x: 0.32, y: 0.26, width: 0.63, height: 0.56 });

      expect(reading).toMatchObject({ isReady: false, omission: 'cutOff' });
    });

    test('has no omission if it follows the card', async () => {
      expect((await readFractionOfCard({ x: 0, y: 0, ...UNIT_SIZE })).omission).toBeNull();
    });
  });

  test('that leaves out the last line is not ready', async () => {
    const reading = await readWithin(SAMPLE_CARD, { x: 0, y: 0, width: 1050, height: 478 });

    expect(reading).toMatchObject({ isReady: false, omission: 'cutOff' });
  });

  test('around two touching cards is not ready', async () => {
    const secondLines = [
      'Sales',
      'Harbour Road 12',
      'Bristol',
      'Mon to Fri',
      'Open late',
      'Est. 1998',
      'Imports',
    ].map((text, index) => ({ text, x: 96, y: 700 + 66 * index, size: 36 }));
    const card = { height: 1200, lines: [...SAMPLE_CARD.lines, ...secondLines] };

    const reading = await readWithin(card, { x: 4, y: 4, width: 1042, height: 1192 });

    expect(reading).toMatchObject({ isReady: false, omission: 'severalCards' });
  });

  test('follows the card’s sides to a corner outside the frame', async () => {
    const corners = [
      [20, 110],
      [700, 200],
      [640, 560],
      [-60, 470],
    ];

    const reading = await context.scanBytes(
      await renderCardPhoto({ card: SAMPLE_CARD, corners, width: 800, height: 600 }),
    );

    expect(reading.photo.corners[3][0]).toBeLessThan(-30);
  });

  test('around a panel of a card whose edges are invisible is not ready', async () => {
    const color = '#e4e2dd';
    const panelCard = createPanelCard({ layout: 'inset', color: '#fbfaf7', panelColor: '#1f3a5f' });
    const scene = { card: { ...panelCard, color }, background: color, width: 900, height: 1200 };

    const reading = await context.scanBytes(
      await renderCardPhoto({ ...scene, rotation: 12, scale: 0.6 }),
    );

    expect(reading).toMatchObject({ isReady: false, omission: 'cutOff' });
  });
});

describe('a full frame', () => {
  test('of a camera with text around the card is not ready', async () => {
    const lines = [
      ...SAMPLE_CARD.lines.map((line) => ({ ...line, x: line.x + 400, y: line.y + 300 })),
      { text: 'Tickets: 0117 496 0420', x: 900, y: 1250, size: 36 },
    ];

    const reading = await context.scanBytes(await renderCard({ width: 2000, height: 1500, lines }));

    expect(reading).toMatchObject({ isReady: false, omission: 'surroundings' });
  });

  test.each([
    [null, 'ends close to', 6],
    ['cutOff', 'crosses', -14],
  ])('of a cropped card gives %s if a line %s it', async (expectedOmission, _, x) => {
    const lines = SAMPLE_CARD.lines.map((line, index) => (index === 0 ? { ...line, x } : line));

    const { omission } = await context.scanBytes(await renderCard({ lines }));

    expect(omission).toBe(expectedOmission);
  });
});

describe.each([0, 90, 180])('a vertical card in a photo turned by %i°', (rotation) => {
  let reading;

  beforeAll(async () => {
    const bytes = readFileSync(path.join(__dirname, '../../fixtures/verticalCard.jpg'));
    const draft = context.createDraft();
    let photo = await draft.openPhoto(await context.writeFile(new Uint8Array(bytes)));
    while (photo.rotation !== rotation) photo = await draft.rotatePhoto(photo);
    reading = await draft.readCard(photo);
  });

  test('is read from its rightmost column to its horizontal lines', () => {
    expect(reading.lines.map(({ text }) => text.replaceAll(' ', ''))).toEqual([
      '株式会社あおば印刷',
      '営業部長',
      '木村直樹',
      '横浜市港北区新横浜2-4-6',
      '電話045-555-0142',
      'www.aoba.example',
    ]);
  });

  test('is stored upright, with its first column on the right', () => {
    const { x, width, height } = reading.lines[0].imageBox;

    expect([x > reading.cardImage.width / 2, height > width]).toEqual([true, true]);
  });
});

test('each card of a large photo is read with the pixels of the original', async () => {
  const cards = [SAMPLE_CARD, SAMPLE_CARD];
  const scene = createTableScene(1, { cards, width: 3200, height: 1800, background: '#6f7f72' });
  const draft = context.createDraft();
  const bytes = await renderCardPhoto({ ...scene, blur: 0, noise: 0, shadow: 0 });
  const photo = await draft.rotatePhoto(await draft.openPhoto(await context.writeFile(bytes)));

  const [cutout] = await draft.cutOutCards(photo);

  const getLength = ([[x0, y0], [x1, y1]]) => Math.hypot(x1 - x0, y1 - y0);
  expect(getLength(cutout.corners) / getLength(photo.groupOutlines[0])).toBeCloseTo(3200 / 2400);
  expect((await draft.readCard(await draft.openCutout(cutout))).fields).toMatchObject(
    SAMPLE_FIELDS,
  );
});

test('onFirstLines runs after the queued lines have started', async () => {
  const { imageProcessor, textRecognizer } = context.services;
  const image = await imageProcessor.decodeImage(await renderCard(SAMPLE_CARD));
  const scheduleRun = pLimit(1);
  const runModel = (...parameters) => scheduleRun(textRecognizer.runModel, ...parameters);
  let activeCount;

  await recognizeText(runModel, image, () => (activeCount = scheduleRun.activeCount)).finally(
    image.dispose,
  );

  expect(activeCount).toBe(1);
});
