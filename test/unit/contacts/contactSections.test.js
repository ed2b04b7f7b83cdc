import { createSortedSections } from '../../../app/contacts/contactSections';
import { buildContact } from '../../fixtures/factories';

function summarizeSections(fieldName, values, sortOrder) {
  const contacts = values.map((value) => buildContact({ [fieldName]: value }));
  return createSortedSections(contacts, sortOrder, '2026-10-15').map((section) => [
    section.title,
    ...section.contacts.map((contact) => values.indexOf(contact[fieldName])),
  ]);
}

test('recent contacts are grouped by week, then by month', () => {
  const timestamps = ['2026-10-14', '2026-10-03', '2026-09-20', '2026-09-10', '2025-09-10'].map(
    (date) => `${date}T12:00:00.000Z`,
  );

  expect(summarizeSections('createdAt', timestamps, 'recent')).toEqual([
    ['This week', 0],
    ['October', 1],
    ['September', 2, 3],
    ['September 2025', 4],
  ]);
});

test('names are sorted without case or accents, and other scripts come last', () => {
  expect(summarizeSections('fullName', ['王小明', 'Zoë', 'emil', '3M', 'Édith'], 'name')).toEqual([
    ['E', 4, 2],
    ['Z', 1],
    ['#', 3, 0],
  ]);
});

test('companies are sorted, and contacts without one come last', () => {
  expect(summarizeSections('company', ['', 'Oriel', 'Kestrel', 'ORIEL'], 'company')).toEqual([
    ['Kestrel', 2],
    ['Oriel', 1, 3],
    ['No company', 0],
  ]);
});

test('the event of the latest contact comes first', () => {
  expect(summarizeSections('metAt', ['', 'Summit', 'Fair'], 'event')).toEqual([
    ['Summit', 1],
    ['Fair', 2],
    ['No event', 0],
  ]);
});
