import { decodeCharacters } from '../../../app/scanning/ocr/decodeCharacters';
import { findCardAlphabet, resolveHomoglyphs } from '../../../app/scanning/ocr/resolveHomoglyphs';
import { getText, joinWords, splitWords } from '../../../app/scanning/ocr/words';
import { createCandidates } from './candidates';

const createWords = (steps) =>
  splitWords(decodeCharacters(createCandidates([...steps].flatMap((step) => [step, '_']))));
const resolveText = (steps, cardAlphabet) =>
  getText(joinWords(resolveHomoglyphs(createWords(steps), cardAlphabet)));

// Escapes mark the letters that are not in the alphabet of their neighbors.
test.each([
  ['a Latin letter in a Cyrillic word', 'Ив\u0061н', 'cyrillic', 'Иван'],
  ['a Cyrillic letter in a Latin word', 'S\u0430les', 'cyrillic', 'Sales'],
  ['a Cyrillic letter in a Greek word', '\u041FΕΤΡΟΣ', 'greek', 'ΠΕΤΡΟΣ'],
  ['an ambiguous word in a Cyrillic line', '\u004F\u004F\u004F Вектор', 'cyrillic', 'ООО Вектор'],
  [
    'an email address in a Cyrillic line',
    'Почта \u0430\u0441\u0435@mail.ru',
    'cyrillic',
    'Почта ace@mail.ru',
  ],
  ['a Greek letter on a Latin card', '\u039CAX', 'latin', 'MAX'],
  ['a Han character among katakana', 'プ\u53E3グラム', 'latin', 'プログラム'],
  ['a Han character for a long vowel', 'センタ\u4E00', 'latin', 'センター'],
  ['katakana among Han characters', '山\u30ED県', 'latin', '山口県'],
  ['a small hiragana vowel', 'あ\u3049ば', 'latin', 'あおば'],
  ['a long vowel between digits', '1\u30FC2', 'latin', '1-2'],
])('converts %s', (_, text, cardAlphabet, expectedText) => {
  expect(resolveText(text, cardAlphabet)).toBe(expectedText);
});

test.each(['CEO', 'IT-отдел', 'センター工場', '第一ビル'])('keeps %s', (text) => {
  expect(resolveText(text, 'cyrillic')).toBe(text);
});

test('chooses a runner-up in the alphabet of its word', () => {
  expect(resolveText(['Ю', 'л', { u: 0.6, и: 0.4 }, 'я'], 'cyrillic')).toBe('Юлия');
});

test('gives a letter the case of its word if that is a runner-up', () => {
  expect(resolveText(['Ж', 'У', { к: 0.6, К: 0.4 }, 'О', 'В'], 'cyrillic')).toBe('ЖУКОВ');
});

test('adds up the probabilities of letters with one shape', () => {
  const [word] = resolveHomoglyphs(createWords(['Д', { а: 0.5, a: 0.5 }]), 'cyrillic');
  expect(word.characters[1]).toMatchObject({ probability: 1, alternatives: [] });
});

test('finds the alphabet of a card by the letters that Latin lacks', () => {
  expect(findCardAlphabet(createWords('\u0420\u041E\u0421\u0422 Ωμέγα'))).toBe('greek');
});

test('keeps a Vietnamese card Latin despite one Cyrillic letter', () => {
  expect(findCardAlphabet(createWords('Quận Phường \u0416'))).toBe('latin');
});

test.each([
  ['みどり\u30A8房', 'みどり工房'],
  ['三\u30CA五', '三十五'],
  ['らー麺', 'らー麺'],
  ['東京\u30BFワー', '東京タワー'],
])('resolves the katakana in %s as %s', (text, expectedText) => {
  expect(resolveText(text, 'latin')).toBe(expectedText);
});
