const VIETNAMESE_LETTERS = 'àáâãèéêìíòóôõùúýăđĩũơưạảấầẩẫậắằẳẵặẹẻẽếềểễệỉịọỏốồổỗộớờởỡợụủứừửữựỳỵỷỹ';

/** For each language, its letters with diacritics and what shows that a card uses it. */
const LANGUAGES = [
  ['ąćęłńóśźż', /\+ ?48|\bul\.|\.pl\b|sp\. ?z|\bnip\b|\bkom\.|[ąęł]\p{L}.*[ąęłż]/su],
  ['áâãàçéêíóôõú', /\+ ?55|\+ ?351|\.(?:br|pt)\b|\b(?:rua|cep|fone|ltda)\b|ção|\bsão\b/],
  ['çğıöşüâi\u0307', /\+ ?90|\.tr\b|\b(?:mah|cad|sok|şti)\b|ğ/],
  ['äöüß', /\+ ?4[139]|\.(?:de|at|ch)\b|gmbh|stra(?:ß|ss)e|str\. ?\d/],
  ['àâçéèêëîïôùûœ', /\+ ?3[23]|\+ ?41|\.(?:fr|be|ch|ca)\b|\b(?:rue|cedex|tél|sarl)\b/],
  ['áéíóúñü', /\+ ?(?:34|5[1-46-9])|\.(?:es|mx|ar|cl|pe)\b|\b(?:calle|avda?|av|col|cel|de la)\b/],
  ['àèéìòù', /\+ ?39|\.it\b|\b(?:via|piazza|s\.?r\.?l)\b/],
  ['åäöæøé', /\+ ?4[5-7]|\+ ?35[48]|\.(?:se|no|dk|fi|is)\b/],
  ['áäčďéěíľňóôřšťúůýž', /\+ ?42[01]|\.(?:cz|sk)\b|s\.r\.o/],
  ['áéíóöőúüű', /\+ ?36|\.hu\b|\bkft\b/],
  ['ăâîșțşţ', /\+ ?40|\.ro\b/],
  ['čćđšž', /\+ ?38[1-7]|\.(?:hr|si|rs|ba)\b|d\.o\.o/],
  [VIETNAMESE_LETTERS, /\+ ?84|\.vn\b|[ơư\u1ea0-\u1ef9].*[ơư\u1ea0-\u1ef9]/s],
];

/** Returns the lowercase letters with diacritics that the languages of `cardText` use. */
export function listCardLetters(cardText) {
  const text = cardText.toLowerCase();
  return LANGUAGES.flatMap(([letters, pattern]) => (pattern.test(text) ? letters : [])).join('');
}

/** Whether `text` has a Latin letter with a diacritic that is not among `cardLetters`. */
export function hasForeignLetter(text, cardLetters) {
  const letters = text.toLowerCase().match(/[ß-öø-ɏ\u0307\u1e00-\u1eff]/g) ?? [];
  return letters.some((letter) => !cardLetters.includes(letter));
}
