import * as addressWords from '../../../app/scanning/fields/vocabulary/addressWords';
import * as contactLabels from '../../../app/scanning/fields/vocabulary/contactLabels';
import * as functionWords from '../../../app/scanning/fields/vocabulary/functionWords';
import * as nameAffixes from '../../../app/scanning/fields/vocabulary/nameAffixes';
import * as organizations from '../../../app/scanning/fields/vocabulary/organizations';
import * as places from '../../../app/scanning/fields/vocabulary/places';
import * as roles from '../../../app/scanning/fields/vocabulary/roles';

test('every term is folded and has at most three words, so that it can match', () => {
  const terms = [
    addressWords,
    contactLabels,
    functionWords,
    nameAffixes,
    organizations,
    places,
    roles,
  ]
    .flatMap(Object.values)
    .flatMap((value) => (value instanceof Set ? [...value] : []));
  expect(terms.filter((term) => !/^[a-z]+(?:_[a-z]+){0,2}$/.test(term))).toEqual([]);
});
