import fc from 'fast-check';

import {
  parsePersonName,
  removeNameAffixes,
  splitPersonName,
} from '../../../app/contacts/personName';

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
  ['Jane Doe REALTOR®', { givenName: 'Jane', familyName: 'Doe', suffix: 'REALTOR®' }],
  ['Jane Doe, Realtor', { givenName: 'Jane', familyName: 'Doe', suffix: 'Realtor' }],
  [
    'Jane Doe, Interior Designer',
    { givenName: 'Jane', familyName: 'Doe', suffix: 'Interior Designer' },
  ],
  ['Jane Doe, Beekeeper', { givenName: 'Jane', familyName: 'Doe', suffix: 'Beekeeper' }],
  ['JANE POE, CISSP', { givenName: 'JANE', familyName: 'POE', suffix: 'CISSP' }],
  ['JANE POE, CCSP', { givenName: 'JANE', familyName: 'POE', suffix: 'CCSP' }],
  ['Jane Poe CFP®', { givenName: 'Jane', familyName: 'Poe', suffix: 'CFP®' }],
  ['Dana Reyes (she/her)', { givenName: 'Dana', familyName: 'Reyes' }],
  ['Dana Reyes, they/them', { givenName: 'Dana', familyName: 'Reyes' }],
  ['Robert "Bob" King', { givenName: 'Robert', familyName: 'King' }],
  ['Bonham Carter, Helena', { givenName: 'Helena', familyName: 'Bonham Carter' }],
  ['Cole, Sam, Jr.', { givenName: 'Sam', familyName: 'Cole', suffix: 'Jr.' }],
  ['Smith, J.D.', { givenName: 'J.D.', familyName: 'Smith' }],
  ['Dipl.-Ing. Eva Roth', { prefix: 'Dipl.-Ing.', givenName: 'Eva', familyName: 'Roth' }],
  ['Dr. rer. nat. Eva Roth', { prefix: 'Dr. rer. nat.', givenName: 'Eva', familyName: 'Roth' }],
  ['Sri Wahyuni', { givenName: 'Sri', familyName: 'Wahyuni' }],
  ['Suryani, S.Kom', { givenName: 'Suryani', suffix: 'S.Kom' }],
  ['Lucía Gómez Prado', { givenName: 'Lucía', familyName: 'Gómez Prado' }],
  ['YAMADA Taro', { givenName: 'Taro', familyName: 'YAMADA' }],
  ['Jean DE LA TOUR', { givenName: 'Jean', familyName: 'DE LA TOUR' }],
  ['AJ Smith', { givenName: 'AJ', familyName: 'Smith' }],
  ['TAN Wei Ming', { givenName: 'Wei Ming', familyName: 'TAN' }],
  ['Tan Wei Ming', { givenName: 'Wei Ming', familyName: 'Tan' }],
  ['Wang Xiaoming', { givenName: 'Xiaoming', familyName: 'Wang' }],
  ['Li Wang', { givenName: 'Li', familyName: 'Wang' }],
  ['Kim Min-jun', { givenName: 'Min-jun', familyName: 'Kim' }],
  ['Kim Novak', { givenName: 'Kim', familyName: 'Novak' }],
  ['王小明', { givenName: '小明', familyName: '王' }],
  ['王 小 明', { givenName: '小明', familyName: '王' }],
  ['王小明先生', { givenName: '小明', familyName: '王', suffix: '先生' }],
  ['欧阳明', { givenName: '明', familyName: '欧阳' }],
  ['山田太郎', { givenName: '太郎', familyName: '山田' }],
  ['佐々木健', { givenName: '健', familyName: '佐々木' }],
  ['森さくら', { givenName: 'さくら', familyName: '森' }],
  ['김민준', { givenName: '민준', familyName: '김' }],
  ['남궁민수', { givenName: '민수', familyName: '남궁' }],
  ['David Wang 王大卫', { givenName: 'David', familyName: 'Wang' }],
  ['Nguyễn Thị Hương', { givenName: 'Hương', middleName: 'Thị', familyName: 'Nguyễn' }],
  ['Tran Van Minh', { givenName: 'Minh', middleName: 'Van', familyName: 'Tran' }],
  ['Hoang Nguyen', { givenName: 'Hoang', familyName: 'Nguyen' }],
  ['Петров Иван Сергеевич', { givenName: 'Иван', middleName: 'Сергеевич', familyName: 'Петров' }],
  ['Иван Сергеевич Петров', { givenName: 'Иван', middleName: 'Сергеевич', familyName: 'Петров' }],
  ['Петров И. С.', { givenName: 'И.', middleName: 'С.', familyName: 'Петров' }],
  [
    'Petrova Anna Sergeyevna',
    { givenName: 'Anna', middleName: 'Sergeyevna', familyName: 'Petrova' },
  ],
  ['JOHN McDONALD', { givenName: 'JOHN', familyName: 'McDONALD' }],
  ['JANE DOE, CEO', { givenName: 'JANE', familyName: 'DOE', suffix: 'CEO' }],
  ['Smith Jones, Oliver', { givenName: 'Oliver', familyName: 'Smith Jones' }],
  ['Dana Reyes - She/Her', { givenName: 'Dana', familyName: 'Reyes' }],
  ['Dana Reyes 🙂', { givenName: 'Dana', familyName: 'Reyes' }],
  ['Dr.Jane Doe', { prefix: 'Dr.', givenName: 'Jane', familyName: 'Doe' }],
  ['Mr & Mrs Cole', { prefix: 'Mr & Mrs', familyName: 'Cole' }],
  ['ジョン・スミス', { givenName: 'ジョン', familyName: 'スミス' }],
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
      const joinedParts = Object.values(parsePersonName(fullName)).join(' ');
      expect(getSortedWords(joinedParts)).toEqual(getSortedWords(fullName));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('keeps every letter of a name with remarks or without spaces exactly once', () => {
  const word = fc.constantFrom(
    ...'Dr. (she/her) "Bo" 王小明 김민준 様 TAN Nguyễn van Петров И. , - PhD Ana ( )'.split(' '),
  );
  const getSortedLetters = (text) => (text.match(/\p{L}/gu) ?? []).sort();
  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      const joinedParts = Object.values(parsePersonName(words.join(' '))).join('');
      expect(getSortedLetters(joinedParts)).toEqual(getSortedLetters(words.join('')));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['Prof. Dr. Eva Roth, MBA (she/her)', 'Eva Roth'],
  ['Sam Cole, Jr., CPA', 'Sam Cole, Jr.'],
  ['Robert "Bob" King', 'Robert King'],
  ['Reyes, Dr. Dana', 'Reyes, Dana'],
])('removes the affixes of %s', (fullName, expectedName) => {
  expect(removeNameAffixes(fullName)).toBe(expectedName);
});
