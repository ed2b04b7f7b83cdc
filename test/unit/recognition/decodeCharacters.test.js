import fc from 'fast-check';
import { decodeCharacters } from '../../../app/scanning/ocr/decodeCharacters';
import { ICONS } from '../../../app/scanning/ocr/icons';
import { CJK } from '../../../app/scanning/ocr/modelFormat';
import {
  getConfidence,
  getEndStep,
  getStartStep,
  getText,
  joinWords,
  splitWords,
} from '../../../app/scanning/ocr/words';
import { createCandidates } from './candidates';

const decodeSteps = (steps) => decodeCharacters(createCandidates(steps));
const decodeWords = (steps) => splitWords(decodeSteps(steps));
const decodeText = (steps) => getText(joinWords(decodeWords(steps)));

test('merges a run of equal steps into one character', () => {
  expect(decodeText('ŁŁ_ódddź')).toBe('Łódź');
});

test('keeps a doubled letter that a blank separates', () => {
  expect(decodeText('An_na')).toBe('Anna');
});

test('merges two uncertain readings of one glyph', () => {
  expect(
    decodeText([
      { í: 0.5, ı: 0.25, _: 0.25 },
      { ı: 0.75, í: 0.25 },
    ]),
  ).toBe('ı');
});

test('keeps two certain letters of one base', () => {
  expect(decodeText('ée')).toBe('ée');
});

test('drops leading, trailing and repeated spaces', () => {
  expect(decodeText(' A _ B ')).toBe('A B');
});

test('makes an icon a word of its own', () => {
  expect(decodeText(`1${ICONS.fax}2`)).toBe(`1 ${ICONS.fax} 2`);
});

test('gives a row of blanks a confidence of 0', () => {
  expect(getConfidence(decodeWords('___'))).toBe(0);
});

test('excludes blanks and spaces from the confidence', () => {
  const steps = ['a', { _: 0.6, ' ': 0.4 }, { ' ': 0.6, _: 0.4 }, { b: 0.75, h: 0.25 }];
  expect(getConfidence(decodeWords(steps))).toBe(0.875);
});

test('takes the probability of a character from its best step', () => {
  const [character] = decodeSteps([
    { a: 0.625, o: 0.375 },
    { a: 0.75, o: 0.25 },
  ]);
  expect(character.probability).toBe(0.75);
});

test('counts a character as present if either of two steps outputs it', () => {
  const [character] = decodeSteps([
    { a: 0.75, _: 0.25 },
    { _: 0.75, a: 0.25 },
  ]);
  expect(character.probability).toBe(1 - 0.25 * 0.75);
});

test('lowers the probability of a character by that of a dropped one at any later step', () => {
  const [character] = decodeSteps(['l', { _: 0.75, t: 0.25 }, { _: 0.75, t: 0.25 }, 'o']);
  expect(character.probability).toBeCloseTo(0.75 * 0.75);
});

test('counts a character that is dropped after a space for the next word', () => {
  const characters = decodeSteps(['4', ' ', { _: 0.75, 1: 0.25 }, '7']);
  expect(characters.map(({ probability }) => probability)).toEqual([1, 1, 0.75]);
});

test('reports the first and last step of each word', () => {
  const ranges = decodeWords('_a_b __c').map((word) => [getStartStep(word), getEndStep(word)]);
  expect(ranges).toEqual([
    [1, 3],
    [7, 7],
  ]);
});

test.each([
  ['nothing for a certain character', ['a'], []],
  ['the runner-ups in order', [{ l: 0.5, 1: 0.125, I: 0.375 }], ['I', '1']],
  ['the absence of a character', [{ '.': 0.75, _: 0.25 }], ['']],
  ['a dropped character', ['a', '_', { _: 0.75, '.': 0.25 }, '_', 'b'], ['a.']],
  ['a dropped space', ['a', { _: 0.75, ' ': 0.25 }, 'b'], ['a ']],
  ['a dropped first character', [{ _: 0.75, 1: 0.25 }, '_', '7'], ['17']],
  ['nothing for a second space', ['a', { _: 0.75, ' ': 0.25 }, '_', ' ', 'b'], []],
  ['a doubled letter', ['l', { l: 0.75, _: 0.25 }, 'l'], ['ll']],
  ['nothing for the start of the next character', ['a', { _: 0.75, b: 0.25 }, 'b'], []],
  ['no class of text', [{ o: 0.75, [CJK]: 0.25 }], []],
])('offers %s as alternatives', (_, steps, expectedTexts) => {
  expect(decodeSteps(steps)[0].alternatives.map(({ text }) => text)).toEqual(expectedTexts);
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
    expect(decodeText(row)).toBe(alignment.map(({ character }) => character).join(''));
  });
  fc.assert(property, { seed: 1 });
});
