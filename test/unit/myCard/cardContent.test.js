import { getCardContent } from '../../../app/screens/myCard/card/cardContent';
import { buildProfile } from '../../fixtures/factories';

const getContent = (fields) => getCardContent(buildProfile(fields));

test.each([
  ['Dr. Ana de la Cruz Jr.', 'AC'],
  ['Cher', 'C'],
  ['山田 太郎', '山田'],
])('gives "%s" the monogram "%s"', (fullName, expectedMonogram) => {
  expect(getContent({ fullName }).monogram).toBe(expectedMonogram);
});

test('keeps a short name on one line', () => {
  expect(getContent({ fullName: 'Ana de la Cruz' }).nameLines).toEqual(['Ana de la Cruz']);
});

test('breaks a long name at the space nearest its middle', () => {
  expect(getContent({ fullName: 'Alexandra Catherine Montgomery de Reyes' }).nameLines).toEqual([
    'Alexandra Catherine',
    'Montgomery de Reyes',
  ]);
});

test('stacks a short name at its family name', () => {
  expect(getContent({ fullName: 'Ana de la Cruz' }).stackedNameLines).toEqual([
    'Ana',
    'de la Cruz',
  ]);
});

test('shows a website without its scheme', () => {
  expect(getContent({ website: 'https://example.com/' }).website).toBe('example.com');
});
