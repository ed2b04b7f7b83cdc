import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LIGHT_PALETTE } from '../../app/theme/palettes';
import { buildContact, buildTag } from '../fixtures/factories';
import { readContacts, waitForDetailScreen } from '../support/contactActions';
import { createDeferred } from '../support/createDeferred';
import { fillField, pressButton, pressRole, renderApp, restartApp } from '../support/renderApp';

const dana = buildContact({ company: 'Northwind Ltd', createdAt: '2026-01-10T10:00:00.000Z' });
const jan = buildContact({ fullName: 'Jan Müller', createdAt: '2026-01-12T10:00:00.000Z' });

const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
const getListedNames = () => screen.queryAllByText(/^(Dana Reyes|Jan Müller)$/).map(getText);
const expectListedNames = (names) => waitFor(() => expect(getListedNames()).toEqual(names));

test('a fresh install shows the empty state with Scan and Add', async () => {
  await renderApp();

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

test('lists the newest contact first', async () => {
  await renderApp({ records: { contacts: [dana, jan] } });

  await expectListedNames(['Jan Müller', 'Dana Reyes']);
});

test('shows initials for a contact without a card image', async () => {
  await renderApp({ records: { contacts: [jan] } });

  expect(await screen.findByText('JM')).toBeOnTheScreen();
});

test('mounts only the visible rows of a long list', async () => {
  await renderApp({ records: { contacts: Array.from({ length: 2000 }, () => buildContact()) } });

  expect((await screen.findAllByText('Dana Reyes')).length).toBeLessThan(40);
});

test('search narrows the list', async () => {
  await renderApp({ records: { contacts: [dana, jan] } });

  await fillField('Search contacts', 'muller');

  await expectListedNames(['Jan Müller']);
});

test('a search without matches says so and can be cleared', async () => {
  await renderApp({ records: { contacts: [dana] } });
  await fillField('Search contacts', 'zurich');
  expect(await screen.findByText('No matches for “zurich”')).toBeOnTheScreen();

  await pressButton('Clear search');

  await expectListedNames(['Dana Reyes']);
});

test('a search does not outlive the last contact', async () => {
  await renderApp({ records: { contacts: [dana] } });
  await fillField('Search contacts', 'dana');
  await pressButton(/^Dana Reyes/);
  await pressButton('Delete contact');
  await pressButton('Delete');
  await screen.findByText('No contacts yet');

  await pressButton('Add');
  await fillField('Full name', 'Jan Müller');
  await pressButton('Save');
  await waitForDetailScreen();
  await pressButton('Back');

  expect(await screen.findByLabelText('Search contacts')).toHaveDisplayValue('');
});

test('filtering by a new green tag shows only its contact, with a green chip', async () => {
  await renderApp({ records: { contacts: [dana, jan] } });
  await pressButton(/^Dana Reyes/);
  await pressButton('Edit');
  await pressButton('Add tag');
  await fillField('Name', 'Investor');
  await pressRole('radio', 'Green');
  await pressButton('Create');
  await screen.findByRole('button', { name: 'Remove tag Investor' });
  await pressButton('Save');
  await waitForDetailScreen();
  await pressButton('Back');

  await fireEvent.press(await screen.findByLabelText('Investor'));

  await expectListedNames(['Dana Reyes']);
  const { fill } = LIGHT_PALETTE.tagColors.green;
  expect(screen.getByTestId('tag-chip')).toHaveStyle({ backgroundColor: fill });
});

test('search stays within the tag filter', async () => {
  const tag = buildTag();
  const contacts = [
    { ...dana, notes: 'Demo', tagIds: [tag.id] },
    { ...jan, notes: 'Demo' },
  ];
  await renderApp({ records: { contacts, tags: [tag] } });

  await fireEvent.press(await screen.findByLabelText('Investor'));
  await fillField('Search contacts', 'demo');

  await expectListedNames(['Dana Reyes']);
});

test('a result shows the line that matched', async () => {
  await renderApp({ records: { contacts: [{ ...dana, address: 'Wijnhaven 3, Rotterdam' }] } });

  await fillField('Search contacts', 'rotterdam');

  expect(await screen.findByText('Address: Wijnhaven 3, Rotterdam')).toBeOnTheScreen();
});

test('the sort order survives a restart', async () => {
  const services = await renderApp({ records: { contacts: [dana, jan] } });
  await pressButton('Sort by, Recent');
  await pressButton('Name');
  await screen.findByLabelText('Jump to a letter');

  await restartApp(services);

  await expectListedNames(['Dana Reyes', 'Jan Müller']);
});

describe('selection', () => {
  const tag = buildTag();

  async function selectDana() {
    const services = await renderApp({
      records: { contacts: [{ ...dana, notes: 'Private remark' }, jan], tags: [tag] },
    });
    await fireEvent(await screen.findByRole('button', { name: /^Dana Reyes/ }), 'longPress');
    return services;
  }

  test('a long press selects a contact', async () => {
    await selectDana();

    expect(screen.getByRole('checkbox', { name: /^Dana Reyes/ })).toBeChecked();
  });

  test('Select all respects the search', async () => {
    const services = await renderApp({ records: { contacts: [dana, jan] } });
    await pressButton('Select');
    await fillField('Search contacts', 'jan');
    await pressButton('Select all');

    await pressButton('More');
    await pressButton('Delete');
    await screen.findByText('Delete Jan Müller?');
    await pressButton('Delete');

    await screen.findByText('Deleted Jan Müller');
    expect((await readContacts(services)).map(({ id }) => id)).toEqual([dana.id]);
  });

  test('keeps a contact that a later search hides', async () => {
    await selectDana();
    await fillField('Search contacts', 'jan');
    await pressRole('checkbox', /^Jan Müller/);

    await pressButton('Tags');
    await pressButton('Investor');

    expect(await screen.findByText('Tagged 2 contacts “Investor”')).toBeOnTheScreen();
  });

  test('removes a tag from the selected contacts only', async () => {
    const contacts = [dana, jan].map((contact) => ({ ...contact, tagIds: [tag.id] }));
    const services = await renderApp({ records: { contacts, tags: [tag] } });
    await pressButton('Select');
    await pressRole('checkbox', /^Dana Reyes/);

    await pressButton('Tags');
    await pressButton('Remove tag');
    await pressButton('Investor');

    await screen.findByText('Removed “Investor” from Dana Reyes');
    expect((await readContacts(services)).map(({ tagIds }) => tagIds)).toEqual([[tag.id], []]);
  });

  test('adds a tag to every selected contact', async () => {
    const services = await selectDana();
    await pressButton('Select all');

    await pressButton('Tags');
    await pressButton('Investor');

    await screen.findByText('Tagged 2 contacts “Investor”');
    expect((await readContacts(services)).map(({ tagIds }) => tagIds)).toEqual([
      [tag.id],
      [tag.id],
    ]);
  });

  test('adds every selected contact to the phone', async () => {
    const { addressBook } = await selectDana();
    await pressButton('Select all');

    await pressButton('More');
    await pressButton('Add to phone');

    await screen.findByText('Added 2 contacts to your phone');
    expect(addressBook.addedContacts.map(({ givenName }) => givenName)).toEqual(['Jan', 'Dana']);
  });

  test('Stop ends adding to the phone and marks only the added contacts', async () => {
    const services = await selectDana();
    const write = createDeferred();
    jest.spyOn(services.addressBook, 'addContact').mockReturnValue(write.promise);
    await pressButton('Select all');
    await pressButton('More');
    await pressButton('Add to phone');

    await pressButton('Stop');
    await act(async () => write.resolve());

    await screen.findByText('Stopped after 1 of 2 contacts');
    expect((await readContacts(services)).map((contact) => contact.exportedToDevice)).toEqual([
      true,
      false,
    ]);
  });

  async function exportTo(destination) {
    await pressButton('Export');
    await pressRole('radio', destination);
    await pressButton('Export');
  }

  test('saves a workbook', async () => {
    await selectDana();

    await exportTo('Excel');
    await pressButton('Save to file');

    expect(await screen.findByText('Saved Dana Reyes.xlsx')).toBeOnTheScreen();
  });

  test('preselects the last export format', async () => {
    await selectDana();
    await exportTo('HubSpot');
    await screen.findByText('Save to file');
    await pressButton('Cancel');

    await pressButton('Export');

    expect(await screen.findByRole('radio', { name: 'HubSpot' })).toBeChecked();
  });

  test('exports a .vcf file without the private notes', async () => {
    const { sharing } = await selectDana();
    await pressButton('Select all');

    await exportTo('An address book');
    await pressButton('Share');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    expect(sharing.sharedFiles[0].text.match(/^FN:.*/gm)).toEqual([
      'FN:Jan Müller',
      'FN:Dana Reyes',
    ]);
    expect(sharing.sharedFiles[0].text).not.toContain('Private remark');
  });

  test('saves an export to a file', async () => {
    const { fileSaver } = await selectDana();

    await exportTo('An address book');
    await pressButton('Save to file');

    await screen.findByText('Saved Dana Reyes.vcf');
    expect(fileSaver.savedFiles[0].text).toContain('FN:Dana Reyes');
  });

  test('exports a CSV file with the notes', async () => {
    const { sharing } = await selectDana();

    await exportTo('Somewhere else');
    await pressButton('Share');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    expect(sharing.sharedFiles[0]).toMatchObject({
      mimeType: 'text/csv',
      text: expect.stringContaining('Private remark'),
    });
  });
});

test('scrolling reaches the last contact of a long list', async () => {
  const contacts = [
    dana,
    ...Array.from({ length: 100 }, (_, index) => ({ ...jan, id: `${index}` })),
  ];
  await renderApp({ records: { contacts } });
  const [row] = await screen.findAllByText('Jan Müller');

  for (const y of [100, 9800]) {
    await fireEvent.scroll(row, {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: 10_200 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
  }

  expect(await screen.findByText('Dana Reyes')).toBeOnTheScreen();
});
