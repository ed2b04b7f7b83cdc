import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import {
  importParsedResume,
  parseResumeText,
} from '../../app/resumes/imports/text/parseResumeText';
import { getResumeContent } from '../../app/resumes/resumeContent';
import { CAREER_RESUME } from '../fixtures/careerResume';
import { buildResume, buildResumeEntry } from '../fixtures/factories';
import { IRREGULAR_RESUME } from '../fixtures/irregularResume';
import { TYPICAL_RESUME } from '../fixtures/resumes';
import { ARABIC_RESUME, HEBREW_RESUME } from '../fixtures/rightToLeftResumes';
import { createSeededResume, SEEDED_LANGUAGE_CODES } from '../fixtures/seededResumes';
import { setUpPdfBrowser } from '../support/setUpPdfBrowser';

const SAMPLES = {
  typical: TYPICAL_RESUME,
  career: CAREER_RESUME,
  irregular: IRREGULAR_RESUME,
  Arabic: ARABIC_RESUME,
  Hebrew: HEBREW_RESUME,
  German: { ...CAREER_RESUME, resume: { ...CAREER_RESUME.resume, language: 'de' } },
  ...Object.fromEntries(
    SEEDED_LANGUAGE_CODES.map((languageCode, index) => [
      `seeded ${languageCode}`,
      createSeededResume(index, index + 1, languageCode),
    ]),
  ),
};

const pdfBrowser = setUpPdfBrowser();

/** Returns the printable content without ids. A side column changes the order of the sections. */
function getComparableContent(resume, entries) {
  const { sections, ...header } = getResumeContent(resume, entries);
  const content = {
    ...header,
    sections: Object.fromEntries(sections.map((section) => [section.title, section])),
  };
  return JSON.parse(
    JSON.stringify(content, (key, value) =>
      ['id', 'bulletIds'].includes(key) ? undefined : value,
    ),
  );
}

describe.each(RESUME_TEMPLATE_IDS)('the text of a PDF in the %s template', (template) => {
  test.each(Object.entries(SAMPLES))('gives the %s resume back', async (_, { resume, entries }) => {
    const resumeDocument = buildResumeDocument({ ...resume, template }, entries, {
      paperSize: 'a4',
    });
    const pages = await pdfBrowser.printPages(resumeDocument);
    const imported = importParsedResume(parseResumeText(pages.map(({ text }) => text).join('\n')));
    const importedEntries = imported.entries.map((entry) => buildResumeEntry(entry));
    expect(getComparableContent(buildResume(imported.resume), importedEntries)).toEqual(
      getComparableContent(resume, entries),
    );
  });
});
