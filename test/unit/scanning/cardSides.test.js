import { isCardReady } from '../../../app/scanning/batch/batchCards';
import { listFlaggedValues, mergeSideFields } from '../../../app/scanning/cardSides';
import { buildScan } from '../../fixtures/scans';

const MISSING_NAME = { fullName: { reason: 'missing' } };
const front = buildScan({
  fields: { fullName: 'Olga Smirnova', company: 'Northwind Ltd' },
  lineValues: [[], []],
});
const logoSide = buildScan({ fields: { company: 'Northwind' }, fieldEvidence: MISSING_NAME });

const toCapture = (scan, values) => ({ status: 'recognized', scan, ...values });
const isReady = (...scans) =>
  isCardReady({ front: toCapture(scans[0]), back: toCapture(scans[1]) });

test('a name in a second script becomes the alternate name', () => {
  const back = buildScan({ fields: { fullName: 'Ольга Смирнова' } });

  expect(mergeSideFields([front, back])).toMatchObject({
    fullName: 'Olga Smirnova',
    alternateName: 'Ольга Смирнова',
  });
});

test('the side with the name wins, even if it was photographed second', () => {
  expect(mergeSideFields([logoSide, front]).company).toBe('Northwind Ltd');
});

test('a back with only a logo leaves a card ready', () => {
  expect(isReady(front, logoSide)).toBe(true);
});

test('a flagged value that the back adds needs review', () => {
  const back = buildScan({
    fields: { emails: ['olga@northwind.com'] },
    fieldEvidence: { 'emails.0': { reason: 'misread' } },
  });

  expect(isReady(front, back)).toBe(false);
});

test('an unreadable name on the back flags the alternate name', () => {
  const back = buildScan({
    fields: {},
    fieldEvidence: { fullName: { reason: 'unreadableScript' } },
  });

  expect(listFlaggedValues([front, back])).toMatchObject([
    { fieldName: 'alternateName', sideIndex: 1 },
  ]);
});

test('a card waits for its back to be read', () => {
  const back = toCapture(null, { status: 'queued' });

  expect(isCardReady({ front: toCapture(front), back })).toBe(false);
});

test('the back completes a company that was guessed from the front', () => {
  const guessedFront = buildScan({
    fields: { fullName: 'Olga Smirnova', company: 'Northwind' },
    fieldEvidence: { company: { reason: 'ambiguous' } },
  });
  const back = buildScan({ fields: { company: 'Northwind Trading Ltd' } });

  expect(mergeSideFields([guessedFront, back]).company).toBe('Northwind Trading Ltd');
});

test('a back with text beyond its outline needs review, even if the front settles its flags', () => {
  expect(isReady(front, { ...logoSide, omission: 'cutOff' })).toBe(false);
});

test('a back that is a page of text needs review', () => {
  const back = buildScan({ fields: {}, fieldEvidence: { fullName: { reason: 'notACard' } } });

  expect(isReady(front, back)).toBe(false);
});

test('a back that names another person flags the name', () => {
  const back = buildScan({ fields: { fullName: 'Tomas Achebe', phones: ['+44 20 7946 0999'] } });

  expect(listFlaggedValues([front, back])).toMatchObject([
    { fieldName: 'fullName', reason: 'otherPerson', alternatives: ['Tomas Achebe'] },
  ]);
});

describe('a QR code on the back', () => {
  const back = {
    ...buildScan({
      fields: { fullName: 'Olga Smirnova', jobTitle: 'Buyer', emails: ['olga@northwind.com'] },
      lineValues: [],
    }),
    qrCodes: ['MECARD:N:Smirnova,Olga;TITLE:Buyer;EMAIL:olga@northwind.com;;'],
  };

  test('settles a misread value of the front', () => {
    const misreadFront = buildScan({
      fields: { fullName: 'Olga Smirnova', emails: ['o1ga@northwind.com'] },
    });

    expect(mergeSideFields([misreadFront, back]).emails).toEqual(['olga@northwind.com']);
  });

  test('is offered where the front really differs', () => {
    const otherFront = buildScan({ fields: { fullName: 'Olga Smirnova', jobTitle: 'Director' } });

    expect(listFlaggedValues([otherFront, back])).toMatchObject([
      { value: 'Director', reason: 'qrDiffers', alternatives: ['Buyer'] },
    ]);
  });
});
