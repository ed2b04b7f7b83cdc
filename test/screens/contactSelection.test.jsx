import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTag } from '../fixtures/factories';
import { dana, jan } from '../fixtures/listedContacts';
import { readContacts } from '../support/contactActions';
import { createDeferred } from '../support/createDeferred';
import { fillField, pressButton, pressRole, renderApp } from '../support/renderApp';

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
