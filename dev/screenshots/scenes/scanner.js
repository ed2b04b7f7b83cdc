import { createQrShapes } from '../../cards/qrScene';
import { createRandomCard } from '../../cards/randomScene';
import { renderCard } from '../../cards/renderCard';
import { renderCardPhoto } from '../../cards/renderCardPhoto';
import { SAMPLE_CARD, SAMPLE_PHOTO } from '../../cards/sampleCard';
import { createTableScene } from '../../cards/tableScene';
import { fillField, pickFiles, pressButton, waitForText } from '../../pageActions';
import { toFile } from '../photoFile';

const CORRUPT_FILE = toFile('not an image');
const renderBlankPhoto = async () =>
  toFile(await renderCardPhoto({ background: '#57534E', width: 800, height: 600 }));

// Nothing on this card confirms its company, so Review marks it.
const FLAGGED_CARD = {
  color: '#F6F1E3',
  lines: [
    { text: 'Mara Lindqvist', x: 80, y: 250, size: 76, font: 'serifBold' },
    { text: 'Creative Director', x: 80, y: 310, size: 36 },
    { text: '+44 20 7946 0871', x: 80, y: 440, size: 34 },
    { text: 'mara@fieldnote.example', x: 80, y: 490, size: 34 },
    { text: 'Ideas that travel well', x: 640, y: 540, size: 30, font: 'serifItalic' },
  ],
};

const BACK_CARD = {
  color: '#DCE8DD',
  lines: [
    { text: 'Fieldnote Studio Ltd', x: 80, y: 260, size: 70, font: 'serifBold' },
    { text: 'M +44 7700 900871', x: 80, y: 440, size: 34 },
    { text: 'www.fieldnote.example', x: 80, y: 490, size: 34 },
  ],
};

async function captureSingleScan(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await saveScreenshot('camera');
  await pressButton(page, 'Add an event');
  await fillField(page, 'Event or place', 'Harbour Summit');
  await saveScreenshot('event');
  await pressButton(page, 'Set');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await saveScreenshot('camera-with-event');
  await pressButton(page, 'Take photo');
  await page.getByRole('slider', { name: 'Top right corner' }).hover();
  await page.mouse.down();
  await saveScreenshot('crop');
  await page.mouse.up();
  await pressButton(page, 'Confirm');
  await waitForText(page, 'Full name');
  await saveScreenshot('review');
  await pressButton(page, 'Choose a line for company');
  await page.getByRole('radio', { name: 'Northwind Ltd' }).click();
  await saveScreenshot('line-chooser');
}

async function captureBack(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await pickFiles(page, 'From photos', toFile(await renderCard(FLAGGED_CARD)));
  await pressButton(page, 'Confirm');
  await waitForText(page, 'Full name');
  await saveScreenshot('flagged');
  await page.getByRole('textbox', { name: 'Full name' }).focus();
  await saveScreenshot('focused');
  await pressButton(page, 'Add back');
  await saveScreenshot('camera');
  await pickFiles(page, 'From photos', toFile(await renderCard(BACK_CARD)));
  await pressButton(page, 'Confirm');
  await pressButton(page, /^Label of phone,/);
  await saveScreenshot('both-sides');
  await page.getByRole('textbox', { name: 'Website' }).focus();
  await saveScreenshot('value-on-back');
  await pressButton(page, 'Save');
  await waitForText(page, 'Mara Lindqvist');
  await page.getByRole('button', { name: 'Delete contact' }).waitFor();
  await saveScreenshot('contact');
  await pressButton(page, 'Edit');
  await saveScreenshot('edit');
}

async function captureProblems(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await saveScreenshot('camera-denied');
  await pickFiles(page, 'From photos', CORRUPT_FILE);
  await waitForText(page, 'Can’t open this photo');
  await saveScreenshot('corrupt');
  await pressButton(page, 'Retake');
  await pickFiles(page, 'From photos', await renderBlankPhoto());
  await waitForText(page, 'No edges found');
  await saveScreenshot('no-edges');
  await pressButton(page, 'Confirm');
  await waitForText(page, 'No text found');
  await saveScreenshot('no-text');
}

async function captureBatch(page, saveScreenshot) {
  const cards = await Promise.all([FLAGGED_CARD, SAMPLE_CARD].map(renderCard));
  await pressButton(page, 'Scan');
  await page.getByRole('switch', { name: 'Batch' }).click();
  await pickFiles(page, 'From photos', [
    ...cards.map(toFile),
    CORRUPT_FILE,
    await renderBlankPhoto(),
  ]);
  await waitForText(page, '4 cards');
  await saveScreenshot('camera');
  await waitForText(page, 'All read');
  await pressButton(page, 'Review');
  await saveScreenshot('list');
  await pressButton(page, 'Add event');
  await fillField(page, 'Event or place', 'Harbour Summit');
  await pressButton(page, 'Set');
  await saveScreenshot('list-with-event');
  await pressButton(page, /^Review \d/);
  await saveScreenshot('review');
  await pressButton(page, 'Back');
  await pressButton(page, /^Card 3/);
  await saveScreenshot('corrupt');
  await pressButton(page, 'Skip');
  await saveScreenshot('no-text');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await saveScreenshot('waiting');
}

async function captureReading(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Confirm');
  await waitForText(page, 'Reading the card…');
  await saveScreenshot('single');
  await pressButton(page, 'Back');
  await pressButton(page, 'Retake');
  await page.getByRole('switch', { name: 'Batch' }).click();
  await saveScreenshot('batch-empty');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Review');
  await saveScreenshot('batch-list');
  await pressButton(page, /^Review \d/);
  await saveScreenshot('batch-card');
  await pressButton(page, 'Discard');
  await saveScreenshot('batch-discard');
}

async function captureBlur(page, saveScreenshot) {
  const file = toFile(await renderCardPhoto({ ...SAMPLE_PHOTO, blur: 3 }));
  await pressButton(page, 'Scan');
  await pickFiles(page, 'From photos', file);
  await waitForText(page, 'This looks blurred');
  await saveScreenshot('crop');
  await pressButton(page, 'Retake');
  await page.getByRole('switch', { name: 'Batch' }).click();
  await pickFiles(page, 'From photos', file);
  await waitForText(page, 'All read');
  await saveScreenshot('batch');
}

async function captureModelFailure(page, saveScreenshot) {
  const file = toFile(await renderCard(SAMPLE_CARD));
  await pressButton(page, 'Scan');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Confirm');
  await waitForText(page, 'No text found');
  await saveScreenshot('single');
  await pressButton(page, 'Retake');
  await page.getByRole('switch', { name: 'Batch' }).click();
  await pickFiles(page, 'From photos', [file, file]);
  await waitForText(page, 'All read');
  await pressButton(page, 'Review');
  await saveScreenshot('batch');
}

async function captureCameraFailure(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await waitForText(page, 'The camera didn’t start');
  await saveScreenshot('message');
}

async function renderGroupPhoto() {
  const cards = [SAMPLE_CARD, FLAGGED_CARD, ...[1, 2, 3, 4].map(createRandomCard)];
  const scene = createTableScene(4, { cards, width: 1500, height: 2000, background: 'desk' });
  return toFile(await renderCardPhoto(scene));
}

async function captureBatchGroup(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await pickFiles(page, 'From photos', [
    toFile(await renderCard(SAMPLE_CARD)),
    await renderGroupPhoto(),
  ]);
  await waitForText(page, '1 read');
  await saveScreenshot('camera');
  await pressButton(page, 'Review');
  await saveScreenshot('list');
  await pressButton(page, /^6 cards found/);
  await pressButton(page, 'Add card');
  await saveScreenshot('added-card');
}

async function captureGroup(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await pickFiles(page, 'From photos', await renderGroupPhoto());
  await page.getByRole('checkbox', { name: 'Card 6' }).click();
  await pressButton(page, 'Adjust card 4');
  await saveScreenshot('crop');
  await pressButton(page, 'Confirm 5 cards');
  await waitForText(page, 'Dana Reyes');
  await saveScreenshot('batch');
}

async function captureQrCode(page, saveScreenshot) {
  const text = 'MECARD:N:Lindqvist,Mara;ORG:Fieldnote;TITLE:Design Director;TEL:+447700900871;;';
  const card = { ...FLAGGED_CARD, shapes: createQrShapes({ text, x: 760, y: 230, size: 220 }) };
  await pressButton(page, 'Scan');
  await pickFiles(page, 'From photos', toFile(await renderCard(card)));
  await pressButton(page, 'Confirm');
  await waitForText(page, 'Full name');
  await saveScreenshot('review');
}

export const SCENES = [
  { name: 'scanner-group', runSteps: captureGroup },
  { name: 'scanner-group-in-batch', runSteps: captureBatchGroup },
  { name: 'scanner-qr', runSteps: captureQrCode },
  { name: 'scanner-single', runSteps: captureSingleScan },
  { name: 'scanner-back', runSteps: captureBack },
  { name: 'scanner-problem', query: 'camera=denied', runSteps: captureProblems },
  { name: 'scanner-batch', query: 'sample', runSteps: captureBatch },
  {
    name: 'scanner-reading',
    // The model requests never resolve, so recognition stays pending.
    preparePage: (page) => page.route(/\.onnx/, () => {}),
    runSteps: captureReading,
  },
  { name: 'scanner-blur', runSteps: captureBlur },
  {
    name: 'scanner-model-failure',
    preparePage: (page) => page.route(/\.onnx/, (route) => route.abort()),
    runSteps: captureModelFailure,
  },
  {
    name: 'scanner-camera-failure',
    preparePage: (page) => page.route('**/sample-photo.jpg', (route) => route.abort()),
    runSteps: captureCameraFailure,
  },
];
