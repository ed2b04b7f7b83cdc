import { screen, waitFor } from '@testing-library/react-native';
import { getToday } from '../../app/utils/dates';
import { fillField, pressButton, pressRole, readStoredState } from '../support/renderApp';
import { openApplication, renderWithApplications, resume } from '../support/applicationActions';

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

test('an address in a sent copy can be fixed after the copy is released', async () => {
  const personal = { ...resume.personal, email: 'alex@' };
  await openApplication({
    status: 'applied',
    sent: { letterBlocks: [] },
    resumeCopy: { resume: { ...resume, personal }, entries: [] },
  });
  await pressButton('Open sent PDF');
  await pressButton('Share');
  await pressButton('Fix it');
  await pressButton('Confirm');
  expect(await screen.findByRole('heading', { name: 'Personal info' })).toBeOnTheScreen();
});

test('Mark applied leads to the sent PDF', async () => {
  await openApplication();
  await pressButton('Mark applied');
  await pressButton('Confirm');
  await pressButton('Open sent PDF');
  expect(await screen.findByText('1 page')).toBeOnTheScreen();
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
