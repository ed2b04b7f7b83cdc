import {
  CYRILLIC_LETTERS,
  GREEK_LETTERS,
  HIRAGANA,
  KATAKANA,
  VIETNAMESE_LETTERS,
} from '../../models/alphabet';
import { CJK_CHARACTERS_BY_LANGUAGE } from '../../models/cjkCharacters';
import { createCardText, createEmail, createPhoneNumber, getSeededFaker } from './cardText';
import * as vocabulary from './scriptVocabulary';

const MAX_ALPHABETIC_LENGTH = 32;
const MAX_CJK_LENGTH = 22;

const createSequence = (random, minLength, maxLength, createItem) =>
  Array.from({ length: random.getInteger(minLength, maxLength) }, createItem);

const createRandomWord = (random, characters, minLength, maxLength) =>
  createSequence(random, minLength, maxLength, () => random.pickItem(characters)).join('');

const capitalizeWord = (word) => word[0].toUpperCase() + word.slice(1);

const wordsByLocale = new Map();

/** The names of the world's regions and languages: natural text in any locale, from ICU. */
export const getLocaleWords = (locale) => {
  if (!wordsByLocale.has(locale)) {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const codes = letters.flatMap((first) => letters.map((second) => first + second));
    const getNames = (type, typeCodes) => {
      const names = new Intl.DisplayNames(locale, { type, fallback: 'none' });
      return typeCodes.map((code) => names.of(code));
    };
    const names = [
      ...getNames(
        'region',
        codes.map((code) => code.toUpperCase()),
      ),
      ...getNames('language', codes),
      ...getNames('currency', Intl.supportedValuesOf('currency')),
    ];
    wordsByLocale.set(
      locale,
      names.filter((name) => name && !/[(（\d]/.test(name)),
    );
  }
  return wordsByLocale.get(locale);
};

const fillPattern = (random, { person, location }, { places, words }, pattern) => {
  const createValueByName = {
    state: location.state,
    city: location.city,
    street: location.street,
    name: person.lastName,
    person: () => `${person.lastName()} ${person.firstName()}`,
    place: () => random.pickItem(places),
    word: () => random.pickItem(words),
  };
  return pattern
    .replace(/#/g, () => random.getInteger(0, 9))
    .replace(/\{(\w+)\}/g, (_, name) => createValueByName[name]());
};

const createLabelledValue = (random, { labels }, separators) => {
  const faker = getSeededFaker(random, 'en_US');
  const value = (random.getBoolean(0.75) ? createPhoneNumber : createEmail)(random, faker);
  return random.pickItem(labels) + random.pickItem(separators) + value;
};

const createLatinWord = (random) => createCardText(random).text.split(' ')[0];

const createAlphabeticCardText = (random, faker, { locale, words }) => {
  const { person } = faker;
  const pickAddress = () => fillPattern(random, faker, words, random.pickItem(words.addresses));
  const pickWord = () => random.pickItem(getLocaleWords(locale));
  const quoteName = (name) => random.pickItem([`«${name}»`, `"${name}"`, name, name]);
  const companyName = () => quoteName(random.getBoolean() ? person.lastName() : pickWord());
  return random.pickWeighted([
    [5, () => `${person.firstName()} ${person.lastName()}`],
    [3, () => `${person.lastName()} ${person.firstName()}`],
    [1, () => person.lastName()],
    [1, () => person.fullName()],
    [4, () => random.pickItem(words.titles)],
    [3, () => `${random.pickItem(words.legalForms)} ${companyName()}`],
    [3, pickAddress],
    [3, () => `${pickAddress()}, ${pickAddress()}`],
    [2, () => createLabelledValue(random, words, [': ', ' ', ':'])],
    [4, () => `${pickWord()} ${pickWord().toLowerCase()}`],
    [2, () => faker.lorem.words(3)],
    [2, () => random.shuffleItems([pickWord(), createLatinWord(random)]).join(' ')],
  ])();
};

const createCjkCardText = (random, faker, { locale, words, phoneticLetters }) => {
  const { person } = faker;
  const space = locale === 'ko' ? ' ' : random.pickItem(['', '', ' ']);
  const pickWord = () =>
    random.pickItem(random.getBoolean(0.6) ? words.words : getLocaleWords(locale));
  const createName = () => {
    const parts = [person.lastName(), person.firstName()];
    return random.getBoolean(0.2)
      ? [...parts.join('')].join(' ')
      : parts.join(random.pickItem(['', ' ']));
  };
  const createCompany = () => {
    const name = random.pickItem([pickWord(), person.firstName()]) + random.pickItem(words.words);
    const parts = [name, random.pickItem(words.legalForms)];
    return (locale.startsWith('zh') ? parts : random.shuffleItems(parts)).join(space);
  };
  const [title, unit] = [words.titles, words.units].map(random.pickItem);
  return random.pickWeighted([
    [5, createName],
    [2, () => `${title} ${createName()}`],
    [1, () => title],
    [3, () => unit + random.pickItem([space, ' ', ' / ', '・']) + title],
    [4, createCompany],
    [6, () => fillPattern(random, faker, words, random.pickItem(words.addresses))],
    [2, () => createLabelledValue(random, words, [': ', ' ', '：', ' : '])],
    [3, () => pickWord() + random.pickItem([space, space, '、', '・']) + pickWord()],
    [phoneticLetters ? 2 : 0, () => faker.lorem.words(2).replace(' ', space)],
    [2, () => random.shuffleItems([pickWord(), createLatinWord(random)]).join(space)],
  ])();
};

/** Random letters supply the rare ones, and keep the head from relying on spelling. */
const createRandomAlphabeticText = (random, { locale, letters }) => {
  const pickConsonant = () =>
    random.pickItem('b c ch d đ g h kh l m n ng nh ph s t th tr v'.split(' '));
  const createWord = () =>
    locale === 'vi'
      ? pickConsonant() +
        createRandomWord(random, letters, 1, 2) +
        random.pickItem(['', 'n', 'ng', 't', 'c'])
      : createRandomWord(random, letters, 2, 8);
  return createSequence(random, 2, 3, () => capitalizeWord(createWord())).join(' ');
};

const createRandomCjkText = (random, { characters, phoneticLetters }) =>
  createSequence(random, 3, 4, () => {
    const isPhonetic = phoneticLetters && random.getBoolean(0.2);
    const word = createRandomWord(
      random,
      isPhonetic ? random.pickItem(phoneticLetters) : characters,
      2,
      4,
    );
    return word + random.pickItem(['', '', '', ' ']);
  }).join('');

const { japanese, korean, simplifiedChinese, traditionalChinese } = CJK_CHARACTERS_BY_LANGUAGE;

/** `locale` is ICU's and `fakerLocale` faker's. `randomRate` is the share of random lines. */
export const LANGUAGES = {
  russian: {
    locale: 'ru',
    fakerLocale: 'ru',
    words: vocabulary.RUSSIAN,
    letters: CYRILLIC_LETTERS,
    randomRate: 0.12,
  },
  ukrainian: {
    locale: 'uk',
    fakerLocale: 'uk',
    words: vocabulary.UKRAINIAN,
    letters: CYRILLIC_LETTERS,
    randomRate: 0.12,
  },
  bulgarian: {
    locale: 'bg',
    fakerLocale: 'mk',
    words: vocabulary.BULGARIAN,
    letters: CYRILLIC_LETTERS,
    randomRate: 0.12,
  },
  serbian: {
    locale: 'sr',
    fakerLocale: 'mk',
    words: vocabulary.SERBIAN,
    letters: CYRILLIC_LETTERS,
    randomRate: 0.12,
  },
  greek: {
    locale: 'el',
    fakerLocale: 'el',
    words: vocabulary.GREEK,
    letters: GREEK_LETTERS,
    randomRate: 0.15,
  },
  vietnamese: {
    locale: 'vi',
    fakerLocale: 'vi',
    words: vocabulary.VIETNAMESE,
    letters: VIETNAMESE_LETTERS,
    randomRate: 0.25,
  },
  japanese: {
    locale: 'ja',
    fakerLocale: 'ja',
    words: vocabulary.JAPANESE,
    characters: japanese,
    phoneticLetters: [HIRAGANA, KATAKANA],
    randomRate: 0.45,
  },
  korean: {
    locale: 'ko',
    fakerLocale: 'ko',
    words: vocabulary.KOREAN,
    characters: korean,
    phoneticLetters: [korean],
    randomRate: 0.3,
  },
  traditionalChinese: {
    locale: 'zh-Hant',
    fakerLocale: 'zh_TW',
    words: vocabulary.TRADITIONAL_CHINESE,
    characters: traditionalChinese,
    randomRate: 0.6,
  },
  simplifiedChinese: {
    locale: 'zh-Hans',
    fakerLocale: 'zh_CN',
    words: vocabulary.SIMPLIFIED_CHINESE,
    characters: simplifiedChinese,
    randomRate: 0.55,
  },
};

/** Returns one line in `language`, an entry of LANGUAGES. */
export const createScriptText = (random, language, isRandom) => {
  const faker = getSeededFaker(random, language.fakerLocale);
  const [createRandomText, createText, maxLength] = language.characters
    ? [createRandomCjkText, createCjkCardText, MAX_CJK_LENGTH]
    : [createRandomAlphabeticText, createAlphabeticCardText, MAX_ALPHABETIC_LENGTH];
  const text = isRandom ? createRandomText(random, language) : createText(random, faker, language);
  return text.normalize('NFC').slice(0, maxLength).trim();
};
