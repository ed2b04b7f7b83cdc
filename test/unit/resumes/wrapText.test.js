import fc from 'fast-check';
import { measureText } from '../../../app/resumes/layout/measureText';
import { wrapText } from '../../../app/resumes/layout/wrapText';

const STYLE = { face: 'inter400', size: 13, letterSpacing: 0 };
const wordsArbitrary = fc.array(fc.stringMatching(/^[a-zW@./]{1,20}$/), { minLength: 1 });
const getLineTexts = (text, width) => wrapText(text, STYLE, width).map((line) => line.text);

test('lines keep every word whole and in order', () => {
  fc.assert(
    fc.property(wordsArbitrary, (words) => {
      expect(getLineTexts(words.join(' '), 150).join(' ')).toBe(words.join(' '));
    }),
    { seed: 1 },
  );
});

test('no line is wider than its column', () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.integer({ min: 40, max: 400 }), (words, width) => {
      for (const { text, style } of wrapText(words.join(' '), STYLE, width))
        expect(measureText(text, style)).toBeLessThan(width + 0.01);
    }),
    { seed: 1 },
  );
});

test('a hyphen does not end a line', () => {
  expect(getLineTexts('Planned pre- and on-call care', 85)).toEqual([
    'Planned',
    'pre- and',
    'on-call care',
  ]);
});

test('Japanese breaks between characters, but not before a full stop', () => {
  expect(getLineTexts('開発を担当。設計', 66)).toEqual(['開発を担', '当。設計']);
});

test('blank text has no line', () => {
  expect(getLineTexts(' \n\u0007', 100)).toEqual([]);
});
