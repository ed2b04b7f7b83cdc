import fc from 'fast-check';

import { splitPersonName } from '../../../app/contacts/personName';

const EMPTY_NAME = { prefix: '', givenName: '', middleName: '', familyName: '', suffix: '' };

test.each([
  ['Dana Reyes', { givenName: 'Dana', familyName: 'Reyes' }],
  ['  Dana \u00a0 Reyes ', { givenName: 'Dana', familyName: 'Reyes' }],
  ['Cher', { givenName: 'Cher' }],
  ['Mary Ann J. Smith', { givenName: 'Mary', middleName: 'Ann J.', familyName: 'Smith' }],
  ['Ana de la Cruz', { givenName: 'Ana', familyName: 'de la Cruz' }],
  ['ANA DE LA CRUZ', { givenName: 'ANA', familyName: 'DE LA CRUZ' }],
  ['José Ortega y Gasset', { givenName: 'José', familyName: 'Ortega y Gasset' }],
  ['Van Morrison', { givenName: 'Van', familyName: 'Morrison' }],
  ['Minh Le', { givenName: 'Minh', familyName: 'Le' }],
  ['Jack Ma', { givenName: 'Jack', familyName: 'Ma' }],
  ['Dr. Lee Jr.', { prefix: 'Dr.', familyName: 'Lee', suffix: 'Jr.' }],
  ['Dr. van der Berg', { prefix: 'Dr.', familyName: 'van der Berg' }],
  ['Prof. Dr. Eva Roth', { prefix: 'Prof. Dr.', givenName: 'Eva', familyName: 'Roth' }],
  ['Sam Cole III, Ph.D.', { givenName: 'Sam', familyName: 'Cole', suffix: 'III, Ph.D.' }],
  ['Sam Cole, CISSP, P.E.', { givenName: 'Sam', familyName: 'Cole', suffix: 'CISSP, P.E.' }],
  ['García Márquez, Gabriel', { givenName: 'Gabriel', familyName: 'García Márquez' }],
  ['DE LA CRUZ, ANA', { givenName: 'ANA', familyName: 'DE LA CRUZ' }],
  ['Reyes, Dr. Dana', { prefix: 'Dr.', givenName: 'Dana', familyName: 'Reyes' }],
  ['山田 太郎', { givenName: '太郎', familyName: '山田' }],
  ['김 민준', { givenName: '민준', familyName: '김' }],
  ['Анна Иванова', { givenName: 'Анна', familyName: 'Иванова' }],
  ['Dr.', { givenName: 'Dr.' }],
  ['', {}],
  [' , ', {}],
])('splits "%s"', (fullName, expectedParts) => {
  expect(splitPersonName(fullName)).toEqual({ ...EMPTY_NAME, ...expectedParts });
});

test('keeps every word of any name exactly once', () => {
  const word = fc.oneof(
    fc.constantFrom('Dr.', 'Jr.', 'de', 'y', 'MBA', ',', '山田', 'Ana'),
    fc.fullUnicodeString({ maxLength: 5 }),
  );
  const getSortedWords = (text) => (text.match(/[^\s,]+/g) ?? []).sort();
  fc.assert(
    fc.property(fc.array(word, { maxLength: 7 }), (words) => {
      const fullName = words.join(' ');
      const joinedParts = Object.values(splitPersonName(fullName)).join(' ');
      expect(getSortedWords(joinedParts)).toEqual(getSortedWords(fullName));
    }),
    { seed: 1, numRuns: 500 },
  );
});
