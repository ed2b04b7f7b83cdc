import fc from 'fast-check';
import { parsePersonName, splitPersonName } from '../../../app/contacts/personName';

test('a name of two plain words splits as under the full rules', () => {
  const word = fc.constantFrom(
    ...'Ida Moss Zoë Müller Dr Sri Sir Jr Esq Phd Ma Van De Wang Wei Nguyen Ivanov Ivan García Il'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(word, word, (first, second) => {
      const fullName = `${first} ${second}`;
      expect(parsePersonName(fullName)).toMatchObject(splitPersonName(fullName));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
