/**
 * Recognition confuses diacritics. Once a card shows its language, a letter that the language does
 * not use is replaced by the similar one that it does.
 */
const LANGUAGES = [
  {
    name: 'Polish',
    evidence: /\+48|\bul\.|\.pl\b|Sp\. ?z/,
    letters: { ž: 'ż', š: 'ś', č: 'ć', ň: 'ń', ñ: 'ń', ò: 'ó', ô: 'ó', ő: 'ó', ě: 'ę' },
  },
  {
    name: 'Portuguese',
    evidence: /\+55|\+351|\.(?:br|pt)\b|\b(?:rua|cep|fone)\b|ç[ãäā]o|\bs[ãäā]o\b|- ?SP\b/i,
    letters: { ä: 'ã', ā: 'ã', å: 'ã', ă: 'ã', ō: 'õ', ö: 'õ', ş: 'ç' },
  },
  {
    name: 'Turkish',
    evidence: /\+90|\.tr\b|\b(?:mah|cad|sok|şti)\b|ğ/i,
    letters: {
      š: 'ş',
      ś: 'ş',
      ć: 'ç',
      č: 'ç',
      ú: 'ü',
      ù: 'ü',
      ű: 'ü',
      ó: 'ö',
      ő: 'ö',
      õ: 'ö',
      í: 'i',
    },
    // A dotted capital is read as a lowercase letter.
    repair: (text) =>
      text.replace(
        /(?<=\p{Lu}{2})i(?!\p{Ll})|i(?=\p{Lu}{2})|(?<=\p{Lu})i(?=\p{Lu}(?!\p{Ll}))/gu,
        'İ',
      ),
  },
  {
    name: 'German',
    evidence: /\+49|\+43|\.(?:de|at)\b|GmbH|stra(?:ß|B|ss)e/,
    letters: { ā: 'ä', ã: 'ä', ō: 'ö', õ: 'ö', ū: 'ü', ű: 'ü', ù: 'ü' },
    repair: (text) => text.replace(/(?<=\p{Ll}[aeiouäöü]|\p{Lu}[aeiouäöü])B(?=e\b|er\b|\b)/gu, 'ß'),
  },
];

function replaceLetter(letter, letters) {
  const replacement = letters[letter.toLowerCase()];
  if (!replacement) return letter;
  return letter === letter.toLowerCase() ? replacement : replacement.toUpperCase();
}

/** Returns a function that repairs the diacritics of any text on the card with `cardText`. */
export function createDiacriticRepair(cardText) {
  const languages = LANGUAGES.filter(({ evidence }) => evidence.test(cardText));
  if (languages.length !== 1) return (text) => text;
  const [{ letters, repair = (text) => text }] = languages;
  return (text) => repair(text.replace(/[À-ž]/g, (letter) => replaceLetter(letter, letters)));
}
