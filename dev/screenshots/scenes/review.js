import { readFileSync } from 'node:fs';
import path from 'node:path';
import { encodeJpeg, paintImage } from '../../cards/painter';
import { createQrShapes } from '../../cards/qrScene';
import { paintCard, renderCard } from '../../cards/renderCard';
import { SAMPLE_CARD } from '../../cards/sampleCard';
import { loadSkia } from '../../node/skia';
import { pickFiles, pressButton, waitForText } from '../../pageActions';
import { toFile } from '../photoFile';

// The card fonts have no Arabic.
const ARABIC_LINE_PATH = path.join(__dirname, '../../../test/unit/recognition/lines/arabic.png');
const ARABIC_LINE_MATRIX = [2, 0, 80, 0, 2, 70, 0, 0, 1];
const CODE_TEXT = 'MECARD:N:Reyes,Dana;TITLE:Head of Design;TEL:+447700900142;;';
const CODE_CARD = {
  ...SAMPLE_CARD,
  shapes: [
    ...SAMPLE_CARD.shapes,
    ...createQrShapes({ text: CODE_TEXT, x: 720, y: 270, size: 240 }),
  ],
};
const CUT_CARD = {
  lines: [
    { text: 'Tomas Achebe', x: 80, y: 200, size: 76, font: 'serifBold' },
    { text: 'Managing Partner', x: 80, y: 270, size: 38 },
    { text: 'tomas@kestrelcapital.com', x: 640, y: 480, size: 38 },
  ],
};

async function renderArabicCard() {
  const skia = await loadSkia();
  const line = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(readFileSync(ARABIC_LINE_PATH)));
  const card = await paintCard({ color: '#ffffff', lines: SAMPLE_CARD.lines.slice(1) });
  const image = await paintImage({ width: card.width(), height: card.height() }, (painter) => {
    painter.drawImage(card);
    painter.drawTransformed(ARABIC_LINE_MATRIX, () => painter.drawImage(line));
  });
  return encodeJpeg(image);
}

async function captureMarks(page, saveScreenshot) {
  const cards = [await renderArabicCard(), await renderCard(CODE_CARD), await renderCard(CUT_CARD)];
  await pressButton(page, 'Scan');
  await page.getByRole('switch', { name: 'Batch' }).click();
  await pickFiles(page, 'From photos', cards.map(toFile));
  await waitForText(page, '3 cards');
  await waitForText(page, 'All read');
  await page.reload();
  await pressButton(page, '3 cards waiting for review');
  await saveScreenshot('list');
  await pressButton(page, /^Review \d/);
  await saveScreenshot('unreadable');
  await pressButton(page, 'Skip');
  await waitForText(page, 'From QR');
  await saveScreenshot('qr-code');
  await pressButton(page, 'Skip');
  await waitForText(page, 'The crop may have left out');
  await saveScreenshot('cut-off');
}

export const SCENES = [{ name: 'review-marks', runSteps: captureMarks }];
