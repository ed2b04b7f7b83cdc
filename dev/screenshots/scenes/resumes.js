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
    run: async (page, capture) => {
      await selectTab(page, 'Resumes');
      await capture('empty');
      await pressButton(page, 'New resume');
      await capture('editor');
      await pressButton(page, /^Personal info/);
      await fillField(page, 'Email', 'nadia@');
      await fillField(page, 'Phone', '+44 20 7946 0123');
      await capture('personal');
      await pressButton(page, 'Done');
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await pressButton(page, 'Export PDF');
      await capture('export-blocked');
    },
  },
  {
    name: 'resumes-editor',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'Resumes');
      await capture('list');
      await pressButton(page, 'Delete Product leadership');
      await capture('delete');
      await pressButton(page, 'Cancel');
      await openSampleResume(page);
      await capture('sections');
      await pressButton(page, /^Product Analyst/);
      await pressButton(page, 'Hide entry');
      await capture('hidden-entry');
      await pressButton(page, 'More');
      await pressButton(page, 'Rename resume');
      await capture('rename');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Summary/);
      await capture('summary');
      await pressButton(page, 'Done');
      await pressButton(page, 'Reorder');
      await pressButton(page, 'Move Group Product Manager up');
      await capture('reorder');
      await pressButton(page, 'Done');
      await pressButton(page, 'Add section');
      await capture('add-section');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'More');
      await pressButton(page, 'Export JSON Resume');
      await capture('export-hidden');
    },
  },
  {
    name: 'resumes-skills',
    query: 'sample',
    run: async (page, capture) => {
      await openSampleResume(page);
      await pressButton(page, /^Skills/);
      await pressButton(page, 'Payments');
      await pressButton(page, 'Hide');
      await pressButton(page, 'Add group');
      await fillField(page, 'Name', 'Tools');
      await pressButton(page, 'Save');
      await fillField(page, 'New skills', 'Wireframes, APIs, OKRs');
      await capture('groups');
    },
  },
  {
    name: 'resumes-paste',
    run: async (page, capture) => {
      await selectTab(page, 'Resumes');
      await pressButton(page, 'Import a resume');
      await capture('sources');
      await pickFiles(page, 'Another file', createFile('%PDF-1.7'));
      await waitForText(page, 'Copy its text instead');
      await capture('pdf');
      await pressButton(page, 'Paste text');
      await capture('empty');
      await fillField(page, 'Resume text', PASTED_TEXT);
      await pressButton(page, 'Next');
      await capture('review');
    },
  },
  {
    name: 'resumes-entry',
    query: 'sample',
    run: async (page, capture) => {
      await openSampleResume(page);
      await pressButton(page, /^Group Product Manager,/);
      await pressButton(page, 'Hide highlight 3');
      await capture('highlights');
      await pressButton(page, 'Reorder');
      await capture('reorder');
      await pressButton(page, /^End,/);
      await capture('month');
      await pressButton(page, /^Year,/);
      await capture('year');
      await pressButton(page, '2017');
      await pressButton(page, 'Feb');
      await capture('invalid-dates');
      await pressButton(page, 'Back');
      await capture('discard');
      await pressButton(page, 'Discard');
      await pressButton(page, /^Languages/);
      await pressButton(page, 'Add language');
      await pressButton(page, 'Fluent');
      await capture('language');
    },
  },
  {
    name: 'resumes-design',
    query: 'sample',
    run: async (page, capture) => {
      const captureRendered = async (name) => {
        await page.getByText('Updating…').waitFor({ state: 'detached' });
        await capture(name);
      };
      await openSampleResume(page);
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await pressButton(page, 'Design');
      await page.getByRole('radio', { name: 'Blue' }).click();
      await page.getByRole('radio', { name: 'Blue', checked: true }).waitFor();
      await captureRendered('panel');
      await pressButton(page, /^Language,/);
      await capture('language');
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
    run: async (page, capture) => {
      await openSampleResume(page);
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await capture('modern');
      await chooseTemplate(page, 'Executive');
      await capture('executive');
      await pressButton(page, /^Zoom in/);
      await capture('zoomed');
      await pressButton(page, /^Zoom out/);
      // The preview's printer cannot write its file after this.
      await page.evaluate('delete Blob.prototype.arrayBuffer');
      await page.getByRole('radio', { name: 'Clean' }).click();
      await waitForText(page, 'Try again');
      await capture('failed');
    },
  },
  {
    name: 'resumes-match',
    query: 'sample',
    run: async (page, capture) => {
      await openSampleResume(page);
      await pressButton(page, 'More');
      await pressButton(page, 'Job match');
      await capture('empty');
      await fillField(page, 'Job posting', SAMPLE_JOB_POSTING);
      await pressButton(page, 'Match');
      await waitForText(page, 'Not in your resume');
      await capture('result');
    },
  },
  {
    name: 'resumes-import',
    run: async (page, capture) => {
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
      await capture('invalid');
      await pickFiles(page, 'Choose file', createFile(JSON.stringify(jsonResume)));
      await waitForText(page, 'Resume imported');
      await capture('report');
      await pressButton(page, 'Open resume');
      await capture('long-text');
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await page.getByRole('img', { name: /^Page 2 of/ }).scrollIntoViewIfNeeded();
      await capture('second-page');
      await pressButton(page, 'Design');
      await page.getByRole('switch', { name: 'Fit to one page' }).click();
      await waitForText(page, /lines over$/);
      await page.getByText('Updating…').waitFor({ state: 'detached' });
      await capture('past-page-target');
      await pressButton(page, 'Done');
      await pressButton(page, 'Back');
      await capture('long-title');
    },
  },
];
