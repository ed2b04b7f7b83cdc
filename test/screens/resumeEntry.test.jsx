import { screen } from '@testing-library/react-native';
import { getHighlights } from '../../app/resumes/highlights';
import { fillField, pressButton, pressRole, readStoredState } from '../support/renderApp';
import {
  pickMonth,
  renderResumeEditor,
  sendAppToBackground,
  waitForEditor,
} from '../support/resumeActions';

const JOB = {
  heading: 'Baker',
  startDate: '2018-06',
  endDate: '2018-09',
  bullets: ['First', 'Second'],
};
const DATE_ERROR = 'The end date can’t be before the start date';

const readEntries = async (services) => (await readStoredState(services)).resumeEntries;

async function openJob() {
  const services = await renderResumeEditor({ entryValues: [JOB] });
  await pressButton(/^Baker/);
  return services;
}

async function startNewJob(heading) {
  const services = await renderResumeEditor();
  await pressButton('Add experience');
  await fillField('Job title', heading);
  return services;
}

test('an end date before the start date blocks the save and is highlighted', async () => {
  const services = await openJob();
  await pickMonth('End', 'Feb', 1);
  await pressButton('Save');
  expect(await screen.findByRole('alert', { name: DATE_ERROR })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End, Feb 2017' })).toHaveProp('aria-invalid', true);
  expect(await readEntries(services)).toMatchObject([JOB]);
});

test('a current job is saved whatever its end date was', async () => {
  const services = await openJob();
  await pickMonth('End', 'Feb', 1);
  await pressRole('switch', 'I work here now');
  await pressButton('Save');
  await waitForEditor();
  expect(await readEntries(services)).toMatchObject([{ current: true, endDate: null }]);
});

test('an entry needs a title or an organization', async () => {
  await startNewJob(' ');
  await pressButton('Save');
  expect(await screen.findByText('Fill this in to save the entry')).toBeOnTheScreen();
});

test('saves a valid entry when the screen is left', async () => {
  const services = await startNewJob('Chef');
  await pressButton('Back');
  await waitForEditor();
  expect(await readEntries(services)).toMatchObject([{ heading: 'Chef' }]);
});

test('asks before an invalid entry is discarded', async () => {
  await openJob();
  await pickMonth('End', 'Feb', 1);
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding an invalid entry dismisses its error message', async () => {
  await openJob();
  await pickMonth('End', 'Feb', 1);
  await pressButton('Back');
  await screen.findByText(/^Not saved/);
  await pressButton('Discard');
  await waitForEditor();
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test('in the background, saves the text of an entry with reversed dates and keeps its stored dates', async () => {
  const services = await openJob();
  await fillField('Company', 'Crust');
  await pickMonth('End', 'Feb', 1);
  await sendAppToBackground();
  expect(await readEntries(services)).toMatchObject([{ ...JOB, subheading: 'Crust' }]);
});

test('discarding undoes a save in the background', async () => {
  const services = await openJob();
  await fillField('Job title', 'Chef');
  await pickMonth('End', 'Feb', 1);
  await sendAppToBackground();
  await pressButton('Back');
  await pressButton('Discard');
  await waitForEditor();
  expect(await readEntries(services)).toMatchObject([JOB]);
});

test('creates one entry when it is saved in the background and then by the button', async () => {
  const services = await startNewJob('Chef');
  await sendAppToBackground();
  await pressButton('Save');
  await waitForEditor();
  expect(await readEntries(services)).toHaveLength(1);
});

test('adds several entries without leaving the form', async () => {
  const services = await startNewJob('Chef');
  await pressButton('Save and add another');
  await screen.findByText('Added Chef');
  await fillField('Job title', 'Waiter');
  await pressButton('Save');
  await waitForEditor();
  expect(await readEntries(services)).toMatchObject([{ heading: 'Chef' }, { heading: 'Waiter' }]);
});

test('Save leaves the empty form that follows an added entry', async () => {
  const services = await startNewJob('Chef');
  await pressButton('Save and add another');
  await screen.findByText('Added Chef');
  await pressButton('Save');
  await waitForEditor();
  expect(await readEntries(services)).toHaveLength(1);
});

test('moves a highlight', async () => {
  const services = await openJob();
  await pressButton('Reorder');
  await pressButton('Move highlight 2 up');
  await pressButton('Back');
  await waitForEditor();
  expect(await readEntries(services)).toMatchObject([{ bullets: ['Second', 'First'] }]);
});

test('deletes an entry that has unsaved changes', async () => {
  const services = await openJob();
  await fillField('Company', 'Crust');
  await pressButton('Delete experience');
  await pressButton('Delete');
  await waitForEditor();
  expect(await readEntries(services)).toEqual([]);
});

test('shows a failed save and keeps the text', async () => {
  const services = await startNewJob('Chef');
  services.storage.setItems = () => Promise.reject(new Error('Disk full'));
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Chef');
});

test('Save names an error that may be off the screen', async () => {
  await openJob();
  await pickMonth('End', 'Feb', 1);
  await pressButton('Save');
  expect(await screen.findByText(`Not saved. ${DATE_ERROR}.`)).toBeOnTheScreen();
});

test('keeps a year without a month', async () => {
  await openJob();
  await pickMonth('End', 'Use 2018 only');
  await pressButton('Save');
  await pressButton(/^Baker/);
  expect(await screen.findByRole('button', { name: 'End, 2018' })).toBeOnTheScreen();
});

test('a hidden highlight keeps its id when it is edited and moved', async () => {
  const services = await openJob();
  const [, { id }] = getHighlights((await readEntries(services))[0]);
  await pressButton('Hide highlight 2');
  await screen.findByText('Highlights · 1 of 2 shown');
  await fillField('Highlight 2', 'Edited');
  await pressButton('Reorder');
  await pressButton('Move highlight 2 up');
  await pressButton('Save');
  await waitForEditor();
  expect(getHighlights((await readEntries(services))[0])).toMatchObject([
    { id, text: 'Edited', hidden: true },
    { text: 'First', hidden: false },
  ]);
});

test('gives each line of a pasted list an id of its own', async () => {
  const services = await openJob();
  await fillField('Highlight 1', '• One\n• Two\n• Three');
  await pressButton('Save');
  await waitForEditor();
  expect(new Set((await readEntries(services))[0].bulletIds).size).toBe(4);
});

test('saves a link', async () => {
  const services = await openJob();
  await pressButton('Add link');
  await fillField('Link', 'crust.example.com');
  await pressButton('Save');
  await waitForEditor();
  expect(await readEntries(services)).toMatchObject([{ url: 'crust.example.com' }]);
});

test('saving an unchanged entry does not change its resume', async () => {
  const services = await openJob();
  const { resumes } = await readStoredState(services);
  await pressButton('Save');
  await waitForEditor();
  expect((await readStoredState(services)).resumes).toEqual(resumes);
});
