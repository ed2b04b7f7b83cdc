import { LANGUAGES } from '../../languages';
import { countWords } from './classifyText';

const GRADE_LABELS = ['gpa', ...Object.values(LANGUAGES).map(({ grade }) => grade)];
const GRADE_PATTERN = new RegExp(
  `(?:^|[ ,(]+)(?:${GRADE_LABELS.join('|')})(?:: | (?=\\d))([^()]+)\\)?$`,
  'i',
);
// A template prints another label for a bare number, so this one stays in the value.
const CGPA_PATTERN = /(?:^|[ ,(]+)(cgpa(?:: | (?=\d))[^()]+)\)?$/i;
const TRAILING_GPA_PATTERN = /(?:^|[ ,(]+)([0-4]\.\d+(?: ?\/ ?4(?:\.\d+)?)? GPA)\)?$/;
// "Final mark: Distinction", "Abschlussnote: 1,3" and "Mention Très Bien".
const OWN_LABEL_PATTERN =
  /^[^:]*\b(?:c?gpa|grade|mark|score|average|classification|result|honou?rs): |^[\p{L} ]+: \d[\d.,/ %]*$|^mention /iu;
const MAX_GRADE_WORD_COUNT = 8;

/** Returns the match of a grade at the end of `text`, with its value in the first group, or null. */
export const findGrade = (text) =>
  CGPA_PATTERN.exec(text) ?? GRADE_PATTERN.exec(text) ?? TRAILING_GPA_PATTERN.exec(text);

const startsWithGrade = (text) => findGrade(text)?.index === 0;

/** True if `text` is a grade as a template prints it: after our label, or with the user's own. */
export const isPrintedGrade = (text) =>
  startsWithGrade(text) ||
  (OWN_LABEL_PATTERN.test(text) && countWords(text) <= MAX_GRADE_WORD_COUNT);

/** Returns the `level` that prints as `text`. The user's own label is part of it. */
export const readPrintedGrade = (text) => (startsWithGrade(text) ? findGrade(text)[1] : text);
