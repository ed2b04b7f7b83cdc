import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFollowUpChoices } from '../../app/contacts/followUps';
import { getToday } from '../../app/utils/dates';
import { buildContact } from '../fixtures/factories';
import { openContact, readContacts } from '../support/contactActions';
import { fillField, pressButton, pressRole, renderApp, selectTab } from '../support/renderApp';

const STEP = { followUpOn: '2026-01-02', followUpNote: 'Send the quote' };
const CALL = { id: 'call', type: 'call', date: '2026-01-05', text: 'Needs 40 seats' };
const dana = buildContact({
  emails: ['dana@example.com'],
  metAt: 'Harbour Summit',
  createdAt: '2026-01-12T10:00:00.000Z',
});
const jan = buildContact({
  fullName: 'Jan Müller',
  emails: ['jan@example.com'],
  createdAt: '2026-01-10T10:00:00.000Z',
});

const expectContacts = (services, expectedContacts) =>
  waitFor(async () => expect(await readContacts(services)).toMatchObject(expectedContacts));

async function selectAll(contacts) {
  const services = await renderApp({ records: { contacts } });
  await pressButton('Select');
  await pressButton('Select all');
  return services;
}

describe('the next step', () => {
  test('has text and a date', async () => {
    const services = await openContact();

    await pressButton('Add a next step');
    await fillField('What to do', 'Send the quote');
    await pressButton('Next week');
    await pressButton('Save');

    await expectContacts(services, [
      { followUpNote: 'Send the quote', followUpOn: getFollowUpChoices()[2].date },
    ]);
  });

  test('is set for a whole selection', async () => {
    const services = await selectAll([dana, jan]);
    const followUpOn = getFollowUpChoices()[0].date;

    await pressButton('Next step');
    await pressButton('Save');

    await expectContacts(services, [{ followUpOn }, { followUpOn }]);
  });

  test('is logged by Done', async () => {
    const services = await openContact(STEP);

    await pressButton('Done');

    await expectContacts(services, [
      {
        followUpOn: null,
        activities: [{ type: 'nextStep', date: getToday(), text: 'Send the quote' }],
      },
    ]);
  });

  test('returns with Undo', async () => {
    const services = await openContact(STEP);
    await pressButton('Done');

    await pressButton('Undo');

    await expectContacts(services, [{ ...STEP, activities: [] }]);
  });

  test('goes to the event editor of the calendar', async () => {
    const { calendar } = await openContact(STEP);

    await pressButton('Add to calendar');

    expect(calendar.openEventEditor).toHaveBeenCalledWith({
      title: 'Send the quote – Dana Reyes',
      startDate: new Date(2026, 0, 2, 9),
      endDate: new Date(2026, 0, 2, 9, 30),
    });
  });

  test('is listed under Overdue, Today or Upcoming, and counted until today', async () => {
    const contacts = ['2999-01-01', getToday(), '2020-01-01', null].map((followUpOn) =>
      buildContact({ followUpOn }),
    );
    await renderApp({ records: { contacts } });

    await pressButton('Due · 2');

    for (const name of ['Overdue', 'Today', 'Upcoming']) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });
});

describe('the timeline', () => {
  test('starts with the scan', async () => {
    await openContact({ rawText: 'Dana Reyes', metAt: 'Harbour Summit', metOn: '2020-10-13' });

    const name = 'Scanned the card, 13 Oct 2020, Met at Harbour Summit';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('takes a call', async () => {
    const services = await openContact();

    await pressButton('Add to timeline');
    await pressRole('tab', 'Call');
    await fillField('What happened', 'Needs 40 seats');
    await pressButton('Add');

    await expectContacts(services, [
      { activities: [{ type: 'call', date: getToday(), text: 'Needs 40 seats' }] },
    ]);
  });

  test('has editable entries', async () => {
    const services = await openContact({ activities: [CALL] });

    await pressButton(/^Call,/);
    await fillField('What happened', 'Needs 50 seats');
    await pressButton('Save');

    await expectContacts(services, [{ activities: [{ ...CALL, text: 'Needs 50 seats' }] }]);
  });

  test('has deletable entries', async () => {
    const services = await openContact({ activities: [CALL] });

    await pressButton(/^Call,/);
    await pressButton('Delete entry');

    await expectContacts(services, [{ activities: [] }]);
  });

  test('refuses a future date', async () => {
    await openContact();
    await pressButton('Add to timeline');

    await pressButton(/^Date,/);
    await fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2999, 0, 1));
    await pressButton('Set');

    expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });
});

describe('follow-up emails', () => {
  test('use the template from Settings', async () => {
    const { linking } = await renderApp({ records: { contacts: [dana] } });
    await selectTab('Settings');
    await pressButton(/^Follow-up email/);
    await fillField('Subject', 'Q&A at {event}');
    await fillField('Message', 'Hi {first name}');
    await pressButton('Save');
    await selectTab('Contacts');

    await pressButton(/^Dana Reyes/);
    await pressButton('Email');
    await pressButton('Follow-up email');

    await screen.findByText('Did you send it?');
    expect(linking.openedUrls).toEqual([
      'mailto:dana@example.com?subject=Q%26A%20at%20Harbour%20Summit&body=Hi%20Dana',
    ]);
  });

  test('are logged only for those that the user says were sent', async () => {
    const services = await selectAll([dana, jan]);

    await pressButton('Email');
    await screen.findByText('Dana Reyes · 1 of 2');
    await pressButton('Not sent');
    await screen.findByText('Jan Müller · 2 of 2');
    await pressButton('Log as sent');

    await expectContacts(services, [
      { activities: [] },
      { activities: [{ type: 'email', text: 'Good to meet you' }] },
    ]);
  });

  test('end at Stop', async () => {
    const { linking } = await selectAll([dana, jan]);

    await pressButton('Email');
    await pressButton('Stop');

    await screen.findByText('2 selected');
    expect(linking.openedUrls).toHaveLength(1);
  });
});

test('Merge makes one contact of two, without a refused change', async () => {
  const services = await selectAll([{ ...dana, activities: [CALL] }, jan]);

  await pressButton('More');
  await pressButton('Merge');
  await pressRole('checkbox', /^Name/);
  await pressButton('Merge');

  await expectContacts(services, [
    {
      id: jan.id,
      fullName: 'Jan Müller',
      emails: ['jan@example.com', 'dana@example.com'],
      metAt: 'Harbour Summit',
      activities: [CALL],
    },
  ]);
});
