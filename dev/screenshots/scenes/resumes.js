import { SAMPLE_JOB_POSTING } from '../../sample/sampleJobPosting';
import { createLongResume } from '../../sample/sampleResumes';
import { exportJsonResume } from '../../../app/resumes/jsonResume/exportJsonResume';
import { fillField, pickFiles, pressButton, selectTab, waitForText } from '../../pageActions';

const PASTED_TEXT = `Nadia Whitlock
Director of Product
nadia@example.com | +44 20 7946 0123 | London, UK
Speaker, Payments Forum 2025: “Pricing people can read”
Trustee, Aldwick Code Club
SUMMARY
Product leader with twelve years in payments and logistics software.
EXPERIENCE
Director of Product, Larkfield Group   Mar 2022 – Present
• Lead 24 people in product, design and research.
Group Product Manager, Tidewell Logistics   2018 – 2022
• Rebuilt onboarding, lifting activation from 38% to 57%.
EDUCATION
BSc Economics, University of Aldwick   2010 – 2013
SKILLS
Strategy, Pricing, SQL`;

const createFile = (text) => ({
  name: 'resume.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

async function openSampleResume(page) {
  await selectTab(page, 'Resumes');
  await pressButton(page, /^Product leadership,/);
}

const waitForPreview = (page) => waitForText(page, /^\d+ pages?$/);

async function chooseTemplate(page, name) {
  await page.getByRole('radio', { name }).click();
  await page.getByRole('radio', { name, checked: true }).waitFor();
  await waitForPreview(page);
}

export const SCENES = [
  {
    name: 'resumes-new',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Resumes');
      await saveScreenshot('empty');
      await pressButton(page, 'New resume');
      await saveScreenshot('editor');
      await pressButton(page, /^Personal info/);
      await fillField(page, 'Email', 'nadia@');
      await fillField(page, 'Phone', '+44 20 7946 0123');
      await saveScreenshot('personal');
      await pressButton(page, 'Done');
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await pressButton(page, 'Export PDF');
      await saveScreenshot('export-blocked');
    },
  },
  {
    name: 'resumes-editor',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Resumes');
      await saveScreenshot('list');
      await pressButton(page, 'Delete Product leadership');
      await saveScreenshot('delete');
      await pressButton(page, 'Cancel');
      await openSampleResume(page);
      await saveScreenshot('sections');
      await pressButton(page, /^Product Analyst/);
      await pressButton(page, 'Hide entry');
      await saveScreenshot('hidden-entry');
      await pressButton(page, 'More');
      await pressButton(page, 'Rename resume');
      await saveScreenshot('rename');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Summary/);
      await saveScreenshot('summary');
      await pressButton(page, 'Done');
      await pressButton(page, 'Reorder');
      await pressButton(page, 'Move Group Product Manager up');
      await saveScreenshot('reorder');
      await pressButton(page, 'Done');
      await pressButton(page, 'Add section');
      await saveScreenshot('add-section');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'More');
      await pressButton(page, 'Export JSON Resume');
      await saveScreenshot('export-hidden');
    },
  },
  {
    name: 'resumes-skills',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openSampleResume(page);
      await pressButton(page, /^Skills/);
      await pressButton(page, 'Payments');
      await pressButton(page, 'Hide');
      await pressButton(page, 'Add group');
      await fillField(page, 'Name', 'Tools');
      await pressButton(page, 'Save');
      await fillField(page, 'New skills', 'Wireframes, APIs, OKRs');
      await saveScreenshot('groups');
    },
  },
  {
    name: 'resumes-paste',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Resumes');
      await pressButton(page, 'Import a resume');
      await saveScreenshot('sources');
      await pickFiles(page, 'Another file', createFile('%PDF-1.7'));
      await waitForText(page, 'Copy its text instead');
      await saveScreenshot('pdf');
      await pressButton(page, 'Paste text');
      await saveScreenshot('empty');
      await fillField(page, 'Resume text', PASTED_TEXT);
      await pressButton(page, 'Next');
      await saveScreenshot('review');
    },
  },
  {
    name: 'resumes-entry',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openSampleResume(page);
      await pressButton(page, /^Group Product Manager,/);
      await pressButton(page, 'Hide highlight 3');
      await saveScreenshot('highlights');
      await pressButton(page, 'Reorder');
      await saveScreenshot('reorder');
      await pressButton(page, /^End,/);
      await saveScreenshot('month');
      await pressButton(page, /^Year,/);
      await saveScreenshot('year');
      await pressButton(page, '2017');
      await pressButton(page, 'Feb');
      await saveScreenshot('invalid-dates');
      await pressButton(page, 'Back');
      await saveScreenshot('discard');
      await pressButton(page, 'Discard');
      await pressButton(page, /^Languages/);
      await pressButton(page, 'Add language');
      await pressButton(page, 'Fluent');
      await saveScreenshot('language');
    },
  },
  {
    name: 'resumes-design',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      const captureRendered = async (name) => {
        await page.getByText('Updating…').waitFor({ state: 'detached' });
        await saveScreenshot(name);
      };
      await openSampleResume(page);
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await pressButton(page, 'Design');
      await page.getByRole('radio', { name: 'Blue' }).click();
      await page.getByRole('radio', { name: 'Blue', checked: true }).waitFor();
      await captureRendered('panel');
      await pressButton(page, /^Language,/);
      await saveScreenshot('language');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Text size,/);
      await selectTab(page, '12');
      await page.getByRole('switch', { name: 'Fit to one page' }).click();
      await waitForText(page, /^Fits/);
      await captureRendered('fitted');
    },
  },
  {
    name: 'resumes-preview',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openSampleResume(page);
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await saveScreenshot('modern');
      await chooseTemplate(page, 'Executive');
      await saveScreenshot('executive');
      await pressButton(page, /^Zoom in/);
      await saveScreenshot('zoomed');
      await pressButton(page, /^Zoom out/);
      // The preview's printer cannot write its file after this.
      await page.evaluate('delete Blob.prototype.arrayBuffer');
      await page.getByRole('radio', { name: 'Clean' }).click();
      await waitForText(page, 'Try again');
      await saveScreenshot('failed');
    },
  },
  {
    name: 'resumes-match',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openSampleResume(page);
      await pressButton(page, 'More');
      await pressButton(page, 'Job match');
      await saveScreenshot('empty');
      await fillField(page, 'Job posting', SAMPLE_JOB_POSTING);
      await pressButton(page, 'Match');
      await waitForText(page, 'Not in your resume');
      await saveScreenshot('result');
    },
  },
  {
    name: 'resumes-import',
    runSteps: async (page, saveScreenshot) => {
      const { resume, entries } = createLongResume(30);
      const jsonResume = JSON.parse(exportJsonResume(resume, entries));
      jsonResume.basics.name = 'Maximiliana Featherstonehaugh-Cholmondeley';
      jsonResume.basics.label = 'Senior Vice President of International Product Operations';
      jsonResume.basics.image = 'portrait.jpg';
      jsonResume.work[0].position = jsonResume.basics.label;
      jsonResume.patents = [{ title: 'Product of the Year' }];
      await selectTab(page, 'Resumes');
      await pressButton(page, 'Import a resume');
      await pickFiles(page, 'Another file', createFile('{"basics": {},}'));
      await waitForText(page, 'can’t be imported');
      await saveScreenshot('invalid');
      await pickFiles(page, 'Choose file', createFile(JSON.stringify(jsonResume)));
      await waitForText(page, 'Resume imported');
      await saveScreenshot('report');
      await pressButton(page, 'Open resume');
      await saveScreenshot('long-text');
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await page.getByRole('img', { name: /^Page 2 of/ }).scrollIntoViewIfNeeded();
      await saveScreenshot('second-page');
      await pressButton(page, 'Design');
      await page.getByRole('switch', { name: 'Fit to one page' }).click();
      await waitForText(page, /lines over$/);
      await page.getByText('Updating…').waitFor({ state: 'detached' });
      await saveScreenshot('past-page-target');
      await pressButton(page, 'Done');
      await pressButton(page, 'Back');
      await saveScreenshot('long-title');
    },
  },
];
