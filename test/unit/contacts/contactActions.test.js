import { getMessageUrl } from '../../../app/contacts/contactActions';

test('a message goes to an unlabelled number in a mobile range', () => {
  expect(getMessageUrl({ phones: ['+49 89 5550 4321', '+49 160 555 0199'] })).toBe(
    'sms:+491605550199',
  );
});

test('a message goes to an unlabelled number before a work number', () => {
  const person = { phones: ['555 0100', '555 0101'], phoneLabels: { '555 0100': 'work' } };
  expect(getMessageUrl(person)).toBe('sms:5550101');
});
