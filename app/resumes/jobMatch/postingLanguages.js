import { stemmer as stemDutch } from '@orama/stemmers/dutch';
import { stemmer as stemPorter } from '@orama/stemmers/english';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stemmer as stemItalian } from '@orama/stemmers/italian';
import { stemmer as stemPortuguese } from '@orama/stemmers/portuguese';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { deu, eng, fra, ita, nld, pol, por, spa } from 'stopword';
import { memoize } from '../../utils/memoize';
import { FILLER_WORD_LISTS } from './fillerWords';
import { createKeySet, getTextKey } from './tokenize';
import { ENGLISH_FILLER_WORDS, ENGLISH_SKILL_CUES } from './vocabulary';

/**
 * @typedef {object} PostingLanguage
 * @property {string} code
 * @property {(key: string) => string} getStem Equal for "mentored" and "mentoring".
 * @property {(key: string) => boolean} isFiller
 * @property {Set<string>} skillCues Keys after which a clause names skills.
 * @property {Set<string>} connectors Keys that join two nouns, as in "gestion de projet".
 */

const MAX_STEMMED_LENGTH = 40;
// Shorter stems merge unrelated words.
const MIN_FILLER_STEM_LENGTH = 5;

// Porter's algorithm gives each of these words the stem of an unrelated word.
const UNSTEMMED_WORDS = createKeySet(`
  accounting, accountability, animal, community, engine, experience, general, hospitality,
  marketing, networking, organ, organic, policy, product, productivity, programming, university`);

function stemEnglish(word) {
  if (UNSTEMMED_WORDS.has(word)) return word.toUpperCase();
  return stemPorter(
    word
      .replace(/^analy[sz](?:is|e|ed|ing)$/, 'analyze')
      .replace(/(.{3})is(e|ed|ing|ation)$/, '$1iz$2')
      .replace(/(.{4})our$/, '$1or')
      .replace(/^(mentor)ship$/, '$1')
      .replace(/^licence/, 'license')
      .replace(/^(?:led|leadership)$/, 'lead')
      .replace(/^taught$/, 'teach'),
  );
}

const stemPolish = (word) =>
  word.replace(/(.{4})(?:ami|ach|ego|ych|ich|iem|em|ej|ow|om|[ia]?[aeiouy])$/, '$1');

const LANGUAGE_SOURCES = {
  en: { stemWord: stemEnglish, stopWords: eng, cues: ENGLISH_SKILL_CUES },
  de: {
    stemWord: stemGerman,
    stopWords: deu,
    cues: 'kenntnisse, erfahrung, erfahrungen, umgang, ausbildung, studium',
  },
  fr: {
    stemWord: stemFrench,
    stopWords: fra,
    cues: 'maîtrise, maîtrisez, connaissance, expérience, compétence, formation, diplôme',
    connectors: "de, des, du, d'",
  },
  es: {
    stemWord: stemSpanish,
    stopWords: spa,
    cues: 'conocimiento, experiencia, dominio, manejo, formación, grado',
    connectors: 'de, del',
  },
  pt: {
    stemWord: stemPortuguese,
    stopWords: por,
    cues: 'conhecimento, experiência, domínio, vivência, formação',
    connectors: 'de, da, do, das, dos, a',
  },
  it: {
    stemWord: stemItalian,
    stopWords: ita,
    cues: 'conoscenza, conoscenze, esperienza, padronanza, competenze, laurea',
    connectors: "di, dei, del, della, delle, dell'",
  },
  nl: { stemWord: stemDutch, stopWords: nld, cues: 'kennis, ervaring, beheersing, opleiding' },
  pl: {
    stemWord: stemPolish,
    stopWords: pol,
    cues: 'znajomość, znajomości, doświadczenie, doświadczenia, umiejętność, wykształcenie',
  },
};

const listFillerWords = (code) => FILLER_WORD_LISTS[code]?.match(/\S+/g) ?? [];

const STOP_WORD_SETS = Object.entries(LANGUAGE_SOURCES).map(([code, { stopWords }]) => [
  code,
  new Set([...stopWords, ...listFillerWords(code)]),
]);

function createLanguage(code) {
  const { stemWord, stopWords, cues, connectors = '' } = LANGUAGE_SOURCES[code];
  const getStem = (key) => (key.length > MAX_STEMMED_LENGTH ? key : stemWord(key));
  const postingWords = listFillerWords(code).map(getTextKey);
  const skillCues = createKeySet(cues);
  // Postings in any language borrow English words such as "team" and "senior".
  const fillerKeys = new Set([...ENGLISH_FILLER_WORDS, ...postingWords]);
  if (code !== 'en')
    [...stopWords.map(getTextKey), ...skillCues].forEach((key) => fillerKeys.add(key));
  const fillerStems = new Set(
    postingWords.map(getStem).filter((stem) => stem.length >= MIN_FILLER_STEM_LENGTH),
  );
  return {
    code,
    getStem,
    isFiller: (key) => fillerKeys.has(key) || (code !== 'en' && fillerStems.has(getStem(key))),
    skillCues,
    connectors: createKeySet(connectors),
  };
}

const getLanguage = memoize(createLanguage);

/**
 * Returns the language with the most filler words in `text`, or English on a tie.
 * @returns {PostingLanguage}
 */
export function detectLanguage(text) {
  const words = text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
  const counts = STOP_WORD_SETS.map(([code, stopWords]) => {
    const count = words.filter((word) => stopWords.has(word)).length;
    // One word, such as "Go" or "plus", does not outweigh English.
    return { code, count: code === 'en' ? count + 1 : count };
  });
  const { code } = counts.sort((first, second) => second.count - first.count)[0];
  return getLanguage(code);
}
