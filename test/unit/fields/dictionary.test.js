import fc from 'fast-check';
import { createFilter, hasKey } from '../../../app/scanning/fields/vocabulary/bloomFilter';
import {
  getDictionaryTags,
  hasAccentedWord,
} from '../../../app/scanning/fields/vocabulary/dictionary';

test('a filter has each of its keys', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' }), { minLength: 1 }), (keys) => {
      const filter = createFilter(keys);
      expect(keys.filter((key) => !hasKey(filter, key))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a filter matches fewer than 3 in 1,000 other strings', () => {
  const createKeys = (prefix) => Array.from({ length: 10000 }, (_, index) => `${prefix}${index}`);
  const filter = createFilter(createKeys('key'));
  expect(createKeys('other').filter((key) => hasKey(filter, key)).length).toBeLessThan(30);
});

test.each([
  ['lighthouse', 'anyEnglish'],
  ['instytutu', 'anyWord'],
  ['kowalczyk', 'anySurname'],
  ['indore', 'city'],
])('"%s" has the tag %s', (word, tag) => {
  expect(getDictionaryTags(word)).toContain(tag);
});

test('the dictionary has real accents but not invented ones', () => {
  expect(['medellín', 'universíty'].map(hasAccentedWord)).toEqual([true, false]);
});
