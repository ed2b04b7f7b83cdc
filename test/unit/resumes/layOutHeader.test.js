import { RESUME_TEMPLATE_IDS } from '../../../app/records/resumeSchemas';
import { getCapitalOutline } from '../../../app/resumes/layout/measureText';
import { getItems, getTexts, layOut } from './layoutItems';

test.each([
  ['Maria Walsh', 'Maria Walsh'],
  ['María O’Connor', 'MARÍA O’CONNOR'],
])('ATS-Friendly prints the name %s as %s', (name, expectedText) => {
  expect(getTexts(layOut({ template: 'ats', personal: { name } }))).toEqual([expectedText]);
});

test.each(['Prof. Dr. Anna Weiss', 'Anna Weiss, RN, BSN'])('the monogram of %s is AW', (name) => {
  const [monogram] = getItems(layOut({ template: 'modern', personal: { name } }), 'outline');
  expect(monogram.glyphs.map(({ path }) => path)).toEqual(
    [...'AW'].map((letter) => getCapitalOutline(letter).path),
  );
});

describe.each(RESUME_TEMPLATE_IDS)('for parsers, the %s template', (template) => {
  test.each(['Zoë Adler', 'Sam O’Neill', 'Ann Hart-Lee', 'Ana de la Cruz'])(
    'prints %s in bold capitals',
    (name) => {
      const [{ text, style }] = getItems(layOut({ template, personal: { name } }), 'text');
      expect([text, style.face]).toEqual([name.toUpperCase(), expect.stringMatching(/[67]00$/)]);
    },
  );

  test('prints the name in bold above a headline in capitals', () => {
    const personal = { name: 'Sam Hart', headline: 'CTO' };
    expect(getItems(layOut({ template, personal }), 'text')[0].style.face).toMatch(/[67]00$/);
  });
});

test.each(['Sam Hart, PhD', 'Иван Петров'])('keeps the case of %s', (name) => {
  expect(getTexts(layOut({ template: 'modern', personal: { name } }))[0]).toBe(name);
});

test.each(['Stockport, Greater Manchester', 'Saint-Germain-en-Laye, Île-de-France, France'])(
  'Modern keeps %s on one line',
  (location) => {
    const personal = { name: 'Ana Reyes', location };
    expect(getTexts(layOut({ template: 'modern', personal }))).toContain(location);
  },
);
