import { screen, waitFor } from '@testing-library/react-native';
import { getToday } from '../../app/utils/dates';
import {
  buildApplication,
  buildContact,
  buildResume,
  buildResumeEntry,
} from '../fixtures/factories';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  renderApp,
  selectTab,
} from '../support/renderApp';

const resume = buildResume({ title: 'Design' });
const resumeEntries = [
  buildResumeEntry({ resumeId: resume.id, bullets: ['Built Figma libraries', 'Ran workshops'] }),
];
const imogen = buildContact({
  fullName: 'Imogen Achterberg',
  company: 'Brightmoor Pay Ltd',
  metAt: 'Payments Forum',
  metOn: '2025-10-02',
});

function renderWithApplications(valuesList) {
  const applications = valuesList.map((values) =>
    buildApplication({ resumeId: resume.id, jobPosting: 'You know Figma and SQL.', ...values }),
  );
  return renderApp({
    records: { resumes: [resume], resumeEntries, contacts: [imogen], applications },
  });
}

async function openList(...valuesList) {
  const services = await renderWithApplications(valuesList);
  await selectTab('Resumes');
  await selectTab('Applications');
  return services;
}

async function openApplication(values = {}, ...otherValues) {
  const services = await openList(values, ...otherValues);
  await pressButton(/^Brightmoor Pay,/);
  return services;
}

async function shareDocuments({ sharing }) {
  await pressButton('Share');
  await screen.findByText('What are you sending?');
  await pressButton('Share');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

test('a resume is tailored to a new posting and shared within eight taps', async () => {
  const { sharing } = await renderWithApplications([]);
  const fieldTexts = {
    Company: 'Brightmoor Pay',
    Role: 'Designer',
    'Job posting': 'You know Figma.',
  };
  // Each tap goes to the control that is furthest along, so that any added step uses up a tap.
  const controls = [
    ['button', /^(Continue|Next|Confirm|OK)$/],
    ['button', 'Share'],
    ['switch', 'Ran workshops'],
    ['button', 'Tailor resume'],
    ['button', 'Tailor for a job'],
    ['button', /^Design,/],
    ['tab', 'Resumes'],
  ];
  const findNextControl = () =>
    screen.queryByRole('switch', { name: 'Ran workshops', checked: true })
      ? ['switch', 'Ran workshops']
      : controls.find(([role, name]) => screen.queryAllByRole(role, { name }).length > 0);

  for (let tapCount = 0; tapCount < 8 && sharing.sharedFiles.length === 0; tapCount += 1) {
    for (const [label, text] of Object.entries(fieldTexts)) {
      if (screen.queryByLabelText(label)) await fillField(label, text);
    }
    await pressRole(...findNextControl());
  }

  expect(sharing.sharedFiles).toMatchObject([
    {
      title: `Alex Morgan - Resume - Brightmoor Pay-${getToday()}.pdf`,
      text: expect.not.stringContaining('workshops'),
    },
  ]);
});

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

describe('sharing', () => {
  test('from the tailoring screen offers to mark the application as applied', async () => {
    const services = await openApplication();
    await pressButton('Tailor');
    await shareDocuments(services);
    await screen.findByText('Mark as applied?');
    await pressButton('Confirm');
    expect(await screen.findByRole('button', { name: 'Open sent PDF' })).toBeOnTheScreen();
  });

  test('leaves the application saved after Not yet', async () => {
    const services = await openApplication();
    await shareDocuments(services);
    await pressButton('Not yet');
    expect((await readStoredState(services)).applications[0].status).toBe('saved');
  });

  test('a sent application asks nothing', async () => {
    const services = await openApplication();
    await pressButton('Mark applied');
    await pressButton('Confirm');
    await screen.findByRole('button', { name: 'Open sent PDF' });
    await shareDocuments(services);
    await waitFor(() => expect(screen.queryByText('What are you sending?')).toBeNull());
    expect(screen.queryByText('Mark as applied?')).toBeNull();
  });

  test('stays open after a cancelled export', async () => {
    const { fileSaver } = await openApplication();
    const saveFile = jest.spyOn(fileSaver, 'saveFile').mockResolvedValue({ status: 'cancelled' });
    await pressButton('Share');
    await pressButton('Export PDF');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Export PDF', busy: false });
    expect(screen.getByText('What are you sending?')).toBeOnTheScreen();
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

test('Mark applied leads to the sent PDF', async () => {
  await openApplication();
  await pressButton('Mark applied');
  await pressButton('Confirm');
  await pressButton('Open sent PDF');
  expect(await screen.findByText('1 page')).toBeOnTheScreen();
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

describe('a cover letter', () => {
  test('can be written while tailoring', async () => {
    await openApplication();
    await pressButton('Tailor');
    await pressButton('Cover letter, Optional');
    await fillField('1. Why this job, and why them?', 'I like payments.');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Cover letter, Written' })).toBeOnTheScreen();
  });

  test('prints without its prompts', async () => {
    const services = await openApplication();
    await pressButton(/^Cover letter/);
    await fillField(/^2\. What result/, 'Doubled activation.');
    await pressButton('Save');
    const { text } = await shareDocuments(services);
    expect(text).toContain('Doubled activation.');
    expect(text).not.toMatch(/Why this job|What result|conversation/);
  });

  test('takes its recipient from Contacts', async () => {
    await openApplication();
    await pressButton(/^Cover letter/);
    await pressButton('Choose from Contacts');
    await pressButton(/^Imogen Achterberg/);
    expect(await screen.findByDisplayValue('Dear Imogen Achterberg,')).toBeOnTheScreen();
  });

  test('offers to replace the company of an earlier letter', async () => {
    await openApplication(
      {},
      { company: 'Quillon Health', coverLetter: { body: 'I admire Quillon Health.' } },
    );
    await pressButton(/^Cover letter/);
    await pressButton('Start from an earlier letter');
    await pressButton('Quillon Health');
    await pressButton('Replace with Brightmoor Pay');
    expect(await screen.findByDisplayValue('I admire Brightmoor Pay.')).toBeOnTheScreen();
  });

  test('shows where it names the company of an earlier letter', async () => {
    await openApplication({
      coverLetter: {
        body: 'For years I have used what Quillon makes.',
        sourceCompanies: ['Quillon Health'],
      },
    });
    await pressButton(/^Cover letter/);
    expect(await screen.findByText('…I have used what Quillon makes.')).toBeOnTheScreen();
  });

  test('is saved by going back', async () => {
    const services = await openApplication();
    await pressButton(/^Cover letter/);
    await fillField(/^1\. Why/, 'Because');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Mark applied' });
    const { applications } = await readStoredState(services);
    expect(applications[0].coverLetter.body.trim()).toBe('Because');
  });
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
