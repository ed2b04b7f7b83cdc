import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { createColumn } from './classifyRows';

const CLEAR_ROWS = [
  '# Nora Lindqvist',
  'Sales Director',
  '',
  '## Tidewell Ltd',
  '',
  '+44 20 7946 0321',
  'nora@tidewell.com',
];

const getDoubts = (rows) => classifyLines(createColumn(rows)).doubtfulFields;

test('marks nothing on a clear card', () => {
  expect(getDoubts(CLEAR_ROWS)).toEqual([]);
});

test('marks a value with one uncertain character', () => {
  const lines = createColumn(CLEAR_ROWS).map((line) => ({
    ...line,
    minConfidence: line.text.includes('@') ? 0.4 : 0.99,
  }));
  expect(classifyLines(lines).doubtfulFields).toEqual(['emails.0']);
});

test('marks a company that comes from the domain', () => {
  expect(getDoubts(['# Nora Lindqvist', 'nora@tidewell.com'])).toEqual(['company']);
});

test('marks an international number that lacks digits', () => {
  expect(getDoubts([...CLEAR_ROWS, '+1 503 555 01'])).toEqual(['phones.1']);
});

test('marks an unlabelled number that may be the fax', () => {
  expect(getDoubts([...CLEAR_ROWS, '+44 20 7946 0322'])).toEqual(['phones.1']);
});

test('marks an email with an unknown top-level domain', () => {
  expect(getDoubts([...CLEAR_ROWS, 'sales@tidewell.cmo'])).toEqual(['emails.1']);
});

test('marks the address when the card has two', () => {
  const offices = ['Hafenstraße 4', '24103 Kiel', 'Marktplatz 9', '89073 Ulm'];
  expect(getDoubts([...CLEAR_ROWS, '', ...offices])).toEqual(['address']);
});

test('offers an incomplete email address as a doubtful guess', () => {
  expect(classifyLines(createColumn([...CLEAR_ROWS, 'sales@tid']))).toMatchObject({
    fields: { emails: ['nora@tidewell.com', 'sales@tid'] },
    doubtfulFields: ['emails.1'],
  });
});

test('offers an incomplete website as a doubtful guess', () => {
  expect(classifyLines(createColumn([...CLEAR_ROWS, 'www.tidewel']))).toMatchObject({
    fields: { website: 'www.tidewel' },
    doubtfulFields: ['website'],
  });
});

test('marks an email address whose at sign was restored', () => {
  expect(getDoubts([...CLEAR_ROWS, 'salesOtidewell.com'])).toEqual(['emails.1']);
});
