import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, readStoredState } from '../support/renderApp';
import { renderResumeEditor, sendAppToBackground } from '../support/resumeActions';

const TWO_JOBS = [{ heading: 'Baker' }, { heading: 'Chef' }];

const readResume = async (services) => (await readStoredState(services)).resumes[0];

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
  await screen.findByRole('heading', { name: 'Resumes' });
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
  await screen.findByRole('heading', { name: 'Resumes' });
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
  await screen.findByRole('heading', { name: 'Resumes' });
  expect((await readResume(services)).updatedAt).toBe(updatedAt);
});

test('renames the resume', async () => {
  await renderResumeEditor();
  await pressButton('Rename resume');
  await fillField('Title', ' Bakery ');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Bakery' })).toBeOnTheScreen();
});

test('moves an entry down', async () => {
  await renderResumeEditor({ entryValues: TWO_JOBS });
  await pressButton('Move Baker down');
  await waitFor(() => expect(screen.getAllByText(/^(Baker|Chef)$/)[0]).toHaveTextContent('Chef'));
});

test('hides an entry without deleting it', async () => {
  const services = await renderResumeEditor({ entryValues: TWO_JOBS });
  await pressButton('Hide Chef');
  await screen.findByText('Hidden from the PDF');
  expect((await readStoredState(services)).resumeEntries).toMatchObject([
    { hidden: false },
    { hidden: true },
  ]);
});

test('reorders the sections', async () => {
  const services = await renderResumeEditor();
  await pressButton('Section order');
  await pressButton('Move Education up');
  await screen.findByRole('button', { name: 'Move Education up', disabled: true });
  expect((await readResume(services)).sectionOrder.slice(0, 2)).toEqual([
    'education',
    'experience',
  ]);
});

test('exports JSON Resume with the text that was just typed', async () => {
  const { sharing } = await renderResumeEditor();
  await typeSummary('Last words');
  await pressButton('Export JSON Resume');
  await pressButton('Share');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  expect(JSON.parse(sharing.sharedFiles[0].text).basics.summary).toBe('Last words');
});
