import { addIcon } from '../../../app/scanning/ocr/addIcon';
import { decodeCharacters } from '../../../app/scanning/ocr/decodeCharacters';
import { ICONS } from '../../../app/scanning/ocr/icons';
import { getText } from '../../../app/scanning/ocr/words';
import { getBoxCorners } from '../../../app/scanning/geometry';
import { renderCard } from '../../../dev/cards/renderCard';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';
import { setUpScanning } from '../scanning/scanSetup';
import { createCandidates } from './candidates';

const context = setUpScanning();

async function recognizeCard(card) {
  const image = await context.services.imageProcessor.decodeImage(await renderCard(card));
  return context.services.textRecognizer.recognize(image).finally(image.dispose);
}

test('gives each code point of a line its character', async () => {
  const { lines } = await recognizeCard(SAMPLE_CARD);
  expect(lines.map(({ characters }) => getText(characters)).sort()).toEqual(
    SAMPLE_CARD.lines.map(({ text }) => text).sort(),
  );
});

test('skips no line of a card', async () => {
  expect((await recognizeCard(SAMPLE_CARD)).skippedLineCount).toBe(0);
});

test('skips most lines of a page of text', async () => {
  const lines = Array.from({ length: 90 }, (_, index) => ({
    text: 'The committee will meet again on the first Monday',
    x: 20 + 590 * (index % 2),
    y: 40 + 34 * Math.floor(index / 2),
    size: 22,
  }));
  const { skippedLineCount } = await recognizeCard({ width: 1200, height: 1600, lines });
  expect(skippedLineCount).toBeGreaterThan(lines.length / 2);
});

describe('addIcon', () => {
  const corners = getBoxCorners({ x: 100, y: 0, width: 200, height: 20 });

  /** `leftSteps` and `rightSteps` are what the model outputs around the two ends of the line. */
  async function addIconToText(text, leftSteps, rightSteps) {
    const readBox = async ([[left]]) =>
      decodeCharacters(createCandidates(left < 100 ? leftSteps : rightSteps));
    return (await addIcon(readBox, { text, characters: [], corners })).text;
  }

  test('adds the icon before a number', async () => {
    expect(await addIconToText('555 0142', `${ICONS.fax} 5`, '')).toBe(`${ICONS.fax} 555 0142`);
  });

  test('adds the icon after a number', async () => {
    expect(await addIconToText('555 0142', '5', `2 ${ICONS.mobile}`)).toBe(
      `555 0142 ${ICONS.mobile}`,
    );
  });

  test('leaves a labelled number as it is', async () => {
    expect(await addIconToText('Tel 555 0142', `${ICONS.fax} T`, '')).toBe('Tel 555 0142');
  });

  test('ignores an improbable icon', async () => {
    const steps = [{ [ICONS.fax]: 0.5, 8: 0.3, B: 0.2 }];
    expect(await addIconToText('555 0142', steps, '')).toBe('555 0142');
  });
});
