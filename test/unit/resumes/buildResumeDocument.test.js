import fc from 'fast-check';
import { RESUME_TEMPLATE_IDS } from '../../../app/records/resumeSchemas';
import { buildResumeDocument } from '../../../app/resumes/buildResumeDocument';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';
import { TYPICAL_RESUME } from '../../fixtures/resumes';

const getTagNames = (html) => new Set(html.match(/<\/?[^\s>]*/g));

describe.each(RESUME_TEMPLATE_IDS)('the %s template', (template) => {
  const buildHtml = (values, entries = []) =>
    buildResumeDocument(buildResume({ ...values, template }), entries, { paperSize: 'a4' }).html;
  const buildBody = (values, entries) => buildHtml(values, entries).split('<body>')[1];

  test('keeps the same elements whatever text the user types', () => {
    const buildWithText = (text) =>
      buildHtml(
        {
          summary: text,
          personal: {
            name: text,
            headline: text,
            email: text,
            location: text,
            links: [{ label: text, url: 'example.com' }],
          },
        },
        ['experience', 'education', 'skill', 'language', 'certification'].map((section) =>
          buildResumeEntry({
            section,
            heading: text,
            subheading: text,
            place: text,
            level: text,
            bullets: [text],
          }),
        ),
      );
    const fragments = fc.constantFrom(
      '<script>',
      '</title>',
      '</style>',
      '<img/src=x>',
      '"',
      "'",
      '&',
      '<!--',
      '$&',
    );
    fc.assert(
      fc.property(fc.array(fragments, { maxLength: 4 }), (parts) => {
        const text = `z${parts.join('')}`;
        const plainHtml = buildWithText('z');
        expect(getTagNames(buildWithText(text))).toEqual(getTagNames(plainHtml));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('loads nothing but embedded fonts', () => {
    const html = buildHtml(TYPICAL_RESUME.resume, TYPICAL_RESUME.entries);
    expect(html).not.toMatch(/url\((?!data:font)|\ssrc=|<link|@import/);
  });

  test('prints no heading for an empty section', () => {
    expect(buildBody({}, [buildResumeEntry({ heading: ' ', bullets: [''] })])).not.toContain(
      'EXPERIENCE',
    );
  });

  test('leaves out a hidden entry', () => {
    const entries = [
      buildResumeEntry({ heading: 'Shown' }),
      buildResumeEntry({ heading: 'Secret', hidden: true }),
    ];
    expect(buildBody({}, entries).match(/Shown|Secret/g)).toEqual(['Shown']);
  });

  test("leaves out the resume's private title", () => {
    expect(buildHtml({ title: 'Backup option' })).not.toContain('Backup option');
  });

  test('follows the section order', () => {
    const entries = ['skill', 'language'].map((section) => buildResumeEntry({ section }));
    const body = buildBody({ sectionOrder: ['language', 'skill'] }, entries);
    expect(body.match(/SKILLS|LANGUAGES/g)).toEqual(['LANGUAGES', 'SKILLS']);
  });

  test('links the email, phone, website and profiles', () => {
    const personal = {
      email: 'alex@example.com',
      phone: '+44 20 7946 0000',
      website: 'example.com',
      links: [{ label: 'GitHub', url: 'github.com/example' }],
    };
    expect(buildBody({ personal }).match(/(?<=href=")[^"]+/g)).toEqual([
      'mailto:alex@example.com',
      'tel:+442079460000',
      'https://example.com',
      'https://github.com/example',
    ]);
  });

  test('does not link an address with a script scheme', () => {
    expect(buildBody({ personal: { website: 'javascript:alert(1)' } })).not.toContain('href');
  });

  test('embeds a photo unless it is ATS-Friendly', () => {
    const { html } = buildResumeDocument(buildResume({ template }), [], {
      paperSize: 'a4',
      photoUrl: 'data:image/jpeg;base64,AAAA',
    });
    expect(html.includes('<img')).toBe(template !== 'ats');
  });

  test.each([
    [false, ['Dear Imogen,']],
    [true, ['Dear Imogen,', 'EXPERIENCE']],
  ])('prints a letter with includesResume %s', (includesResume, expectedTexts) => {
    const { html } = buildResumeDocument(buildResume({ template }), [buildResumeEntry()], {
      paperSize: 'a4',
      letter: { blocks: [{ text: 'Dear Imogen,' }], includesResume },
    });
    const pages = html.split('class="page"').slice(1);
    expect(pages.map((page) => page.match(/Dear Imogen,|EXPERIENCE/g).join())).toEqual(
      expectedTexts,
    );
  });
});

test('the ATS template has no table or graphic', () => {
  const { resume, entries } = TYPICAL_RESUME;
  const { html } = buildResumeDocument({ ...resume, template: 'ats' }, entries, {
    paperSize: 'a4',
  });
  expect(html).not.toMatch(/<(table|img|svg)|background:/);
});
