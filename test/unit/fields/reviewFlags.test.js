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

const classify = (rows) => classifyLines(createColumn(rows));
const getFlags = (rows) => classify(rows).flaggedFields;

/** Classifies CLEAR_ROWS with `properties` on the line that holds `text`. */
const classifyWithLine = (text, properties) =>
  classifyLines(
    createColumn(CLEAR_ROWS).map((line) =>
      line.text.includes(text) ? { ...line, ...properties } : line,
    ),
  );

test('a clear card is ready', () => {
  expect(classify(CLEAR_ROWS)).toMatchObject({ flaggedFields: [], isReady: true });
});

test('a card with a marked field is not ready', () => {
  expect(classify([...CLEAR_ROWS, 'sales@tid']).isReady).toBe(false);
});

test('marks the riskiest field of a card whose small risks add up', () => {
  const lines = createColumn(CLEAR_ROWS).map((line) => ({ ...line, minConfidence: 0.86 }));
  const { fieldEvidence, flaggedFields } = classifyLines(lines);
  expect(flaggedFields.map((path) => fieldEvidence[path].risk < 0.2)).toEqual([true]);
});

test('a card with neither a name nor a company is not ready', () => {
  expect(classify(['+44 20 7946 0321']).fieldEvidence.fullName.reason).toBe('missing');
});

test('marks a value with one uncertain character', () => {
  expect(classifyWithLine('@', { minConfidence: 0.4 }).flaggedFields).toEqual(['emails.0']);
});

test('marks a value whose line has low confidence', () => {
  const { fieldEvidence } = classifyWithLine('7946', { confidence: 0.7, minConfidence: 1 });
  expect(fieldEvidence['phones.0'].reason).toBe('misread');
});

test('offers the runner-up of an uncertain digit', () => {
  const { fieldEvidence } = classify([...CLEAR_ROWS, 'Mobile +44 7700 900{1|7}23']);
  expect(fieldEvidence['phones.1']).toMatchObject({
    reason: 'misread',
    alternatives: ['+44 7700 900723'],
    lineIndexes: [5],
  });
});

test('does not mark a number for an uncertain character of its label', () => {
  expect(getFlags([...CLEAR_ROWS, 'Mobile{:|.} +44 7700 900123'])).toEqual([]);
});

test("offers the website's domain for an email that nearly has it", () => {
  const { fieldEvidence } = classify([...CLEAR_ROWS, 'sales@tidewel.com']);
  expect(fieldEvidence['emails.1'].alternatives).toEqual(['sales@tidewell.com']);
});

test('marks a company that comes from the domain', () => {
  expect(getFlags(['# Nora Lindqvist', 'nora@tidewell.com'])).toEqual(['company']);
});

test('marks an international number that lacks digits', () => {
  expect(getFlags([...CLEAR_ROWS, '+1 503 555 01'])).toEqual(['phones.1']);
});

test('marks an unlabelled number that may be the fax', () => {
  expect(getFlags([...CLEAR_ROWS, '+44 20 7946 0322'])).toEqual(['phones.1']);
});

test('marks an email with an unknown top-level domain', () => {
  expect(getFlags([...CLEAR_ROWS, 'sales@tidewell.cmo'])).toEqual(['emails.1']);
});

test('marks the address when the card has two', () => {
  const offices = ['Hafenstraße 4', '24103 Kiel', 'Marktplatz 9', '89073 Ulm'];
  expect(getFlags([...CLEAR_ROWS, '', ...offices])).toEqual(['address']);
});

test('offers an incomplete email address as a marked guess', () => {
  expect(classify([...CLEAR_ROWS, 'sales@tid'])).toMatchObject({
    fields: { emails: ['nora@tidewell.com', 'sales@tid'] },
    flaggedFields: ['emails.1'],
  });
});

test('offers an incomplete website as a marked guess', () => {
  expect(classify([...CLEAR_ROWS, 'www.tidewel'])).toMatchObject({
    fields: { website: 'www.tidewel' },
    flaggedFields: ['website'],
  });
});

test('marks an email address whose at sign was restored', () => {
  expect(getFlags([...CLEAR_ROWS, 'sales{O|@}tidewell.com'])).toEqual(['emails.1']);
});

describe('a line in an unreadable script', () => {
  const { fields, fieldEvidence } = classifyWithLine('Nora', { text: 'Wsnu', isUnreadable: true });

  test('gives no value', () => {
    expect(fields).toMatchObject({ fullName: '', notes: '' });
  });

  test('still gives its phone number', () => {
    expect(classifyWithLine('7946', { isUnreadable: true }).fields.phones).toEqual([
      '+44 20 7946 0321',
    ]);
  });

  test('marks the field that it probably holds', () => {
    expect(fieldEvidence.fullName).toMatchObject({ reason: 'unreadableScript', lineIndexes: [0] });
  });
});

test('an email message is not a card', () => {
  const rows = ['Subject: Tuesday', 'Hi Peter,', 'See you then.', 'Best regards,', ...CLEAR_ROWS];
  expect(classify(rows).fieldEvidence.fullName.reason).toBe('notACard');
});

test('a page of text is not a card', () => {
  const rows = Array(4).fill(
    'The committee will meet again when the results of the survey are known',
  );
  expect(classify([...CLEAR_ROWS, ...rows]).fieldEvidence.fullName.reason).toBe('notACard');
});

test("two people's cards are not one card", () => {
  const otherRows = ['# Martin Okafor', 'Engineer', '', '+44 20 7946 0555', 'martin@example.com'];
  const lines = [...createColumn(CLEAR_ROWS), ...createColumn(otherRows, { x: 700 })];
  expect(classifyLines(lines).fieldEvidence.fullName.reason).toBe('multipleCards');
});

test('joins and marks an email address with a space in its local part', () => {
  expect(classify([...CLEAR_ROWS, 'tr ade@tidewell.com'])).toMatchObject({
    fields: { emails: ['nora@tidewell.com', 'trade@tidewell.com'] },
    flaggedFields: ['emails.1'],
  });
});

test('does not mark a number that may lack a space', () => {
  expect(getFlags([...CLEAR_ROWS, 'Mobile +44 7700 90{0|0 }123'])).toEqual([]);
});

test('marks an unbroken short number after an unknown label, which may be a registration', () => {
  expect(getFlags([...CLEAR_ROWS, 'PY 55501234'])).toContain('phones.1');
});
