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
    runSteps: async (page, saveScreenshot) => {
      await openApplications(page);
      await saveScreenshot('list');
    },
  },
  {
    name: 'applications-new',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openApplications(page);
      await saveScreenshot('list');
      await pressButton(page, 'New application');
      await fillField(page, 'Company', 'Oriel Talent');
      await fillField(page, 'Role', 'Senior Product Manager');
      await fillField(page, 'Job posting', SAMPLE_JOB_POSTING);
      await saveScreenshot('form');
      await pressButton(page, 'Tailor resume');
      await page.getByRole('switch', { name: /^Rebuilt onboarding/ }).click();
      await saveScreenshot('tailoring');
      await pressButton(page, 'Add Mixpanel to Skills');
      await saveScreenshot('add-skill');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Headline and summary');
      await saveScreenshot('summary');
      await pressButton(page, 'Back');
      await pressButton(page, 'Section order');
      await saveScreenshot('sections');
    },
  },
  {
    name: 'applications-letter',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openApplications(page);
      // The list renders this row only once it is near the viewport.
      await page.getByRole('button', { name: /^Kestrel Capital,/ }).hover();
      await page.mouse.wheel(0, 2000);
      await pressButton(page, /^Northwind,/);
      await saveScreenshot('application');
      await pressButton(page, 'Link or unlink');
      await saveScreenshot('people');
      await pressButton(page, 'Done');
      await pressButton(page, /^Cover letter/);
      await saveScreenshot('prompts');
      await pressButton(page, 'Choose from Contacts');
      await pressButton(page, /^Dana Reyes/);
      await pressButton(page, 'Start from an earlier letter');
      await pressButton(page, 'Kestrel Capital');
      await page.getByText('Still names Kestrel Capital').scrollIntoViewIfNeeded();
      await saveScreenshot('warning');
      await selectTab(page, 'Preview');
      await waitForPreview(page);
      await saveScreenshot('preview');
      await pressButton(page, 'Save');
      await pressButton(page, 'Share');
      await saveScreenshot('share');
      await pressButton(page, 'Export PDF');
      await waitForText(page, 'Mark as applied?');
      await saveScreenshot('mark-applied');
    },
  },
  {
    name: 'applications-sent',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await openApplication(page, /^Kestrel Capital,/);
      await saveScreenshot('application');
      await pressButton(page, /^Second round/);
      await saveScreenshot('next-step');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Tomas Achebe/);
      await page.getByRole('heading', { name: 'Applications' }).scrollIntoViewIfNeeded();
      await saveScreenshot('contact');
    },
  },
  {
    name: 'applications-delete-resume',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Resumes');
      await pressButton(page, 'Delete Product leadership');
      await saveScreenshot('dialog');
    },
  },
];
