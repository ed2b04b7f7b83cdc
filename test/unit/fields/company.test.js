import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { classifyRows, createColumn } from './classifyRows';

const DETAIL_ROWS = ['', '555-0134', '555-0135', '555-0136'];

const readCompany = (rows) => classifyRows([...rows, ...DETAIL_ROWS]).company;

test.each([
  ["# Miller's", '## Tree Service'],
  ['## Staatsministerium', '## für Wirtschaft und Arbeit'],
  ['Tidewell Life Sciences', '(India) Private Limited'],
  ['# Taller Mecánico', '## "El Faro"'],
  ['## Biuro Rachunkowe', '# BILANS'],
  ['## ÖZDENİZ', 'Gıda San. ve Tic. Ltd. Şti.'],
])('a company continues after "%s"', (...rows) => {
  expect(readCompany(rows)).toBe(rows.join(' ').replace(/#+ /g, ''));
});

test('an acronym is not joined to the name that it abbreviates', () => {
  expect(readCompany(['# TMC', 'Tidewell Marine Corporation'])).toBe('Tidewell Marine Corporation');
});

test('the first item of a service list is not joined to the name', () => {
  expect(readCompany(['# Tidewell', 'weddings | portraits | events'])).toBe('Tidewell');
});

test('an operator in the small print is not the company', () => {
  const rows = ['## Tidewell Inn', '', 'Managed by Stonegate Hospitality, LLC'];
  expect(readCompany(rows)).toBe('Tidewell Inn');
});

test('a government department is the employer', () => {
  const rows = ['## U.S. Department of Fisheries', '', '## Nora Lindqvist', 'Inspector'];
  expect(readCompany(rows)).toBe('U.S. Department of Fisheries');
});

test('labels are removed from the values of a form-like card', () => {
  const rows = ['Name: Nora Lindqvist', 'Title: Sales Engineer', 'Company: Tidewell Tools'];
  expect(classifyRows(rows)).toMatchObject({
    fullName: 'Nora Lindqvist',
    jobTitle: 'Sales Engineer',
    company: 'Tidewell Tools',
  });
});

test('large text that is read with low confidence is not the company', () => {
  const lines = [
    ...createColumn(['## Tidewell', ...DETAIL_ROWS]),
    ...createColumn(['# Wsnu'], { x: 700, confidence: 0.7 }),
  ];
  expect(classifyLines(lines).fields.company).toBe('Tidewell');
});

test('a printed name is preferred to the domain that contracts it', () => {
  expect(readCompany(['Apex Dynamics', '', 'info@apxd.com'])).toBe('Apex Dynamics');
});

test('two lines whose initials spell the domain are one name', () => {
  const rows = ['Yendrick Platt', 'Corwin & Bayer', '', 'info@ypcb.com'];
  expect(readCompany(rows)).toBe('Yendrick Platt Corwin & Bayer');
});

test('a proper name below the title is the company when no domain is printed', () => {
  expect(readCompany(['## Nora Lindqvist', 'Director', 'Tidewell'])).toBe('Tidewell');
});

test('a university is preferred to its center', () => {
  const rows = [
    'Eastmoor University',
    '',
    'Kendrick Imaging Center',
    '12 High Street, Salem, OR 97301',
  ];
  expect(readCompany(rows)).toBe('Eastmoor University');
});

test('a domain that is printed as a wordmark is the company', () => {
  expect(readCompany(['# tidewell.pl', '', 'ul. Lipowa 4, 15-001 Białystok'])).toBe('tidewell.pl');
});
