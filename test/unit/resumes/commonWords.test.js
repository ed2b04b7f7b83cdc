import { isCommonWord } from '../../../app/resumes/jobMatch/commonWords';
import { ENGLISH_WORD_TERMS } from '../../../app/scanning/fields/vocabulary/generated/englishWords';

test('finds every word of the vocabulary', () => {
  const words = ENGLISH_WORD_TERMS.trim().split(/\s+/);
  expect(words.filter((word) => !isCommonWord(word))).toEqual([]);
});

test.each(['aaa', 'aband', 'kubernetes', 'zzz'])('does not find %s', (word) => {
  expect(isCommonWord(word)).toBe(false);
});
