import { fillField, pressButton, selectTab, waitForText } from '../../pageActions';
import { SAMPLE_JOB_POSTING } from '../../sample/sampleJobPosting';

async function openApplications(page) {
  await selectTab(page, 'Resumes');
  await selectTab(page, 'Applications');
}

async function openApplication(page, name) {
  await openApplications(page);
  await pressButton(page, name);
}

const waitForPreview = (page) => waitForText(page, /^\d+ pages?$/);

export const SCENES = [
  {
    name: 'applications-empty',
    run: async (page, capture) => {
      await openApplications(page);
      await capture('list');
    },
  },
  {
    name: 'applications-new',
    query: 'sample',
    run: async (page, capture) => {
      await openApplications(page);
      await capture('list');
      await pressButton(page, 'New application');
      await fillField(page, 'Company', 'Oriel Talent');
      await fillField(page, 'Role', 'Senior Product Manager');
      await fillField(page, 'Job posting', SAMPLE_JOB_POSTING);
      await capture('form');
      await pressButton(page, 'Tailor resume');
      await page.getByRole('switch', { name: /^Rebuilt onboarding/ }).click();
      await capture('tailoring');
      await pressButton(page, 'Add Mixpanel to Skills');
      await capture('add-skill');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Headline and summary');
      await capture('summary');
      await pressButton(page, 'Back');
      await pressButton(page, 'Section order');
      await capture('sections');
    },
  },
  {
    name: 'applications-letter',
    query: 'sample',
    run: async (page, capture) => {
      await openApplication(page, /^Northwind,/);
      await capture('application');
      await pressButton(page, 'Link or unlink');
      await capture('people');
      await pressButton(page, 'Done');
      await pressButton(page, /^Cover letter/);
      await capture('prompts');
      await pressButton(page, 'Choose from Contacts');
      await pressButton(page, /^Dana Reyes/);
      await pressButton(page, 'Start from an earlier letter');
      await pressButton(page, 'Kestrel Capital');
      await page.getByText('Still names Kestrel Capital').scrollIntoViewIfNeeded();
      await capture('warning');
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await capture('preview');
      await pressButton(page, 'Save');
      await pressButton(page, 'Share');
      await capture('share');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Mark applied');
      await capture('mark-applied');
    },
  },
  {
    name: 'applications-sent',
    query: 'sample',
    run: async (page, capture) => {
      await openApplication(page, /^Kestrel Capital,/);
      await capture('application');
      await pressButton(page, /^Second round/);
      await capture('next-step');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Tomas Achebe/);
      await page.getByRole('heading', { name: 'Applications' }).scrollIntoViewIfNeeded();
      await capture('contact');
    },
  },
  {
    name: 'applications-delete-resume',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'Resumes');
      await pressButton(page, 'Delete Product leadership');
      await capture('dialog');
    },
  },
];
