import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile, buildResume } from '../fixtures/factories';
import { pressButton, readStoredState, renderApp, selectTab } from '../support/renderApp';
import { renderResumeList } from '../support/resumeActions';

test('shows the empty state on a fresh install', async () => {
  await renderApp();
  await selectTab('Resumes');
  expect(await screen.findByText('No resumes yet')).toBeOnTheScreen();
});

test('starts a new resume from the profile', async () => {
  const profile = buildProfile({
    emails: ['alex@example.com'],
    socials: [{ network: 'github', handle: 'example' }],
  });
  await renderApp({ records: { profile } });
  await selectTab('Resumes');
  await pressButton('New resume');
  await pressButton('Personal info, Alex Morgan');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
  expect(screen.getByLabelText('Link 1')).toHaveDisplayValue('github.com/example');
});

test('asks which of several cards a new resume starts from', async () => {
  const additionalProfiles = [
    buildProfile({ id: 'second', label: 'Advisory', emails: ['am@example.org'] }),
  ];
  await renderApp({ records: { profile: buildProfile(), additionalProfiles } });
  await selectTab('Resumes');
  await pressButton('New resume');
  await pressButton('Advisory');
  await pressButton('Personal info, Alex Morgan');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('am@example.org');
});

test('duplicates a resume with new entry ids', async () => {
  const services = await renderResumeList({ entryValues: [{ heading: 'Baker' }] });
  await pressButton('Duplicate Design');
  await screen.findByText('Design copy');
  const [first, second] = (await readStoredState(services)).resumeEntries;
  expect([first.heading, second.heading]).toEqual(['Baker', 'Baker']);
  expect(first.id).not.toBe(second.id);
});

test('a double tap makes one duplicate', async () => {
  const services = await renderResumeList();
  const button = await screen.findByRole('button', { name: 'Duplicate Design' });
  jest.useFakeTimers();
  await fireEvent.press(button);
  await fireEvent.press(button);
  jest.useRealTimers();
  await screen.findByText('Design copy');
  expect((await readStoredState(services)).resumes).toHaveLength(2);
});

test('deletes a resume and its entries after a confirmation', async () => {
  const services = await renderResumeList({ entryValues: [{}] });
  await pressButton('Delete Design');
  await pressButton('Delete');
  await screen.findByText('No resumes yet');
  expect(await readStoredState(services)).toMatchObject({ resumes: [], resumeEntries: [] });
});

test('keeps the resume when the deletion is cancelled', async () => {
  const services = await renderResumeList();
  await pressButton('Delete Design');
  await pressButton('Cancel');
  expect((await readStoredState(services)).resumes).toHaveLength(1);
});

test('lists more resumes than fit on the screen', async () => {
  const resumes = Array.from({ length: 6 }, (_, index) =>
    buildResume({ id: `resume-${index}`, title: `Draft ${index}` }),
  );
  await renderApp({ records: { resumes } });
  await selectTab('Resumes');
  expect(await screen.findAllByText(/^Draft \d$/)).toHaveLength(6);
});
