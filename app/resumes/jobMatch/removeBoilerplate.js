import { collapseWhitespace } from '../../utils/text';
import { hasKnownTerm } from './knownTerms';

// This separator replaces removed text, so that the words around it do not form a phrase.
const GAP = '|';
const MAX_HEADER_LINE_COUNT = 4;

const BENEFITS_HEADING_PATTERN =
  /^\W*((our |the |company |(salary|pay) (and|&) )?(benefits|perks|compensation)( (and|&) (benefits|perks|rewards)| include| package)?\W*|(what we offer|we offer|what.s in it for you|what you(.ll| will)? get|why (join|work)|how to apply)\b.{0,25})$/i;
const ROLE_HEADING_PATTERN =
  /^\W*(\w+ )?(requirements|qualifications|responsibilities|skills|duties|experience|summary|description|about (you|th(e|is) (job|role|position))|the role|what you|what we.re looking for|who you|your?)\b.{0,30}$/i;
const COMPANY_HEADING_PATTERN = /^\W*(about|who we are|our (story|mission|company))\b.{0,30}$/i;
const ROLE_SENTENCE_PATTERN =
  /\b(your?|looking for|seeking|hiring|experience|require[sd]?|must)\b/i;
const CONDITIONS_SENTENCE_PATTERNS = [
  /equal (employment )?opportunit|without regard to|regardless of (race|age|gender)/i,
  /^\W*(salary|pay|rate|schedule|shifts?|hours|(work )?location|(job|employment|contract) types?|(closing|start) date|benefits)\s*:/i,
  /^\W*(we offer|posted |to apply|(call|contact|email) \w+ (at|on) )/i,
  /\b(base salary|(salary|pay) range)\b/i,
  /\b(background check|drug (test|screen)|lift (up to )?\d+|visa sponsorship)/i,
];

const NAME = String.raw`\p{Lu}[\p{L}\d'’]*(?: (?:& )?\p{Lu}[\p{L}\d'’]*){0,3}`;
const EMPLOYER_PATTERN = new RegExp(
  String.raw`(?:^|\. )(?:(?:At|Join) (${NAME}),? (?:we|as)|(${NAME}) is (?:an? (?!(?:\w+ ){0,2}(?:plus|must|bonus|requirement|advantage|asset))|one of|seeking|looking|hiring|committed))`,
  'gmu',
);
const LOCATION_PATTERN = new RegExp(
  String.raw`\bin ${NAME}, \p{Lu}\p{Lu}(?=[.\s])(?! (?:and|or) )|\b(?:based|located|offices?|headquartered) in ${NAME}|\b[Rr]eport(?:s|ing) (?:directly )?to (?:the |our )?${NAME}`,
  'gu',
);
const PROSE_PATTERN = /( \p{Ll}+){3}|^[^\p{L}\d]|:/u;
const HEADER_LOCATION_PATTERN = /[,·|•(–]| - /;

const mentionsRole = (sentence) => ROLE_SENTENCE_PATTERN.test(sentence) || hasKnownTerm(sentence);

/** Blanks the list of benefits, and the paragraph under a heading about the employer. */
function removeSections(lines) {
  let section = 'role';
  return lines.map((line) => {
    if (BENEFITS_HEADING_PATTERN.test(line)) section = 'benefits';
    else if (ROLE_HEADING_PATTERN.test(line)) section = 'role';
    else if (COMPANY_HEADING_PATTERN.test(line)) section = 'company';
    else if (section === 'company' && line.trim()) {
      section = 'role';
      return filterSentences(line, mentionsRole);
    }
    return section === 'role' || !line.trim() ? line : GAP;
  });
}

function filterSentences(line, isKept) {
  return line
    .split(/(?<=\. )/)
    .map((sentence) => (isKept(sentence) ? sentence : `${GAP} `))
    .join('');
}

function isAboutRole(sentence) {
  if (CONDITIONS_SENTENCE_PATTERNS.some((pattern) => pattern.test(sentence))) return false;
  return sentence.search(EMPLOYER_PATTERN) < 0 || mentionsRole(sentence);
}

/** Job boards put the employer and the city on the lines below the job title, the city last. */
function removeHeaderLines(lines) {
  const bodyIndex = lines.findIndex(
    (line) => PROSE_PATTERN.test(line) || ROLE_HEADING_PATTERN.test(line),
  );
  const headerLines = lines.slice(0, Math.min(Math.max(0, bodyIndex), MAX_HEADER_LINE_COUNT));
  const lastIndex = headerLines.findLastIndex((line) => HEADER_LOCATION_PATTERN.test(line));
  return lines.map((line, index) =>
    index > 0 && index <= lastIndex && !hasKnownTerm(line) ? GAP : line,
  );
}

function removeEmployerNames(text, posting) {
  const names = Array.from(posting.matchAll(EMPLOYER_PATTERN), (match) => match[1] ?? match[2]);
  // NAME matches no character that has a meaning in a regular expression.
  return [...new Set(names)]
    .filter((name) => !hasKnownTerm(name))
    .reduce((result, name) => result.replace(new RegExp(String.raw`\b${name}\b`, 'g'), GAP), text);
}

/** Returns `posting` without its employer, location, pay, benefits and legal notices. */
export function removeBoilerplate(posting) {
  const lines = posting
    .trim()
    .split(/\r\n|[\r\n]/)
    .map(collapseWhitespace);
  const text = removeSections(removeHeaderLines(lines))
    .map((line) => filterSentences(line, isAboutRole))
    .join('\n');
  return removeEmployerNames(text.replace(LOCATION_PATTERN, GAP), lines.join('\n'));
}
