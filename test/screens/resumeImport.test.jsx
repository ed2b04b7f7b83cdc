import { Buffer } from 'node:buffer';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, readStoredState } from '../support/renderApp';
import { renderResumeList } from '../support/resumeActions';

const RESUME_TEXT = `Sam Lee
sam@example.com
Born: 3 May 1990
Experience
Head Baker, Crust Ltd 2019 – 2023
• Ran the ovens`;

async function pickFile(content) {
  const services = await renderResumeList();
  services.documentPicker.queueFile(content);
  await pressButton('Import a resume');
  await pressButton('Another file');
  return services;
}

async function pasteText(text) {
  const services = await renderResumeList();
  await pressButton('Import a resume');
  await pressButton('Paste text');
  await fillField('Resume text', text);
  await pressButton('Next');
  return services;
}

async function createResume(services) {
  await pressButton('Create resume');
  await screen.findByRole('heading', { name: 'Sam Lee' });
  return readStoredState(services);
}

test('opens an imported resume after listing what it does not show', async () => {
  await pickFile(
    JSON.stringify({
      basics: { name: 'Sam Lee' },
      work: [{ position: 'Baker' }],
      patents: [{ title: 'Oven' }],
    }),
  );
  expect(await screen.findByText('Patents (1 entry)')).toBeOnTheScreen();
  await pressButton('Open resume');
  expect(await screen.findByRole('button', { name: 'Baker' })).toBeOnTheScreen();
});

test('explains an invalid file and changes nothing', async () => {
  const services = await pickFile(Buffer.from('{"basics":{"name":"Zoë"}}', 'latin1'));
  expect(await screen.findByText(/Windows-1252/)).toBeOnTheScreen();
  expect((await readStoredState(services)).resumes).toHaveLength(1);
});

test('a PDF leads to the field for its text', async () => {
  await pickFile('%PDF-1.7');
  await screen.findByText('Copy its text instead');
  await pressButton('Paste text');
  expect(await screen.findByLabelText('Resume text')).toBeOnTheScreen();
});

test('a text file opens at the review', async () => {
  await pickFile(RESUME_TEXT);
  expect(await screen.findByText('Head Baker')).toBeOnTheScreen();
});

test('keeps a line that is not assigned as a hidden entry', async () => {
  const { resumeEntries } = await createResume(await pasteText(RESUME_TEXT));
  expect(resumeEntries).toContainEqual(
    expect.objectContaining({ heading: 'Born: 3 May 1990', hidden: true }),
  );
});

test('adds an unassigned line to the chosen section', async () => {
  const services = await pasteText(RESUME_TEXT);
  await pressButton(/^Add Born/);
  await pressButton('Summary');
  expect((await createResume(services)).resumes[0].summary).toBe('Born: 3 May 1990');
});

test('says when the text is no resume', async () => {
  await pasteText('Milk and eggs');
  expect(await screen.findByText(/^No resume was found/)).toBeOnTheScreen();
});

test('asks before pasted text is discarded', async () => {
  await pasteText(RESUME_TEXT);
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
