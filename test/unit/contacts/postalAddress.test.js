import fc from 'fast-check';
import { parseAddress } from '../../../app/contacts/postalAddress';

// Each expected value is street|city|region|postalCode|country.
test.each([
  ['12 Elm St, Suite 4, Portland, OR 97201', '12 Elm St, Suite 4|Portland|OR|97201|'],
  ['12 Elm St\nMiami FL 33101-1234\nUSA', '12 Elm St|Miami|FL|33101-1234|USA'],
  ['12 Elm St, Miami, FL 33101', '12 Elm St|Miami|FL|33101|'],
  ['12 Elm St, St. Louis, Missouri 63101', '12 Elm St|St. Louis|Missouri|63101|'],
  ['8 King St W, Toronto, ON M5H 1A1', '8 King St W|Toronto|ON|M5H 1A1|'],
  ['3 Pitt St, Sydney NSW 2000', '3 Pitt St|Sydney|NSW|2000|'],
  ['1 High St\nLondon\nEC1A 1BB\nUnited Kingdom', '1 High St|London||EC1A 1BB|United Kingdom'],
  ['Lindenweg 1, 70173 Stuttgart', 'Lindenweg 1|Stuttgart||70173|'],
  ['Kade 5, 1017 KH Amsterdam, Nederland', 'Kade 5|Amsterdam||1017 KH|Nederland'],
  ['Via Roma 3, 20121 Milano (MI)', 'Via Roma 3|Milano|MI|20121|'],
  ['4 MG Road, Pune - 411 001', '4 MG Road|Pune||411 001|'],
  ['〒100-0001 東京都千代田区千代田1-1', '千代田1-1|千代田区|東京都|100-0001|'],
  ['12 Elm St Portland OR 97201', '12 Elm St|Portland|OR|97201|'],
  ['2 rue Verte, 75001 Paris Cedex 01', '2 rue Verte|Paris Cedex 01||75001|'],
  ['8 Quay St, Auckland 1010, New Zealand', '8 Quay St|Auckland||1010|New Zealand'],
  ['1 High St\nLondon', '1 High St\nLondon||||'],
  ['Suite 5, 1200 Lakeshore', 'Suite 5, 1200 Lakeshore||||'],
  ['Acme House, PO Box 12345', 'Acme House, PO Box 12345||||'],
  ['', '||||'],
])('splits %j', (address, expectedParts) => {
  expect(Object.values(parseAddress(address)).join('|')).toBe(expectedParts);
});

test('keeps every letter and digit of any address exactly once', () => {
  const fragment = fc.constantFrom(
    ...'12 Elm St|Leeds|OR|97201|EC1A 1BB|70173 Ulm|USA|Kent|(MI)|100-0001|東京都|,|,|\n|-'.split(
      '|',
    ),
  );
  const getSortedCharacters = (text) => (text.match(/[\p{L}\d]/gu) ?? []).sort();
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 10 }), (fragments) => {
      const joinedParts = Object.values(parseAddress(fragments.join(' '))).join('');
      expect(getSortedCharacters(joinedParts)).toEqual(getSortedCharacters(fragments.join('')));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
