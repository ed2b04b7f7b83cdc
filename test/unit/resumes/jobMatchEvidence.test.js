import { extractKeyTerms } from '../../../app/resumes/jobMatch/extractKeyTerms';
import { findTermRanges, matchJobPosting } from '../../../app/resumes/jobMatch/matchJobPosting';
import { getEntrySectionFields } from '../../../app/resumes/sections';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';

const getTerms = (posting) => extractKeyTerms(posting).keyTerms.map(({ text }) => text);
const getPreferredTerms = (posting) =>
  extractKeyTerms(posting).keyTerms.flatMap(({ text, isPreferred }) => (isPreferred ? text : []));
const findInSummary = (posting, summary) =>
  matchJobPosting(posting, buildResume({ summary }), []).foundTerms;
const findInEntry = (posting, values) =>
  matchJobPosting(posting, buildResume({ summary: '' }), [buildResumeEntry(values)]).foundTerms;

describe('evidence', () => {
  test.each([
    'Our toolbox\n- Elixir',
    'Your toolkit\nElixir and OTP',
    'The day to day:\nElixir',
    'You have experience with Elixir.',
  ])('finds a skill after the benefits in %j', (text) => {
    expect(getTerms(`SQL is required.\nWhat we offer\nFree lunch.\n${text}`)).toContain('Elixir');
  });

  test('ranks a late requirement above an early duty', () => {
    const posting = 'Duties:\n- Run the payroll\nRequirements:\n- Bookkeeping';
    expect(getTerms(posting)).toEqual(['Bookkeeping', 'payroll']);
  });

  test('finds names that no vocabulary lists', () => {
    const posting = 'You build channels in BrightScript, follow MVVM and deploy to Fargate.';
    expect(getTerms(posting)).toEqual(['BrightScript', 'MVVM', 'Fargate']);
  });

  test('ignores the values and the hiring steps', () => {
    const posting =
      'You know SQL.\nAbout Larkspur\nWe value candor, thrift, and zeal.\nInterview process\nIntro call: 30 minutes';
    expect(getTerms(posting)).toEqual(['SQL']);
  });

  test('reports a skill under the benefits as uncounted', () => {
    expect(extractKeyTerms('You know SQL.\nPerks\n- Coaching').uncountedTerms).toContain(
      'Coaching',
    );
  });
});

test.each([
  'Requirements\n- SQL\nNice to have\n- Docker',
  'SQL is required. Docker is a big plus.',
  'SQL required, Docker preferred',
  'Qualifications\nDocker preferred\nSQL',
  'You know SQL (Docker is desirable).',
  'You know SQL, ideally with Docker.',
  'Bonus: Docker\nYou know SQL.',
  'Du kennst dich mit SQL aus. Docker ist von Vorteil.',
  'Vous utilisez SQL. Docker serait un plus.',
])('only Docker is preferred in %j', (posting) => {
  expect(getPreferredTerms(posting)).toEqual(['Docker']);
});

test.each([
  ["Bachelor's degree", 'BSc in Physics'],
  ['B.Sc', 'Bachelor of Arts'],
  ['mentoring', 'Mentored four engineers'],
  ['stakeholder management', 'Managed senior stakeholders'],
  ['data analysis', 'Analysed sales data'],
  ['Kubernetes', 'Ran K8s clusters'],
  ['Python', 'Python-based tools'],
])('finds "%s" in "%s"', (term, summary) => {
  expect(findInSummary(term, summary)).toEqual([term]);
});

test.each([
  ['accounting', 'Owned key accounts'],
  ['communication', 'Grew the community'],
  ['marketing', 'Entered a new market'],
  ["Master's degree", 'Scrum Master in Boston, MA'],
])('does not find "%s" in "%s"', (term, summary) => {
  expect(findInSummary(term, summary)).toEqual([]);
});

test('reads "MA" as a degree in Education', () => {
  expect(
    findInEntry("Master's degree", { section: 'education', heading: 'MA History' }),
  ).toHaveLength(1);
});

test.each(['project', 'volunteering', 'award', 'publication', 'custom-1'])(
  'counts the section %s',
  (sectionId) => {
    const values = { ...getEntrySectionFields(sectionId), description: 'Uses Kafka' };
    expect(findInEntry('Kafka', values)).toEqual(['Kafka']);
  },
);

test('does not count a hidden highlight', () => {
  const values = { bullets: ['Ran Kafka'], bulletIds: ['first'], hiddenBulletIds: ['first'] };
  expect(findInEntry('Kafka', values)).toEqual([]);
});

test.each([
  [
    'Wir suchen Verstärkung. Sie haben mehrjährige Erfahrung in der Lohnbuchhaltung und gute SAP-Kenntnisse.',
    ['SAP', 'Lohnbuchhaltung'],
  ],
  [
    'Vous avez une solide expérience en gestion de projet et une bonne maîtrise de SAP.',
    ['SAP', 'gestion de projet'],
  ],
  [
    'Buscamos una persona con experiencia en gestión de proyectos y conocimientos de SAP.',
    ['SAP', 'gestión de proyectos'],
  ],
  [
    'Procuramos um profissional com experiência em gestão de projetos e conhecimento de SAP.',
    ['SAP', 'gestão de projetos'],
  ],
  [
    'Cerchiamo un candidato con esperienza nel controllo di gestione e ottima conoscenza di SAP.',
    ['SAP', 'controllo di gestione'],
  ],
  [
    'Wij zoeken een collega met ervaring in salarisadministratie en goede kennis van SAP.',
    ['SAP', 'salarisadministratie'],
  ],
  [
    'Poszukujemy osoby z doświadczeniem w zarządzaniu projektami oraz dobrą znajomością SAP.',
    ['SAP', 'zarządzaniu projektami'],
  ],
])('ignores the filler words of "%s"', (posting, expectedTerms) => {
  expect(getTerms(posting).sort()).toEqual(expectedTerms.sort());
});

test('matches another case of a Polish term', () => {
  const posting = 'Poszukujemy osoby z doświadczeniem w zarządzaniu projektami.';
  expect(findInSummary(posting, 'Zarządzanie projektami')).toHaveLength(1);
});

test('locates the key terms in a highlight', () => {
  const postingTerms = extractKeyTerms('You know A/B testing and SQL.');
  expect(findTermRanges(postingTerms, 'Ran A/B tests in SQL')).toEqual([
    [4, 13],
    [17, 20],
  ]);
});

describe('names of organizations', () => {
  test.each([
    'Collaborate closely with Legal, Sales and Procurement to model prices in Tableau.',
    'Build Tableau reports for other departments, such as sales and procurement.',
    'Brief the Sales and Procurement teams with Tableau.',
    'As an analyst at Zentara, you use Tableau.',
  ])('are no terms in "%s"', (posting) => {
    expect(getTerms(posting).join()).not.toMatch(/legal|sales|procurement|zentara/i);
  });

  test('do not include a tool that the applicant works with', () => {
    expect(getTerms('Experience working with BrightScript and Zendesk.')).toEqual(
      expect.arrayContaining(['BrightScript', 'Zendesk']),
    );
  });
});

test('reads a posting that lost its line breaks', () => {
  const posting = 'You close the books.RequirementsBookkeeping.Preferred: Xero';
  expect(getTerms(posting)).toContain('Bookkeeping');
});

describe('a posting that has lost its line breaks', () => {
  test('has no joined words as terms', () => {
    const posting =
      'REQUIREMENTSTwo years of bookkeepingProficiency in Xero for several clientsHandling payrollStrong spreadsheets';
    expect(getTerms(posting).sort()).toEqual(['Xero', 'bookkeeping', 'payroll', 'spreadsheets']);
  });

  test('is not assumed from one product name', () => {
    expect(getTerms('You have experience with macOS and tvOS.')).toContain('macOS');
  });
});

test('an essential heading ends a desirable section', () => {
  const posting = 'Desirable:\nBookkeeping\nKnowledge (essential) :\nPayroll';
  expect(getPreferredTerms(posting)).toEqual(['Bookkeeping']);
});

test('the employer’s values are no terms', () => {
  const posting = 'Requirements:\n- Food safety\n- Promote our Core Values and Guiding Principles';
  expect(getTerms(posting)).toEqual(['Food safety']);
});

test.each([
  ['Requirements:\n- Plate dishes in a neat and appetizing fashion, with Toast', /fashion/],
  [
    'Requirements:\n- Knowledge of applicable laws, rules and regulations, and Xero',
    /law|rule|reg/,
  ],
  ['Requirements:\n- Knowledge of the courts in Oregon, and Westlaw', /Oregon/],
  ['You will use Westlaw in our Tacoma office.', /Tacoma/],
])('a manner, a generic noun or a place is no term in %j', (posting, noisePattern) => {
  expect(getTerms(posting).join()).not.toMatch(noisePattern);
});

test('a field of law is a term', () => {
  expect(getTerms('Requirements:\n- Advise on employment law')).toContain('employment law');
});

test('an unknown heading above a paragraph ends a list of benefits', () => {
  const posting =
    'Benefits\nBoots, lunch\nThe work\nRun the Okuma lathes. Check each part.\nMust know SQL.';
  expect(getTerms(posting)).toContain('Okuma');
});

describe('the fields of a posting', () => {
  test.each(['Recruitment #21-004512', 'Requisition ID: R20931', 'Job code 4471B'])(
    'takes no term from the reference %j',
    (reference) => {
      expect(
        getTerms(`Electrician\n\n${reference}\n\nYou repair hydraulic pumps.`).join(' '),
      ).not.toMatch(/Recruitment|R20931|4471B/);
    },
  );

  test('takes no term from a label', () => {
    expect(getTerms('Requirements\nEducation: BSc\nSQL')).not.toContain('Education');
  });

  describe('that lost its line breaks', () => {
    const terms = getTerms(
      'Supervisor: Head Baker or Operations TeamFLSA Status: hourlyDuties include orderingCheck deliveriesKeep recordsFluent in SpanishOwn transportExperience with PostgreSQL and BrightScript',
    );

    test('counts neither the supervisor nor the label after it', () => {
      expect(terms.join(' ')).not.toMatch(/Baker|Team|FLSA/);
    });

    test('separates a skill from the next line', () => {
      expect(terms).toContain('Spanish');
    });

    test('keeps the names of products whole', () => {
      expect(terms).toEqual(expect.arrayContaining(['PostgreSQL', 'BrightScript']));
    });
  });
});
