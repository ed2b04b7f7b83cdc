import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, readStoredState } from '../support/renderApp';
import {
  renderResumeEditor,
  renderResumePreview,
  sendAppToBackground,
  waitForEditor,
} from '../support/resumeActions';

const TWO_JOBS = [{ heading: 'Baker' }, { heading: 'Chef' }];

const readResume = async (services) => (await readStoredState(services)).resumes[0];

async function chooseFromMenu(label) {
  await pressButton('More');
  await pressButton(label);
}

async function typeSummary(text) {
  await pressButton(/^Summary/);
  await fillField('About you', text);
}

test('saves the summary while it is typed', async () => {
  await renderResumeEditor();
  await typeSummary('Three short words');
  expect(await screen.findByText('3 words')).toBeOnTheScreen();
});

test('saves typed text when the screen is left', async () => {
  const services = await renderResumeEditor();
  await typeSummary('Last words');
  await pressButton('Back');
  await waitForEditor();
  expect((await readResume(services)).summary).toBe('Last words');
});

test('saves typed text when the app goes to the background', async () => {
  const services = await renderResumeEditor();
  await typeSummary('Last words');
  await sendAppToBackground();
  expect((await readResume(services)).summary).toBe('Last words');
});

test('asks before leaving when the text cannot be saved', async () => {
  const services = await renderResumeEditor();
  await typeSummary('Last words');
  services.storage.setItems = () => Promise.reject(new Error('Disk full'));
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('About you')).toHaveDisplayValue('Last words');
});

test('keeps an unfinished email address', async () => {
  const services = await renderResumeEditor();
  await pressButton(/^Personal info/);
  await fillField('Email', 'alex@');
  await sendAppToBackground();
  expect((await readResume(services)).personal.email).toBe('alex@');
});

test('shows the error of a stored invalid address on a later visit', async () => {
  await renderResumeEditor({ values: { personal: { name: 'Alex', email: 'alex@' } } });
  await pressButton(/^Personal info/);
  expect(await screen.findByText(/^Enter a full address/)).toBeOnTheScreen();
});

test('stores text that was typed back while an earlier change was being written', async () => {
  const services = await renderResumeEditor({ values: { summary: 'Original' } });
  const { setItems } = services.storage;
  let finishWrite;
  jest
    .spyOn(services.storage, 'setItems')
    .mockImplementationOnce(
      (items) => new Promise((resolve) => (finishWrite = () => resolve(setItems(items)))),
    );
  await typeSummary('Mistake');
  await sendAppToBackground();
  await fillField('About you', 'Original');
  await pressButton('Back');
  await act(async () => finishWrite());
  await waitForEditor();
  expect((await readResume(services)).summary).toBe('Original');
});

test('saves the removal of a link', async () => {
  const services = await renderResumeEditor({
    values: {
      personal: { name: 'Alex', links: [{ url: 'a.example.com' }, { url: 'b.example.com' }] },
    },
  });
  await pressButton(/^Personal info/);
  await pressButton('Remove link 1');
  await sendAppToBackground();
  expect((await readResume(services)).personal.links).toEqual([
    { label: '', url: 'b.example.com' },
  ]);
});

test('does not change a resume that was only opened', async () => {
  const services = await renderResumeEditor();
  const { updatedAt } = await readResume(services);
  await pressButton(/^Personal info/);
  await pressButton('Back');
  await waitForEditor();
  expect((await readResume(services)).updatedAt).toBe(updatedAt);
});

test('renames the resume', async () => {
  await renderResumeEditor();
  await chooseFromMenu('Rename resume');
  await fillField('Title', ' Bakery ');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Bakery' })).toBeOnTheScreen();
});

test('moves an entry down', async () => {
  await renderResumeEditor({ entryValues: TWO_JOBS });
  await pressButton('Reorder');
  await pressButton('Move Baker down');
  await waitFor(() => expect(screen.getAllByText(/^(Baker|Chef)$/)[0]).toHaveTextContent('Chef'));
});

test('hides an entry without deleting it', async () => {
  const services = await renderResumeEditor({ entryValues: TWO_JOBS });
  await pressButton('Chef');
  await pressButton('Hide entry');
  await screen.findByText('Hidden from the PDF');
  expect((await readStoredState(services)).resumeEntries).toMatchObject([
    { hidden: false },
    { hidden: true },
  ]);
});

test('reorders the sections', async () => {
  const services = await renderResumeEditor();
  await pressButton('Reorder');
  await pressButton('Move Education up');
  await pressButton('Done');
  await waitForEditor();
  expect((await readResume(services)).sectionOrder.slice(0, 2)).toEqual([
    'education',
    'experience',
  ]);
});

test('exports JSON Resume with the text that was just typed', async () => {
  const { sharing } = await renderResumeEditor();
  await typeSummary('Last words');
  await pressButton('Done');
  await waitForEditor();
  await chooseFromMenu('Export JSON Resume');
  await pressButton('Share');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  expect(JSON.parse(sharing.sharedFiles[0].text).basics.summary).toBe('Last words');
});

test('JSON export asks about hidden entries, and can include them', async () => {
  const { sharing } = await renderResumeEditor({
    entryValues: [{ heading: 'Chef', hidden: true }],
  });
  await chooseFromMenu('Export JSON Resume');
  await screen.findByText('This resume hides 1 entry.');
  await pressButton('Include');
  await pressButton('Share');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  expect(JSON.parse(sharing.sharedFiles[0].text).work).toMatchObject([{ position: 'Chef' }]);
});

test('JSON export warns of an invalid email address and leads to its field', async () => {
  await renderResumeEditor({ values: { personal: { name: 'Alex', email: 'alex@' } } });
  await chooseFromMenu('Export JSON Resume');
  await screen.findByText('“alex@” isn’t a full email address.');
  await pressButton('Fix it');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('alex@');
});

test('adds a custom section with an entry', async () => {
  await renderResumeEditor();
  await pressButton('Add section');
  await pressButton('Your own');
  await fillField('Heading', 'Talks');
  await pressButton('Save');
  await pressButton('Add entry');
  await fillField('Title', 'On bread');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Talks, 1' })).toBeOnTheScreen();
});

test('renames a heading', async () => {
  await renderResumeEditor({ entryValues: TWO_JOBS });
  await pressButton('Rename');
  await fillField('Heading', 'Kitchens');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Kitchens, 2' })).toBeOnTheScreen();
});

test('deletes an optional section with only its own entries', async () => {
  const award = { heading: 'Best loaf', section: 'certification', extraSectionId: 'award' };
  const services = await renderResumeEditor({
    entryValues: [award, { heading: 'Hygiene', section: 'certification' }],
  });
  await pressButton('Awards, 1');
  await pressButton('Delete section');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText('Awards')).toBeNull());
  expect((await readStoredState(services)).resumeEntries).toMatchObject([{ heading: 'Hygiene' }]);
});

test('PDF export waits for an answer about an invalid email address', async () => {
  const { sharing } = await renderResumePreview({
    values: { personal: { name: 'Alex', email: 'alex@' } },
  });
  await pressButton('Share');
  await screen.findByText('Check your contact details');
  expect(sharing.sharedFiles).toHaveLength(0);
  await pressButton('Continue anyway');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
});
