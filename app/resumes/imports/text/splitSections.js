import { getTextKey } from '../../../contacts/printedText';
import { isCommonWord } from '../../jobMatch/commonWords';
import { LANGUAGES } from '../../languages';
import { ORGANIZATION_KINDS } from '../../sections';
import {
  countWords,
  getLowercaseShare,
  isCompany,
  isJobTitle,
  isUppercase,
  isWebAddress,
  rateAsTitle,
} from './classifyText';

// Headings that people use besides those of LANGUAGES, folded and with underscores for spaces.
const OTHER_HEADINGS = {
  summary: 'profile objective about about_me overview statement uber_mich kurzprofil sobre_mi',
  experience: `internships employment work history experiences berufliche_erfahrung erfahrung werdegang
    beruflicher_werdegang experiences_professionnelles experiencia_laboral experiencia_profesional
    experiencia_profissional esperienza_lavorativa esperienze_lavorative esperienze_professionali
    esperienza_professionale ervaring doswiadczenie_zawodowe`,
  education: `academic_background bildung bildungsweg studium formations educacion estudios educacao
    formacion_academica formacao_academica formazione opleidingen edukacja`,
  skill: `competencies expertise technologies strengths knowledge_skills_and_abilities fahigkeiten
    kompetenzen competencias`,
  language: 'language_skills sprachkenntnisse jezyki_obce',
  certification: 'certificates certification licenses licences',
  project: 'portfolio',
  volunteering: 'volunteer volunteer_experience volunteer_work community_service',
  award: 'honors honours achievements honors_awards',
  publication: 'papers',
  contact: 'contact_details contact_information personal_details personal_information links',
  custom: `interests hobbies references speaking talks patents memberships affiliations courses
    coursework training teaching leadership activities extracurriculars conferences organizations
    extracurricular_activities test_scores additional_information interessen hobbys centres_d_interet intereses interessi zainteresowania`,
};
const QUALIFIER_PATTERN =
  /^(?:professional|work|relevant|technical|key|core|selected|personal|career|employment|executive|top|other|additional|recent|academic|areas of|my) /;
const JOB_LABEL_PATTERN = /(?:[Aa]chievements|[Tt]echnologies):$/;
const ACRONYM_PATTERN = /^[A-Z]{5,7}$/;
const MAX_HEADING_WORD_COUNT = 5;
const MIN_UNKNOWN_HEADING_LENGTH = 5;

// A key has no spaces, since a letter-spaced heading is copied as "S K I L L S".
const KINDS_BY_KEY = new Map([
  ...Object.entries(OTHER_HEADINGS).flatMap(([kind, headings]) =>
    headings.split(/\s+/).map((heading) => [getTextKey(heading), kind]),
  ),
  ...Object.values(LANGUAGES).flatMap(({ headings }) =>
    Object.entries(headings).map(([kind, heading]) => [getTextKey(heading), kind]),
  ),
]);

/** Returns the kind of section that the heading `text` starts, or null. */
export function findKnownKind(text) {
  if (/\d|[.,]$|^\p{Ll}/u.test(text) || text.length > 60) return null;
  const [firstTopic, ...otherTopics] = text.toLowerCase().split(/ (?:&|and|\/) /);
  const topic = firstTopic.replace(QUALIFIER_PATTERN, '');
  const isShort = countWords(otherTopics.join(' ')) <= 2;
  const keys = isShort ? [text, firstTopic, topic].map(getTextKey) : [];
  return keys.map((key) => KINDS_BY_KEY.get(key)).find(Boolean) ?? null;
}

/** Where headings are in capitals, so is a custom one. Employers and skills can be too. */
function isUnknownHeading(lines, index, currentKind) {
  const [previousLine, { text, dateRange }, nextLine] = [-1, 0, 1].map(
    (offset) => lines[index + offset],
  );
  const isPlain = /^[\p{L}\p{M} &’'-]+$/u.test(text) && countWords(text) <= MAX_HEADING_WORD_COUNT;
  if (!isPlain || dateRange || !nextLine || text.length < MIN_UNKNOWN_HEADING_LENGTH) return false;
  if (!currentKind || findKnownKind(nextLine.text) || isCompany(text) || isJobTitle(text)) {
    return false;
  }
  if (currentKind === 'skill') return countWords(nextLine.text) > 2 && !/[:,]/.test(nextLine.text);
  // An issuer stands between its entry's dates and its link or description.
  const isAcronym = ACRONYM_PATTERN.test(text) && !isCommonWord(text.toLowerCase());
  if (previousLine.dateRange && (isAcronym || isWebAddress(nextLine.text))) return false;
  if (
    previousLine.dateRange &&
    !nextLine.dateRange &&
    countWords(nextLine.text) > 4 &&
    getLowercaseShare(nextLine.text) > 0.5
  )
    return false;
  const isEntryHead = [text, nextLine.text].some((head) => rateAsTitle(head, currentKind) > 0);
  return !(isEntryHead && ORGANIZATION_KINDS.includes(currentKind));
}

const toSentenceCase = (text) => (isUppercase(text) ? text[0] + text.slice(1).toLowerCase() : text);

/** Splits "Skills: SQL, Python", and a heading in a left column, from the text beside it. */
function splitInlineHeading(line) {
  const [, label, rest] =
    /^([^:]+): (.+)$/.exec(line.text) ??
    /^(\p{Lu}{4,}(?: \p{Lu}{4,})?) (.*\p{Ll}.*)$/u.exec(line.text) ??
    [];
  if (!label) return null;
  return { label, restLine: { ...line, text: rest, cells: [rest] } };
}

function detectLanguageCode(sections) {
  const countMatches = ({ headings }) =>
    sections.filter(({ kind, title }) => getTextKey(headings[kind] ?? '') === getTextKey(title))
      .length;
  return Object.keys(LANGUAGES).reduce((best, code) =>
    countMatches(LANGUAGES[code]) > countMatches(LANGUAGES[best]) ? code : best,
  );
}

/**
 * Returns { headerLines, sections, languageCode }. A section is { kind, title, lines, sideBlocks },
 * where `kind` may be 'contact' and `title` is '' for the language's own heading. `sideSections`,
 * from `gatherSideColumn`, come last.
 */
export function splitSections(lines, sideSections) {
  const knownHeadings = [
    ...lines.filter((line) => !line.isMarked && findKnownKind(line.text)),
    ...sideSections.map(({ title }) => ({ text: title })),
  ];
  const uppercaseCount = knownHeadings.filter(({ text }) => isUppercase(text)).length;
  const usesCapitals = uppercaseCount > 1 && uppercaseCount * 2 >= knownHeadings.length;
  const usesColons = knownHeadings[0]?.text.endsWith(':');
  const headerLines = [];
  const sections = [];

  lines.forEach((line, index) => {
    const currentKind = sections.at(-1)?.kind;
    const hasHeadingStyle = (text) => !line.isMarked && (!usesCapitals || isUppercase(text));
    const startSection = (kind, title, sectionLines = []) =>
      sections.push({
        kind,
        title: toSentenceCase(title.replace(/:$/, '')),
        lines: sectionLines,
        sideBlocks: [],
      });
    const inline = splitInlineHeading(line);
    const inlineKind = inline && hasHeadingStyle(inline.label) && findKnownKind(inline.label);
    // "Languages: Python" is a group of skills, and "Technologies: Go" a detail of a job.
    const isInlineHeading =
      inlineKind &&
      (isUppercase(inline.label) || knownHeadings.length < 2) &&
      inlineKind !== 'contact';

    // So is "Key achievements:", unless the headings end in colons.
    const isJobLabel =
      currentKind === 'experience' && !usesColons && JOB_LABEL_PATTERN.test(line.text);

    if (hasHeadingStyle(line.text) && !isJobLabel && findKnownKind(line.text)) {
      startSection(findKnownKind(line.text), line.text);
    } else if (isInlineHeading) {
      startSection(inlineKind, inline.label, [inline.restLine]);
    } else if (
      usesCapitals &&
      sections.at(-1)?.lines.length > 0 &&
      hasHeadingStyle(line.text) &&
      isUnknownHeading(lines, index, currentKind)
    ) {
      startSection('custom', line.text);
    } else (sections.at(-1)?.lines ?? headerLines).push(line);
  });

  for (const { title, blocks } of sideSections) {
    const kind = findKnownKind(title) ?? 'custom';
    sections.push({ kind, title: toSentenceCase(title), lines: [], sideBlocks: blocks });
  }

  const languageCode = detectLanguageCode(sections);
  const isDefaultTitle = ({ kind, title }) =>
    getTextKey(LANGUAGES[languageCode].headings[kind] ?? '') === getTextKey(title);
  return {
    headerLines,
    sections: sections.map((section) =>
      isDefaultTitle(section) ? { ...section, title: '' } : section,
    ),
    languageCode,
  };
}
