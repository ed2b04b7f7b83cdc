import { screen } from '@testing-library/react-native';
import { MAX_POSTING_LENGTH } from '../../app/resumes/jobMatch/postingLimit';
import { fillField, pressButton, readStoredState } from '../support/renderApp';
import { renderResumeEditor } from '../support/resumeActions';

async function openJobMatch() {
  await pressButton('More');
  await pressButton('Job match');
}

async function comparePosting(posting, entryValues = []) {
  const services = await renderResumeEditor({
    values: { summary: 'Python developer' },
    entryValues,
  });
  await openJobMatch();
  await fillField('Job posting', posting);
  await pressButton('Match');
  return services;
}

test('shows the terms that the resume has and lacks', async () => {
  await comparePosting('You know Python and C++.');
  expect(await screen.findByRole('button', { name: 'Add C++ to Skills' })).toBeOnTheScreen();
  expect(screen.getByText('In your resume · 1')).toBeOnTheScreen();
});

test('adds a missing term as a skill', async () => {
  const services = await comparePosting('You know project management.');
  await pressButton('Add project management to Skills');
  await pressButton('Add skill');
  await screen.findByText('Your resume has every key term.');
  expect((await readStoredState(services)).resumeEntries).toMatchObject([
    { section: 'skill', heading: 'Project management' },
  ]);
});

test('shows a hidden skill again instead of adding it twice', async () => {
  const services = await comparePosting('You know SQL.', [
    { section: 'skill', heading: 'SQL', hidden: true },
  ]);
  await pressButton('Add SQL to Skills');
  await pressButton('Add skill');
  await screen.findByText('Your resume has every key term.');
  expect((await readStoredState(services)).resumeEntries).toMatchObject([{ hidden: false }]);
});

test('remembers the posting', async () => {
  await comparePosting('You know SQL.');
  await screen.findByText('Required, not in your resume · 1');
  await pressButton('Back');
  await openJobMatch();
  expect(await screen.findByText('You know SQL.')).toBeOnTheScreen();
});

test.each([
  ['no text', ' ', /Paste the text of a job posting/],
  ['a link', 'https://example.com/jobs/1', /No key terms found/],
  ['too much text', 'a'.repeat(MAX_POSTING_LENGTH + 1), /over 20,000 characters/],
])('explains %s', async (_, posting, message) => {
  await comparePosting(posting);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('lists preferred terms apart from required ones', async () => {
  await comparePosting('SQL is required. Docker and Kafka are a plus.');
  expect(await screen.findByText('Preferred, not in your resume · 2')).toBeOnTheScreen();
});

test('shows the terms that it does not count', async () => {
  await comparePosting('You know SQL.\nBenefits:\n- Pension\n- Coaching');
  expect(await screen.findByText(/^Coaching · Pension/)).toBeOnTheScreen();
});
