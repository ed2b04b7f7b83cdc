import { applyQrContent } from '../../../app/scanning/qr/applyQrContent';
import { parseQrText } from '../../../app/scanning/qr/parseQrText';
import { listFlaggedPaths } from '../../../app/scanning/readingItems';

const PRINTED_FIELDS = {
  fullName: 'Mara Lindqvist',
  jobTitle: 'Creative Director',
  company: 'Fieldnote Studio',
  phones: ['+44 20 7946 0871'],
  emails: ['mara@fieldnote.example'],
  website: 'www.fieldnote.example',
  notes: '',
  rawText: '',
};
const MISREAD = { lineIndexes: [2], alternatives: [], risk: 0.3, reason: 'misread' };

const createVCard = (...lines) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\n');
const createOwnVCard = (...lines) => createVCard('FN:Mara Lindqvist', ...lines);

const applyCode = (text, changes = {}, fieldEvidence = {}) =>
  applyQrContent({ fields: { ...PRINTED_FIELDS, ...changes }, fieldEvidence }, parseQrText(text));

describe('a contact code', () => {
  test('settles a misread value and clears its flag', () => {
    const { fields, fieldEvidence } = applyCode(
      createOwnVCard('EMAIL:mara@fieldnote.example'),
      { emails: ['rnara@fieldnote.exampie'] },
      { 'emails.0': MISREAD },
    );

    expect(fields.emails).toEqual(['mara@fieldnote.example']);
    expect(fieldEvidence['emails.0']).toEqual({
      lineIndexes: [2],
      alternatives: [],
      risk: 0,
      source: 'qr',
    });
  });

  test('settles an uncertain digit', () => {
    const { fields } = applyCode(createOwnVCard('TEL:+442079460877'), {}, { 'phones.0': MISREAD });

    expect(fields.phones).toEqual(['+442079460877']);
  });

  test('is offered beside a clearly printed number with another digit', () => {
    const { fields, fieldEvidence } = applyCode(createOwnVCard('TEL:+442079460877'));

    expect(fields.phones).toEqual(['+44 20 7946 0871']);
    expect(fieldEvidence['phones.0']).toMatchObject({
      reason: 'qrDiffers',
      alternatives: ['+442079460877'],
    });
  });

  test('adds a number without doubling the printed one', () => {
    const { fields } = applyCode(
      createOwnVCard('TEL;TYPE=CELL:+447700900871', 'TEL:+442079460871'),
    );

    expect(fields).toMatchObject({
      phones: ['+44 20 7946 0871', '+447700900871'],
      phoneLabels: { '+447700900871': 'mobile' },
    });
  });

  test('keeps the printed values that it lacks', () => {
    expect(applyCode(createOwnVCard()).fields).toMatchObject(PRINTED_FIELDS);
  });

  test('is offered beside a title that really differs', () => {
    const { fields, fieldEvidence } = applyCode(createOwnVCard('TITLE:Design Director'));

    expect(fields.jobTitle).toBe('Creative Director');
    expect(fieldEvidence.jobTitle).toMatchObject({
      reason: 'qrDiffers',
      alternatives: ['Design Director'],
    });
  });

  test('does not remove printed accents', () => {
    const { fields } = applyCode(createVCard('FN:Joao Simoes'), { fullName: 'João Simões' });

    expect(fields.fullName).toBe('João Simões');
  });

  test('corrects a name and company that were assigned the wrong way round', () => {
    const { fields } = applyCode(createOwnVCard('ORG:Fieldnote Studio'), {
      fullName: 'Fieldnote Studio',
      company: 'Mara Lindqvist',
    });

    expect(fields).toMatchObject({ fullName: 'Mara Lindqvist', company: 'Fieldnote Studio' });
  });

  test.each(['Tomas Achebe', 'Marc Lindqvist'])(
    'of %s adds nothing to another person’s fields',
    (name) => {
      const { fields, fieldEvidence } = applyCode(createVCard(`FN:${name}`, 'TEL:+447700900555'));

      expect(fields).toMatchObject({ ...PRINTED_FIELDS, notes: `QR code: ${name}, +447700900555` });
      expect(fieldEvidence.fullName).toMatchObject({ reason: 'qrDiffers', alternatives: [name] });
    },
  );

  test('of the company does not replace the person', () => {
    const { fields, fieldEvidence } = applyCode(createVCard('FN:Fieldnote Studio'));

    expect(fields).toMatchObject(PRINTED_FIELDS);
    expect(fieldEvidence.fullName).toBeUndefined();
  });
});

describe('a link', () => {
  test('becomes the website of a card without one', () => {
    const { fields } = applyCode('https://fieldnote.example/mara', { website: '' });

    expect(fields.website).toBe('https://fieldnote.example/mara');
  });

  test.each([
    'https://bit.ly/3xYz',
    'https://printer.example/order',
    'https://fieldnote.example/?from=card',
  ])('to %s is noted and leaves the printed website unflagged', (link) => {
    const { fields, fieldEvidence } = applyCode(link);

    expect(fields).toMatchObject({ ...PRINTED_FIELDS, notes: `QR code: ${link}` });
    expect(fieldEvidence.website?.reason).toBeUndefined();
  });

  test('settles a misread website', () => {
    const { fields } = applyCode('https://www.fieldnote.example', {
      website: 'www.fie1dnote.example',
    });

    expect(fields.website).toBe('https://www.fieldnote.example');
  });

  test('to a profile becomes a social link', () => {
    const { fields } = applyCode('https://www.linkedin.com/in/mara-l');

    expect(fields.socials).toEqual([{ network: 'linkedin', handle: 'mara-l' }]);
  });
});

describe('a code whose charset was guessed', () => {
  const applyGuessedCode = (text, changes) =>
    applyQrContent(
      { fields: { ...PRINTED_FIELDS, ...changes }, fieldEvidence: {} },
      parseQrText(text),
      true,
    );

  test('does not replace a printed name', () => {
    const { fields, fieldEvidence } = applyGuessedCode(createVCard('FN:Karel Dvoøák'), {
      fullName: 'Karel Dvořák',
    });

    expect([fields.fullName, fieldEvidence.fullName.alternatives]).toEqual([
      'Karel Dvořák',
      ['Karel Dvoøák'],
    ]);
  });

  test('confirms a printed name that it equals', () => {
    const { fieldEvidence } = applyGuessedCode(createVCard('FN:Jörg Müller'), {
      fullName: 'Jörg Müller',
    });

    expect(fieldEvidence.fullName).toEqual(
      expect.not.objectContaining({ reason: expect.anything() }),
    );
  });

  test('flags only the non-ASCII values that it adds', () => {
    const { fieldEvidence } = applyGuessedCode(
      createOwnVCard('TITLE:Øeditel', 'ORG:Tidewell', 'TEL:+420 555 010 142'),
      { jobTitle: '', company: '' },
    );

    expect(listFlaggedPaths(fieldEvidence)).toEqual(['jobTitle']);
  });

  test('marks a non-ASCII note', () => {
    expect(applyGuessedCode(createOwnVCard('NOTE:Plzeò')).fields.notes).toBe(
      'Plzeò (some letters may be wrong)',
    );
  });
});
