import { screen } from '@testing-library/react-native';
import { getToday } from '../../app/utils/dates';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  selectTab,
} from '../support/renderApp';
import {
  openApplication,
  openList,
  renderWithApplications,
  resume,
  resumeEntries,
} from '../support/applicationActions';

describe('the list', () => {
  test('groups by status, the furthest first', async () => {
    await openList({ status: 'saved' }, { status: 'offer' });
    const headings = await screen.findAllByText(/^(Saved|Offer) · 1$/);
    expect(headings.map(({ props }) => props.children)).toEqual(['Offer · 1', 'Saved · 1']);
  });

  test('shows what is due', async () => {
    await openList({ nextStep: 'Reply', nextStepOn: getToday() });
    expect(await screen.findByRole('button', { name: /Reply, Today$/ })).toBeOnTheScreen();
  });

  test('shows closed applications on request', async () => {
    await openList({ status: 'closed' });
    expect(screen.queryByText('Brightmoor Pay')).toBeNull();
    await pressButton('Closed, 1');
    expect(await screen.findByText('Brightmoor Pay')).toBeOnTheScreen();
  });
});

test('a new application needs a company', async () => {
  await openList();
  await pressButton('New application');
  await pressButton('Tailor resume');
  expect(await screen.findByText('Enter the company')).toBeOnTheScreen();
});

test('the match follows a hidden highlight', async () => {
  await openApplication();
  await pressButton('Tailor');
  await pressRole('switch', 'Built Figma libraries');
  expect(await screen.findByText('0 of 2 terms match')).toBeOnTheScreen();
});

test('a missing term becomes a skill', async () => {
  await openApplication();
  await pressButton('Tailor');
  await pressButton('Add SQL to Skills');
  await pressButton('Add skill');
  expect(await screen.findByText('2 of 2 terms match')).toBeOnTheScreen();
});

test('a missing term becomes a skill of the copy of a deleted resume', async () => {
  const resumeCopy = { resume, entries: resumeEntries };
  const services = await openApplication({ resumeId: 'deleted', resumeCopy });
  await pressButton('Tailor');
  await pressButton('Add SQL to Skills');
  await pressButton('Add skill');
  await screen.findByText('2 of 2 terms match');
  expect(await readStoredState(services)).toMatchObject({
    applications: [{ resumeCopy: { entries: [{}, { section: 'skill', heading: 'SQL' }] } }],
    resumeEntries: [{ id: resumeEntries[0].id }],
  });
});

describe('Paste', () => {
  async function openForm(clipboardText) {
    const { clipboard } = await openList();
    clipboard.readText.mockResolvedValue(clipboardText);
    await pressButton('New application');
  }

  test('fills the posting', async () => {
    await openForm('You know SQL.');
    await pressButton('Paste');
    expect(await screen.findByDisplayValue('You know SQL.')).toBeOnTheScreen();
  });

  test('keeps a typed posting unless the user confirms', async () => {
    await openForm('You know SQL.');
    await fillField('Job posting', 'You know Figma.');
    await pressButton('Paste');
    await pressButton('Cancel');
    expect(screen.getByDisplayValue('You know Figma.')).toBeOnTheScreen();
  });

  test('says what to do when the clipboard is empty', async () => {
    await openForm('');
    await pressButton('Paste');
    expect(await screen.findByText(/^Copy the text first/)).toBeOnTheScreen();
  });
});

test('a tailored summary is stored with the application only', async () => {
  const services = await openApplication();
  await pressButton('Tailor');
  await pressButton('Headline and summary');
  await fillField('Summary', 'Payments designer');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Headline and summary, Edited' });
  expect(await readStoredState(services)).toMatchObject({
    applications: [{ headline: null, summary: 'Payments designer' }],
    resumes: [{ summary: '' }],
  });
});

test('a tailored summary can be reset to the resume’s', async () => {
  const services = await openApplication({ summary: 'Payments designer' });
  await pressButton('Tailor');
  await pressButton('Headline and summary, Edited');
  await pressButton('Use the resume’s text');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Headline and summary' });
  expect((await readStoredState(services)).applications[0].summary).toBeNull();
});

test('a next step can be added', async () => {
  await openApplication();
  await pressButton('Add a next step');
  await fillField('What', 'Call Imogen');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Call Imogen, Next step' })).toBeOnTheScreen();
});

test('after applying, the next step starts as a follow-up', async () => {
  await openApplication({ status: 'applied' });
  await pressButton('Add a next step');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^Follow up, Next step · / })).toBeOnTheScreen();
});

test('an application whose resume was not restored asks for one', async () => {
  await openApplication({ resumeId: 'missing' });
  expect(await screen.findByRole('button', { name: /^Choose a resume/ })).toBeOnTheScreen();
});

describe('people', () => {
  test('are listed with where and when they were met', async () => {
    await openApplication();
    expect(await screen.findByText('Met at Payments Forum · Oct 2025')).toBeOnTheScreen();
  });

  test('can be unlinked', async () => {
    await openApplication();
    await pressButton('Link or unlink');
    await pressRole('checkbox', /^Imogen/);
    await pressButton('Done');
    expect(await screen.findByText(/^No one yet/)).toBeOnTheScreen();
  });

  test('show their applications', async () => {
    await renderWithApplications([{}]);
    await pressButton(/^Imogen Achterberg/);
    expect(
      await screen.findByRole('button', { name: 'Brightmoor Pay, Head of Product' }),
    ).toBeOnTheScreen();
  });
});

test('deleting a resume names what depends on it', async () => {
  await renderWithApplications([{}]);
  await selectTab('Resumes');
  await pressButton('Delete Design');
  expect(
    await screen.findByText(/unsent application to Brightmoor Pay gets its own copy/),
  ).toBeOnTheScreen();
});

test('deleting a contact names what depends on it', async () => {
  await renderWithApplications([{}]);
  await pressButton(/^Imogen Achterberg/);
  await pressButton('Delete contact');
  expect(await screen.findByText(/application to Brightmoor Pay stays/)).toBeOnTheScreen();
});
