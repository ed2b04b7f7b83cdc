import { getCardContent } from '../../../app/screens/myCard/card/cardContent';
import { buildProfile } from '../../fixtures/factories';

const getContent = (fields) => getCardContent(buildProfile(fields));

test.each([
  ['Dr. Ana de la Cruz Jr.', 'AC'],
  ['Jane Smith, Realtor', 'JS'],
  ['Cher', 'C'],
  ['山田 太郎', '山田'],
])('gives "%s" the monogram "%s"', (fullName, expectedMonogram) => {
  expect(getContent({ fullName }).monogram).toBe(expectedMonogram);
});

test('follows corrected name parts in the monogram', () => {
  const nameParts = { givenName: 'Wei', familyName: 'Chen' };
  expect(getContent({ fullName: 'Chen Wei', nameParts }).monogram).toBe('WC');
});

test('shows the first phone that is not excluded', () => {
  const phones = ['+44 7700 900417', '+44 20 7946 0123'];
  expect(getContent({ phones, excludedValues: [phones[0]] }).phone).toBe(phones[1]);
});

test('stacks a short name at its family name', () => {
  expect(getContent({ fullName: 'Ana de la Cruz' }).stackedName).toEqual(['Ana', 'de la Cruz']);
});

test('shows a website without its scheme', () => {
  expect(getContent({ website: 'https://example.com/' }).website).toBe('example.com');
});
