import { createDiacriticRepair } from '../../../app/scanning/fields/repairDiacritics';
import { repairSpelling } from '../../../app/scanning/fields/repairSpelling';
import { restoreSpaces } from '../../../app/scanning/fields/restoreSpaces';

test.each([
  ['SchoolofNursing', 'School of Nursing'],
  ['SENIORPROJECTMANAGER', 'SENIOR PROJECT MANAGER'],
  ['TheHarborClinic', 'The Harbor Clinic'],
])('restores the spaces of %s', (text, expected) => {
  expect(restoreSpaces(text)).toBe(expected);
});

test.each(['BrightWell', 'NORTHWIND', 'Projektmanager', 'Accountmanager'])(
  'leaves the compound %s whole',
  (text) => {
    expect(restoreSpaces(text)).toBe(text);
  },
);

test.each([
  ['Sales Manaqer', 'Sales Manager'],
  ['Tidewell lnc.', 'Tidewell Inc.'],
  ['TIDEW0RTH MARlNE', 'TIDEWORTH MARINE'],
  ['Geschaftsfuhrer', 'Geschäftsführer'],
  ['Biatystok', 'Białystok'],
  ['GENEL MUDUR', 'GENEL MÜDÜR'],
  ['MUHENDISLIK', 'MÜHENDİSLİK'],
])('repairs the spelling of "%s"', (text, expected) => {
  expect(repairSpelling(text)).toBe(expected);
});

test.each(['Krakow', 'Tidewell ltd', 'Aussendienst', 'Qorvanta', 'B2B Sales', 'Matthias'])(
  'leaves "%s" as printed',
  (text) => {
    expect(repairSpelling(text)).toBe(text);
  },
);

test.each([
  ['+48 601 555 214', 'Žuraw', 'Żuraw'],
  ['www.example.com.br', 'Joäo', 'João'],
  ['+90 216 555 14 03', 'DEMiR', 'DEMİR'],
  ['Tidewell GmbH', 'WeiB', 'Weiß'],
  ['+420 605 555 012', 'Žuraw', 'Žuraw'],
])('on a card with "%s", reads %s as %s', (cardText, text, expected) => {
  expect(createDiacriticRepair(cardText)(text)).toBe(expected);
});
