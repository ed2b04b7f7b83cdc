import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { yieldToEventLoop } from '../../app/utils/timeSlices';
import { buildResume, buildResumeEntry } from '../fixtures/factories';
import { pressButton, pressRole, renderApp, selectTab } from './renderApp';

// On a busy machine, each step of a save ends its time slice.
const MAX_YIELD_COUNT_OF_SAVE = 8;

/** Starts the app on the Resumes tab, with one resume that has `values` and `entryValues`. */
export async function renderResumeList({ values, entryValues = [], services } = {}) {
  const resume = buildResume({ title: 'Design', ...values });
  const resumeEntries = entryValues.map((entry, order) =>
    buildResumeEntry({ resumeId: resume.id, order, ...entry }),
  );
  const appServices = await renderApp({ records: { resumes: [resume], resumeEntries }, services });
  await selectTab('Resumes');
  return appServices;
}

export async function renderResumeEditor(options) {
  const services = await renderResumeList(options);
  await pressButton(/ template, Updated /);
  return services;
}

export async function renderResumePreview(options) {
  const services = await renderResumeEditor(options);
  await selectTab('Preview');
  return services;
}

export async function chooseTemplate(name) {
  await pressRole('radio', name);
  await screen.findByRole('radio', { name, checked: true });
}

/** Picks a month in the date field `label`, `yearOffset` years before the one that is shown. */
export async function pickMonth(label, monthName, yearOffset = 0) {
  await pressButton(new RegExp(`^${label},`));
  for (let step = 0; step < yearOffset; step += 1) await pressButton('Previous year');
  await pressButton(monthName);
}

export async function sendAppToBackground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => {
    activeCalls.forEach(([, listener]) => listener('background'));
    for (let index = 0; index < MAX_YIELD_COUNT_OF_SAVE; index += 1) await yieldToEventLoop();
  });
}

export const waitForEditor = () => screen.findByRole('heading', { name: 'Design' });
