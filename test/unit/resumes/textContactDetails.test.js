import { parseResumeText } from '../../../app/resumes/imports/text/parseResumeText';
import { importLines } from './importLines';

test('reads contact details with labels and separators', () => {
  const text =
    'RESUME\nINES O’NEILL\n12 Mill Lane, Dayton, OH 45402\nPhone: (937) 555-0188 • Email: ines@example.com • github.com/ines';
  expect(parseResumeText(text).personal).toMatchObject({
    name: 'Ines O’Neill',
    location: '12 Mill Lane, Dayton, OH 45402',
    phone: '(937) 555-0188',
    email: 'ines@example.com',
    links: [{ label: 'GitHub', url: 'github.com/ines' }],
  });
});

test.each(['Seán McAllister', 'Anne-Marie van der Berg', 'Zoë O’Neill III'])(
  'restores %s from capitals',
  (name) => {
    expect(parseResumeText(`${name.toUpperCase()}\nines@example.com`).personal.name).toBe(name);
  },
);

describe('contact details that are copied after the first heading', () => {
  const details = { email: 'ana@example.com', phone: '415-555-0142', location: 'Oakland, CA' };

  test.each([
    [
      'between blank lines',
      'Ana Reis\nana@example.com\nSKILLS\nRye\n\n415-555-0142\n\nOakland, CA\n',
    ],
    [
      'beside the text',
      [
        '                   Ana Reis',
        '                   SKILLS',
        'ana@example.com    Rye',
        '415-555-0142',
        'Oakland, CA',
      ].join('\n'),
    ],
  ])('are found %s', (_, text) => {
    expect(parseResumeText(text).personal).toMatchObject(details);
  });

  test("do not include a referee's", () => {
    const text = 'Ana Reis\nSKILLS\nRye\nREFERENCES\nRui Melo\nrui@example.com\n';
    expect(parseResumeText(text).personal.email).toBe('');
  });
});

test('keeps a link’s label of two words', () => {
  const { resume } = importLines('ines.example.com Recipe Archive: recipes.example.com/ines');
  expect(resume.personal.links).toEqual([
    { label: 'Recipe Archive', url: 'recipes.example.com/ines' },
  ]);
});

test('does not take a town above the name for the name', () => {
  const { personal } = parseResumeText('ines@example.com\nPorto, Portugal\nInes Carvalho');
  expect(personal).toMatchObject({ name: 'Ines Carvalho', location: 'Porto, Portugal' });
});

test('does not take a date of birth for the phone number', () => {
  const { resume } = importLines('Born: 14-04-1995', 'M: +351 22 555 0100');
  expect(resume.personal.phone).toBe('+351 22 555 0100');
});
