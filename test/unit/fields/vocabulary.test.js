import * as addressWords from '../../../app/scanning/fields/vocabulary/addressWords';
import * as contactLabels from '../../../app/scanning/fields/vocabulary/contactLabels';
import * as functionWords from '../../../app/scanning/fields/vocabulary/functionWords';
import * as organizations from '../../../app/scanning/fields/vocabulary/organizations';
import * as personalNames from '../../../app/scanning/fields/vocabulary/personalNames';
import * as places from '../../../app/scanning/fields/vocabulary/places';
import * as roles from '../../../app/scanning/fields/vocabulary/roles';
import { listTerms, splitWords } from '../../../app/scanning/fields/vocabulary/words';

test('every term is folded and has at most three words, so that it can match', () => {
  const terms = [
    addressWords,
    contactLabels,
    functionWords,
    personalNames,
    organizations,
    places,
    roles,
  ]
    .flatMap(Object.values)
    .flatMap((value) => (value instanceof Set ? [...value] : []));
  expect(terms.filter((term) => !listTerms(splitWords(term)).includes(term))).toEqual([]);
});
