import fc from 'fast-check';
import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import {
  createInternationalFormatter,
  createMobileDetector,
} from '../../../app/contacts/numberingPlans';

const EXAMPLES = getCountries().flatMap(
  (country) => getExampleNumber(country, mobileExamples)?.number ?? [],
);

test('formats an unspaced number of any country as the parser does', () => {
  const formatInternational = createInternationalFormatter();
  fc.assert(
    fc.property(
      fc.constantFrom(...EXAMPLES),
      fc.integer({ min: 100, max: 999 }),
      (example, ending) => {
        const number = example.slice(0, -3) + ending;
        expect(formatInternational(number)).toBe(
          parsePhoneNumberFromString(number).formatInternational(),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("detects each country's mobile example as the parser does", () => {
  const expectedNumbers = EXAMPLES.filter(
    (number) => parsePhoneNumberFromString(number).getType() === 'MOBILE',
  );
  expect(EXAMPLES.filter(createMobileDetector())).toEqual(expectedNumbers);
});
