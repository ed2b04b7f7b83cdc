import { clamp } from '../../utils/numbers';
import { collapseWhitespace, foldText } from '../../utils/text';
import { isCommonWord } from './commonWords';
import { getKnownLength } from './knownTerms';
import { cleanText, tokenizeText } from './tokenize';

/**
 * A clause of a posting. `kind` is 'title', 'heading', 'required', 'preferred', 'role' (duties and anything
 * unclassified) or 'aside' (the employer, pay, benefits and the hiring process).
 * @typedef {{ text: string, kind: string }} Segment
 */

const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 7;
const MAX_HEADER_LINE_COUNT = 4;

/** Returns a pattern for any of the comma-separated `phrases`, as whole words of folded text. */
const createPattern = (phrases) =>
  new RegExp(String.raw`\b(?:${phrases.trim().split(/,\s+/).join('|')})\b`);

const PREFERRED_PATTERN = createPattern(`
  preferred, preferabl[ey], ideally, desirable, desired, (?:nice|good).to.haves?, bonus points?,
  an? (?:\\w+ )?(?:plus|bonus|advantage|asset), advantageous, beneficial, not required, ^bonus,
  nice if, extra credit, stand out, pluses, wunschenswert\\w*, von vorteil, idealerweise, vorzugsweise,
  ein plus, un (?:\\w+ )?(?:plus|atout), souhaitee?s?, appreciee?s?, idealement, deseables?,
  valorables?, valorara\\w*, valoramos, preferiblemente, desejave(?:l|is), diferencia(?:l|is),
  preferencialmente, gradit[aeio], preferenzial[ei], preferibilmente, een pre, pluspunt\\w*,
  bij voorkeur, mile widzian\\w+, atutem`);
const REQUIRED_PATTERN = createPattern(`
  required, must, mandatory, essential, erforderlich, zwingend, exigee?s?, indispensables?,
  imprescindibles?, obrigatori[oa]s?, richiest[aeio], vereist, wymagan[aey]`);

// The first kind whose pattern occurs in a heading applies.
const HEADING_PATTERNS = Object.entries({
  preferred: PREFERRED_PATTERN,
  aside: createPattern(`
    (?:benefits|perks|compensation|salary|rewards)(?=\\W*$| and | & | package| include| range),
    we(?:.ll)? offer, in it for you, you(?:.ll| will)? (?:get|love), ^why, to apply, who we are,
    ^about (?!you|th(?:e|is) (?:job|role|position|opportunity))\\w+, equal opportunity, life at,
    ^(?:job |work )?location(?: of \\w+)?$, our (?:story|mission|company|values|culture), company (?:overview|description),
    (?:hiring|interview|application|recruitment) (?:process|steps?|stages), next steps,
    physical (?:\\w+ )?(?:demands|requirements|qualifications), working conditions, wir bieten,
    bieten wir, uber uns, vorteile, unser angebot, nous offrons, avantages, qui sommes,
    a propos de (?!vous)\\w+, processus de recrutement, ofrecemos, se ofrece, beneficios,
    sobre (?:nosotros|nos|a empresa), quienes somos, oferecemos, quem somos, offriamo, si offre,
    chi siamo, (?:wij|we) bieden, bieden (?:wij|we), over ons, arbeidsvoorwaarden, oferujemy,
    benefity, o nas`),
  required: createPattern(`
    requirements?, qualifications?, ^required, must.haves?, skills(?=\\W*$| and | & |.{0,2}\\w+),
    essential(?=\\W*$), ^licen[cs]es, ^certifications, about you, who you are, look(?:ing)? for, ideal candidate, you(?:.ll| will)? (?:bring|need|have),
    tech(?:nology)? stack, person specification, profile?, anforderungen, qualifikationen?,
    bringen sie mit, bringst du mit, competences, requisitos, perfil, qualificacoes, requisiti,
    profilo, competenze, (?:functie.?)?eisen, profiel, (?:wij|we) vragen, vragen (?:wij|we),
    wie ben jij, wymagania, oczekujemy, oczekiwania`),
  role: createPattern(`
    performance areas, job functions, purpose, responsibilities, duties, summary, description, overview, the (?:role|job|position),
    you(?:.ll| will)(?: do| be doing|\\W*$), aufgaben, missions?, funciones, responsabilidades,
    atividades, responsabilita, mansioni, taken, wat ga je doen, obowiazk\\w+, zadania`),
});

const CONDITIONS_PATTERN = createPattern(`
  equal (?:employment )?opportunit\\w+, without regard to, regardless of, reasonable accommodations?,
  ^(?:salary|pay|rate|schedule|shifts?|hours|(?:work )?location|(?:job|employment|contract) types?|(?:closing|start) date|reports to|department|division)(?= ?:),
  ^(?:recruitment|requisition|vacancy|posting|reference|ref|req|job)(?: id| code| number| no)?\\W{1,3}\\w*\\d,
  ^we offer, ^posted, ^to apply, (?:call|contact|email) \\w+ (?:at|on), base salary,
  (?:salary|pay) range, background checks?, drug (?:test|screen)\\w*, lift\\w* (?:up to )?\\d+,
  visa sponsorship, paid time off, (?:health|dental|vision|life) insurance, 401.?k, parental leave,
  core values, mission statement, vaccination polic\\w+, flsa, date approved,
  founded in, featured in, time ?zones?, utc, headquartered, backed by, our mission, years of age`);

const EMPLOYER_SENTENCE_PATTERN = createPattern(`
  we, wir, nous, somos, siamo, wij, jestesmy, is (?:an? (?:leading|global|fast.growing)|the (?:largest|leading|world)|one of)`);
const ROLE_SENTENCE_PATTERN = createPattern(`
  your?, looking for, seek\\w*, hiring, need(?:ed)?, requir\\w+, expect, use, role, position, candidate,
  suchen, erwarten, recherchons, recrutons, buscamos, procuramos, cerchiamo, zoeken, vragen, szukamy`);

// These labels name a field of the posting, and no skill.
const FIELD_LABEL_PATTERN = /^(?:education|training|certifications?|licen[cs]es?|job title): /i;
const BULLET_PATTERN = /^(?:[^\p{L}\p{N}\s#*.(]|\*(?!\*)|\d{1,2}[.)] )\s?/u;
const PROSE_PATTERN = /( \p{Ll}+){3}|^[^\p{L}\d]|:/u;
const HEADER_LOCATION_PATTERN = /[,·|•(–]| - /;
const CLAUSE_END_PATTERN = /(?<=[^.]{2}[.!?]) (?=\P{Ll})|; /u;
// Some job boards drop line breaks, which gives "approval.Process" and "RequirementsBachelor".
const MISSING_BREAK_PATTERN =
  /(\p{Ll}{3}\)?\.|Purpose|Responsibilities|Requirements|Qualifications|Benefits)(?=\p{Lu}\p{Ll}{2})/gu;
// "payrollsProficiency" and "PURPOSETo". A few such words can be product names.
const JOINED_WORDS_PATTERN = /(?:\b(?!use)[a-z]{3,}|\))(?=[A-Z][A-Za-z])|[A-Z]{6}(?=[A-Z][a-z])/g;
// "TeamFLSA Status:" and "EnglishOwn transport".
const JOINED_CAPITALIZED_PATTERN = /\b([A-Z][a-z]{3,})([A-Z][A-Za-z]{2,})\b/g;
const MIN_JOINED_WORD_COUNT = 4;
const LEADING_PREFERENCE_PATTERN =
  / (?=(?:preferably|ideally|idealerweise|vorzugsweise|id[ée]alement|preferi\w+mente|bij voorkeur) )/i;

const isShort = (line) =>
  line.length <= MAX_HEADING_LENGTH && line.split(' ').length <= MAX_HEADING_WORD_COUNT;
const isPreference = (text) => PREFERRED_PATTERN.test(foldText(text));

function getHeadingKind(text) {
  if (!isShort(text) || /[.,]$/.test(text)) return null;
  const foldedText = foldText(text).replace(/^\W+/, '');
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? null;
}

/** True if the line is laid out as a heading, whatever it says. */
function hasHeadingLayout(lines, index) {
  const line = lines[index];
  if (!line || !isShort(line) || BULLET_PATTERN.test(line) || /[.,]$/.test(line)) return false;
  const nextLine = lines[index + 1] || lines[index + 2] || '';
  const previousLine = lines[index - 1] || lines[index - 2] || '';
  const followsContent = previousLine.endsWith('.') || BULLET_PATTERN.test(previousLine);
  const isAboveParagraph = nextLine.includes('. ') && !line.includes(',');
  return (
    isAboveParagraph ||
    /^#|^\*\*|[:?]$/.test(line) ||
    BULLET_PATTERN.test(nextLine) ||
    (followsContent && nextLine !== '')
  );
}

/** Separates "Java (Kotlin preferred)" and "SQL required, Python a plus" into their two parts. */
function splitClauses(line) {
  return line
    .replace(/\(([^()]{1,80})\)/g, (whole, inner) => (isPreference(inner) ? `; ${inner}; ` : whole))
    .split(CLAUSE_END_PATTERN)
    .flatMap((clause) => clause.split(LEADING_PREFERENCE_PATTERN))
    .flatMap((clause) =>
      isPreference(clause) && REQUIRED_PATTERN.test(foldText(clause)) ? clause.split(', ') : clause,
    );
}

function getClauseKind(clause, sectionKind) {
  const foldedClause = foldText(clause);
  if (CONDITIONS_PATTERN.test(foldedClause)) return 'aside';
  if (sectionKind === 'aside') return sectionKind;
  if (PREFERRED_PATTERN.test(foldedClause)) return 'preferred';
  if (sectionKind !== 'role') return sectionKind;
  if (REQUIRED_PATTERN.test(foldedClause)) return 'required';
  const isAboutEmployer =
    EMPLOYER_SENTENCE_PATTERN.test(foldedClause) && !ROLE_SENTENCE_PATTERN.test(foldedClause);
  return isAboutEmployer ? 'aside' : 'role';
}

/** Job boards put the employer and the city on the lines below the job title, the city last. */
function countHeaderLines(lines) {
  const bodyIndex = lines.findIndex((line) => PROSE_PATTERN.test(line) || getHeadingKind(line));
  const headerLines = lines.slice(0, clamp(bodyIndex, 0, MAX_HEADER_LINE_COUNT));
  return headerLines.findLastIndex((line) => HEADER_LOCATION_PATTERN.test(line)) + 1;
}

/** An unknown name is two words if a label starts inside it, or a common word follows a skill. */
function splitJoinedWord(word, first, second, index, text) {
  const isKnown = (name) => getKnownLength(tokenizeText(name), 0) > 0;
  const startsLabel = /^(?: [A-Z][a-z]+)?:/.test(
    text.slice(index + word.length, index + word.length + MAX_HEADING_LENGTH),
  );
  const isJoined =
    !isKnown(word) && (startsLabel || (isKnown(first) && isCommonWord(second.toLowerCase())));
  return isJoined ? `${first}\n${second}` : word;
}

function restoreLineBreaks(posting) {
  const text = posting.replace(MISSING_BREAK_PATTERN, '$1\n');
  const joinedWordCount = text.match(JOINED_WORDS_PATTERN)?.length ?? 0;
  if (joinedWordCount < MIN_JOINED_WORD_COUNT) return text;
  return text
    .replace(JOINED_WORDS_PATTERN, '$&\n')
    .replace(JOINED_CAPITALIZED_PATTERN, splitJoinedWord);
}

/** Returns the lines of `posting`. A line that starts in lowercase continues a long line above. */
function splitLines(posting) {
  const lines = [];
  let previousLine = '';
  for (const line of restoreLineBreaks(cleanText(posting))
    .trim()
    .split(/\r\n|[\r\n]/)
    .map(collapseWhitespace)) {
    const isContinuation = /^\p{Ll}/u.test(line) && /^.{15}.*[^:]$/.test(previousLine);
    if (isContinuation) lines[lines.length - 1] += ` ${line}`;
    else lines.push(line);
    previousLine = line;
  }
  return lines;
}

/**
 * Returns every clause of `posting` with the kind of its section.
 * @returns {Segment[]}
 */
export function splitPosting(posting) {
  const lines = splitLines(posting);
  const headerLineCount = countHeaderLines(lines);
  let sectionKind = 'role';
  return lines.flatMap((line, index) => {
    const text = line.replace(BULLET_PATTERN, '');
    const [label, ...values] = text.split(/: (?=.)/);
    const labelKind = getHeadingKind(label);
    const isHeadingLayout = hasHeadingLayout(lines, index);
    // "BSN preferred" and "Strong SQL skills" are items, although they contain a heading's word.
    const isItem =
      text !== line || (!isHeadingLayout && /\S (?:preferred|a plus|\w+ skills)$/i.test(text));
    if (labelKind && values.length === 0 && !isItem) {
      sectionKind = labelKind;
      return { text, kind: labelKind === 'aside' ? 'aside' : 'heading' };
    }
    const isTitle = index === 0 && lines.length > 1 && !labelKind && !/[.:!?]$/.test(line);
    if (isTitle) return { text, kind: 'title' };
    if (index > 0 && index < headerLineCount) return { text, kind: 'aside' };
    // An unknown heading ends a section about the employer, and is a subheading anywhere else.
    if (isHeadingLayout && sectionKind === 'aside') sectionKind = 'role';
    const lineKind = (values.length > 0 && labelKind) || sectionKind;
    return splitClauses(text.replace(FIELD_LABEL_PATTERN, '')).map((clause) => ({
      text: clause,
      kind: getClauseKind(clause, lineKind),
    }));
  });
}
