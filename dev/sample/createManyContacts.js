import { contactSchema } from '../../app/records/schemas';

const GIVEN_NAMES = [
  'Amélie',
  'Jonas',
  'Priya',
  'Łukasz',
  'Wen',
  'Sofía',
  'Omar',
  'Grace',
  'Emre',
  'Noor',
  'Liam',
];
const FAMILY_NAMES = [
  'Müller',
  'Okafor',
  'García',
  'Chen',
  'Novak',
  'Haddad',
  'Smith',
  'Yılmaz',
  'Rossi',
  'Dubois',
  'Iyer',
  'Berg',
  'Costa',
];
const COMPANIES = [
  'Northwind Ltd',
  'Kestrel Capital',
  'Halden & Roe',
  'Oriel Talent',
  'Tidewell Logistics',
  'Fieldnote Studio',
  'Larkfield Group',
];
const NEWEST_TIME = Date.parse('2026-06-01T12:00:00Z');
const HOUR_MS = 3_600_000;

const pickItem = (items, index) => items[index % items.length];

/** Returns `count` invented contacts with every text field filled, newest first. */
export function createManyContacts(count, tagIds = []) {
  return Array.from({ length: count }, (_, index) => {
    const createdAt = new Date(NEWEST_TIME - index * HOUR_MS).toISOString();
    const cardFields = {
      fullName: `${pickItem(GIVEN_NAMES, index)} ${pickItem(FAMILY_NAMES, index)}`,
      jobTitle: 'Account Manager',
      company: pickItem(COMPANIES, index),
      phones: [`+44 20 7946 ${String(index).padStart(4, '0')}`, '+44 7700 900123'],
      emails: [`person${index}@example.com`],
      website: 'example.com',
      address: `${index} Alder Street, London EC1A 1AA`,
    };
    return contactSchema.parse({
      ...cardFields,
      id: `generated-${index}`,
      socials: [{ network: 'linkedin', handle: `person-${index}` }],
      rawText: Object.values(cardFields).flat().join('\n'),
      metAt: `Summit ${index % 50}`,
      metOn: createdAt.slice(0, 10),
      notes: `Talked about pricing and the spring rollout. Asked for a demo of feature ${index}.`,
      tagIds: tagIds.length > 0 ? [pickItem(tagIds, index)] : [],
      createdAt,
      updatedAt: createdAt,
    });
  });
}
