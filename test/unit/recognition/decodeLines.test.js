import fc from 'fast-check';
import { decodeLines } from '../../../app/scanning/ocr/decodeLines';

/** Each row has one character per time step, with `_` for a blank. */
const createOutputs = (rows, probabilities) => {
  const steps = rows.flatMap((row) => [...row]);
  return {
    codePoints: {
      dims: [rows.length, steps.length / rows.length],
      data: Int32Array.from(steps, (step) => (step === '_' ? 0 : step.codePointAt(0))),
    },
    probabilities: { data: Float32Array.from(probabilities ?? steps.map(() => 1)) },
  };
};

const decodeRow = (row, probabilities) => decodeLines(createOutputs([row], probabilities))[0];

test('merges a run of equal steps into one character', () => {
  expect(decodeRow('ŁŁ_ódddź').text).toBe('Łódź');
});

test('keeps a doubled letter that a blank separates', () => {
  expect(decodeRow('An_na').text).toBe('Anna');
});

test('drops leading, trailing and repeated spaces', () => {
  expect(decodeRow(' A _ B ').text).toBe('A B');
});

test('decodes each row of a batch separately', () => {
  const lines = decodeLines(createOutputs(['_ab', 'bc_']));
  expect(lines.map(({ text }) => text)).toEqual(['ab', 'bc']);
});

test('gives a row of blanks no text and a confidence of 0', () => {
  expect(decodeRow('___')).toEqual({ text: '', confidence: 0, minConfidence: 0, words: [] });
});

test('excludes blanks and spaces from the confidence', () => {
  expect(decodeRow('a_ b', [1, 0.1, 0.1, 0.5]).confidence).toBe(0.75);
});

test('takes the probability of a character from its best step', () => {
  expect(decodeRow('aaa', [0.25, 0.75, 0.5]).confidence).toBe(0.75);
});

test('reports the least probable character of each word', () => {
  const { words } = decodeRow('ab cd', [1, 0.5, 1, 0.25, 1]);
  expect(words.map(({ minConfidence }) => minConfidence)).toEqual([0.5, 0.25]);
});

test('reports the first and last step of each word', () => {
  expect(decodeRow('_a_b __c').words).toMatchObject([
    { text: 'ab', startStep: 1, endStep: 3 },
    { text: 'c', startStep: 7, endStep: 7 },
  ]);
});

test('recovers any text from any CTC alignment of it', () => {
  const alignedCharacter = fc.record({
    character: fc.constantFrom(...'aAß1.王𠮷'),
    stepCount: fc.integer({ min: 1, max: 3 }),
    blankCount: fc.integer({ min: 1, max: 3 }),
  });
  const property = fc.property(fc.array(alignedCharacter), (alignment) => {
    const row = alignment
      .map(
        ({ character, stepCount, blankCount }) =>
          character.repeat(stepCount) + '_'.repeat(blankCount),
      )
      .join('');
    expect(decodeRow(row).text).toBe(alignment.map(({ character }) => character).join(''));
  });
  fc.assert(property, { seed: 1 });
});
