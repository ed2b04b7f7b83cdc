import { restoreReadingOrder } from '../../../app/resumes/imports/text/restoreReadingOrder';

const embedLeftToRight = (text) => `\u202a${text}\u202c`;
const embedRightToLeft = (text) => `\u202b${text}\u202c`;

test('leaves text that is in reading order, as from Word', () => {
  const text = 'ניסיון תעסוקתי\nניהלתי צוות של 5 עובדים, ובניתי דוחות SQL.';
  expect(restoreReadingOrder(text)).toBe(text);
});

test('leaves a right-to-left name in a left-to-right resume', () => {
  const text = 'Skills\nTranslation into עברית and back.';
  expect(restoreReadingOrder(text)).toBe(text);
});

test('reverses words that were copied from left to right', () => {
  const copiedText = [
    '.',
    'Power BI',
    ' ',
    'דוחות',
    ' ',
    'בניתי',
    '\n.',
    'צוות',
    ' ',
    'ניהלתי',
  ].join('');
  expect(restoreReadingOrder(copiedText)).toBe('בניתי דוחות Power BI.\nניהלתי צוות.');
});

test('moves the spaces and punctuation that Poppler puts before a number', () => {
  const copiedText = embedRightToLeft(`בניתי ${embedLeftToRight(' ,12')}ועוד`);
  expect(restoreReadingOrder(copiedText)).toBe('בניתי 12, ועוד');
});

test('puts the earlier of two years first', () => {
  const copiedText = ['השכלה', embedLeftToRight('2019 – 2016')].map(embedRightToLeft).join('\n');
  expect(restoreReadingOrder(copiedText)).toBe('השכלה\n2016 – 2019');
});
