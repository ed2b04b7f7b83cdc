import fc from 'fast-check';
import { MAX_TERM_COUNT } from '../../../app/resumes/jobMatch/extractKeyTerms';
import { matchJobPosting } from '../../../app/resumes/jobMatch/matchJobPosting';
import { MAX_POSTING_LENGTH } from '../../../app/resumes/jobMatch/postingLimit';
import { SAMPLE_JOB_POSTING } from '../../../dev/sample/sampleJobPosting';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';
import { JOB_POSTINGS } from '../../fixtures/jobPostings';

const matchSummary = (posting, summary) => matchJobPosting(posting, buildResume({ summary }), []);
const getTerms = (posting) => matchSummary(posting, '').missingTerms;

test('splits the terms into those that the resume has and lacks', () => {
  expect(matchSummary('You know Python and Docker.', 'Python developer')).toEqual({
    foundTerms: ['Python'],
    missingTerms: ['Docker'],
  });
});

test.each(['C++', 'C#', '.NET', 'Node.js', 'CI/CD', 'A/B testing', 'project management', 'R&D'])(
  'keeps %s whole',
  (term) => {
    expect(getTerms(`You have strong ${term} skills.`)).toEqual([term]);
  },
);

test.each([
  ['KUBERNETES', 'kubernetes'],
  ['APIs', 'Designed an API'],
  ['data pipeline', 'Built data pipelines'],
  ['problem-solving', 'problem solving'],
  ['React.js', 'React'],
  ['café', 'Cafe manager'],
])('finds "%s" in "%s"', (term, summary) => {
  expect(matchSummary(term, summary).foundTerms).toEqual([term]);
});

test.each([
  ['Java', 'JavaScript'],
  ['C++', 'C and C#'],
  ['.NET', 'net revenue'],
  ['Go', 'Owned the go-to-market plan'],
  ['Excel', 'I excel at planning'],
  ['project management', 'Led a project. Management approved.'],
])('does not find "%s" in "%s"', (term, summary) => {
  expect(matchSummary(term, summary).missingTerms).toEqual([term]);
});

test('ignores filler words', () => {
  expect(getTerms("We're looking for a strong candidate with 5+ years of experience.")).toEqual([]);
});

test('reads "Go" as a language only in a list', () => {
  expect(getTerms('You go above and beyond with Rust.')).toEqual(['Rust']);
  expect(getTerms('Rust, Go or Java')).toContain('Go');
});

test('ignores the benefits but not the requirements after them', () => {
  expect(getTerms('Benefits:\n- Pension\nRequirements:\n- SQL')).toEqual(['SQL']);
});

test('reads "Benefits administration" as a duty, not as the start of the benefits', () => {
  expect(getTerms('Duties:\n- Benefits administration\n- Payroll')).toContain('Payroll');
});

test.each(['Python is a core part of our stack.', 'Zendesk is a big plus, as is Zendesk Sell.'])(
  'does not take the subject of "%s" for the employer',
  (posting) => {
    expect(getTerms(posting).join(' ')).toContain(posting.split(' ')[0]);
  },
);

describe.each(Object.entries(JOB_POSTINGS))('the %s posting', (_, posting) => {
  test('has the terms that a recruiter would name', () => {
    expect(getTerms(posting.text)).toEqual(expect.arrayContaining(posting.expectedTerms));
  });

  test('has no employer, place, benefit or personal quality', () => {
    const words = getTerms(posting.text).join(' ').split(' ');
    expect(words.filter((word) => posting.irrelevantWords.includes(word))).toEqual([]);
  });
});

test('ignores web and email addresses', () => {
  expect(getTerms('SQL. Apply at https://example.com/python or java@example.com')).toEqual(['SQL']);
});

test('does not count a hidden entry', () => {
  const entries = [buildResumeEntry({ section: 'skill', heading: 'SQL', hidden: true })];
  expect(matchJobPosting('SQL', buildResume(), entries).missingTerms).toEqual(['SQL']);
});

test.each([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['curly apostrophes', (text) => text.replaceAll("'", '’')],
  ['soft hyphens', (text) => text.replaceAll('ment', '\u00adment')],
  ['wrapped lines', (text) => text.replaceAll(' management', '\nmanagement')],
  ['other bullet marks', (text) => text.replaceAll('•', '▪')],
])('finds the same terms with %s', (_, rewrite) => {
  expect(getTerms(rewrite(SAMPLE_JOB_POSTING))).toEqual(getTerms(SAMPLE_JOB_POSTING));
});

test('refuses a posting over the length limit', () => {
  expect(() => getTerms('a'.repeat(MAX_POSTING_LENGTH + 1))).toThrow(RangeError);
});

const postings = fc
  .array(fc.oneof(fc.constantFrom(...SAMPLE_JOB_POSTING.split(/\s+/)), fc.string()), {
    maxLength: 120,
    size: 'max',
  })
  .map((words) => words.join(' '));

test('a resume that quotes the posting lacks no term', () => {
  fc.assert(
    fc.property(postings, (posting) => matchSummary(posting, posting).missingTerms.length === 0),
    { seed: 1, numRuns: 50 },
  );
});

test('lists a bounded number of terms', () => {
  const posting = Array.from({ length: 100 }, (_, index) => `tool${index}x`).join(', ');
  expect(getTerms(posting)).toHaveLength(MAX_TERM_COUNT);
});
