import { mergeFields } from '../../../app/scanning/mergeReadings';

const FRONT = {
  fullName: 'Ines Carvalho',
  jobTitle: 'Sales Director',
  company: 'Lumen Optics Ltd',
  phones: ['+44 20 7946 0871'],
  emails: ['ines@lumen.example'],
  notes: 'Stand 14',
  rawText: 'front',
};

test('the second side fills empty fields', () => {
  expect(mergeFields(FRONT, { website: 'lumen.example' })).toMatchObject({
    ...FRONT,
    website: 'lumen.example',
  });
});

test('values that both sides print are not doubled', () => {
  const back = {
    company: 'LUMEN OPTICS',
    phones: ['020 7946 0871'],
    emails: ['Ines@Lumen.example'],
    notes: 'Stand 14',
  };

  expect(mergeFields(FRONT, back)).toMatchObject(FRONT);
});

test('a number that differs in one digit is another number', () => {
  expect(mergeFields(FRONT, { phones: ['+44 20 7946 0872'] }).phones).toHaveLength(2);
});

test('a name in a second script becomes the alternate name', () => {
  expect(mergeFields(FRONT, { fullName: 'Инеш Карвалью' })).toMatchObject({
    fullName: 'Ines Carvalho',
    alternateName: 'Инеш Карвалью',
  });
});

test('a different value of a filled field goes to the notes', () => {
  expect(mergeFields(FRONT, { jobTitle: 'Directora comercial' })).toMatchObject({
    jobTitle: 'Sales Director',
    notes: 'Stand 14\nDirectora comercial',
  });
});

test('the raw text of both sides is kept', () => {
  expect(mergeFields(FRONT, { rawText: 'back' }).rawText).toBe('front\nback');
});
