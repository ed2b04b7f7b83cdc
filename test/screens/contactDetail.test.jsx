import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import { encodeFakeImage } from '../fakes/images';
import { openContact, readContacts } from '../support/contactActions';
import { createDeferred } from '../support/createDeferred';
import { pressButton, pressRole } from '../support/renderApp';

const DETAILS = {
  jobTitle: 'Product Manager',
  company: 'Northwind Ltd',
  phones: ['+44 20 7946 0000'],
  emails: ['dana@example.com'],
  website: 'northwind.example',
  socials: [{ network: 'github', handle: 'dana' }],
  address: '1 Quay Street',
  notes: 'Private remark',
};

async function openContactWithImage() {
  const services = createFakeServices();
  const imageUri = services.files.getDocumentUri('images/card.jpg');
  await openContact({ cardImageUri: 'images/card.jpg' }, { services });
  await services.files.writeBytes(imageUri, encodeFakeImage());
  return { services, imageUri };
}

test.each([
  [/^Phone/, 'tel:+442079460000'],
  [/^Email/, 'mailto:dana@example.com'],
  [/^Website/, 'https://northwind.example'],
  [/^GitHub/, 'https://github.com/dana'],
  [/^Address/, 'geo:0,0?q=1%20Quay%20Street'],
])('the row %s opens %s', async (name, expectedUrl) => {
  const { linking } = await openContact(DETAILS);

  await pressRole('link', name);

  expect(linking.openedUrls).toEqual([expectedUrl]);
});

test('a restored website with another scheme does not open', async () => {
  const { linking } = await openContact({ website: 'javascript:alert(1)' });

  await pressRole('link', /^Website/);

  expect(linking.openedUrls).toEqual([]);
});

test('shows where and when the contact was met', async () => {
  await openContact({ metAt: 'Harbour Summit', metOn: '2026-10-13' });

  expect(screen.getByText('Harbour Summit, 13 Oct 2026')).toBeOnTheScreen();
});

test('the card image opens full screen', async () => {
  await openContactWithImage();

  await pressButton('View the card full screen');

  expect(await screen.findByLabelText('Business card, full screen')).toBeOnTheScreen();
});

test('deleting a contact deletes its image', async () => {
  const { services, imageUri } = await openContactWithImage();

  await pressButton('Delete contact');
  await pressButton('Delete');

  await screen.findByText('No contacts yet');
  expect(await services.files.getSize(imageUri)).toBeNull();
});

test('cancelling the deletion keeps the contact', async () => {
  const services = await openContact();

  await pressButton('Delete contact');
  await pressButton('Cancel');

  expect(await readContacts(services)).toHaveLength(1);
});

describe('Add to phone contacts', () => {
  test('writes the details', async () => {
    const services = await openContact(DETAILS);

    await pressButton('Add to phone contacts');

    await screen.findByText('Added to phone contacts');
    expect(services.addressBook.addedContacts).toEqual([
      {
        givenName: 'Dana',
        familyName: 'Reyes',
        company: 'Northwind Ltd',
        jobTitle: 'Product Manager',
        phones: [{ label: 'work', number: '+44 20 7946 0000' }],
        emails: [{ label: 'work', address: 'dana@example.com' }],
        addresses: [{ label: 'work', street: '1 Quay Street' }],
        urlAddresses: [
          { label: 'work', url: 'https://northwind.example' },
          { label: 'GitHub', url: 'https://github.com/dana' },
        ],
      },
    ]);
  });

  test('omits the notes', async () => {
    const { addressBook } = await openContact({ notes: 'Private remark' });

    await pressButton('Add to phone contacts');

    await screen.findByText('Added to phone contacts');
    expect(JSON.stringify(addressBook.addedContacts)).not.toContain('Private remark');
  });

  test('marks the contact as exported', async () => {
    const services = await openContact();

    await pressButton('Add to phone contacts');

    await screen.findByText('Added to phone contacts');
    expect((await readContacts(services))[0].exportedToDevice).toBe(true);
  });

  test('a double tap adds one entry', async () => {
    const { addressBook } = await openContact();
    const button = screen.getByRole('button', { name: 'Add to phone contacts' });
    const permission = createDeferred();
    jest.spyOn(addressBook, 'requestPermission').mockReturnValue(permission.promise);
    addressBook.setPermission('granted');

    await fireEvent.press(button);
    await fireEvent.press(button);
    permission.resolve('granted');

    await screen.findByText('Added to phone contacts');
    expect(addressBook.addedContacts).toHaveLength(1);
  });

  test('a denial explains the reason and offers Settings', async () => {
    const { addressBook, linking } = await openContact();
    addressBook.setPermission('denied');

    await pressButton('Add to phone contacts');
    await screen.findByText('Deckle needs it to save Dana Reyes to your phone contacts.');
    await pressButton('Settings');

    await waitFor(() => expect(linking.openSettings).toHaveBeenCalled());
  });

  test('a failure shows the error and leaves the contact unexported', async () => {
    const services = await openContact();
    jest
      .spyOn(services.addressBook, 'addContact')
      .mockRejectedValue(new Error('Account is read-only'));

    await pressButton('Add to phone contacts');

    await screen.findByText(/couldn’t be added.*Account is read-only/);
    expect((await readContacts(services))[0].exportedToDevice).toBe(false);
  });

  test('a failed save says that the phone has the contact', async () => {
    const services = await openContact();
    jest.spyOn(services.storage, 'setItems').mockRejectedValue(new Error('Disk full'));

    await pressButton('Add to phone contacts');

    expect(await screen.findByText(/^Added 1 contact to your phone, but/)).toBeOnTheScreen();
  });

  test('a repeat asks before it adds a second entry', async () => {
    const { addressBook } = await openContact({ exportedToDevice: true });

    await pressButton('In phone contacts');
    await screen.findByText('Already added — add again?');
    expect(addressBook.addedContacts).toHaveLength(0);
    await pressButton('Add again');

    await waitFor(() => expect(addressBook.addedContacts).toHaveLength(1));
  });
});

test('names each number by its label', async () => {
  await openContact({ phones: ['101'], phoneLabels: { 101: 'mobile' }, faxes: ['102'] });

  expect(screen.getAllByRole('link', { name: /^(Mobile: 101|Fax: 102)$/ })).toHaveLength(2);
});

test('does not offer to call a fax', async () => {
  await openContact({ faxes: ['555 0147'] });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('opens with a lone surrogate in every text', async () => {
  const text = 'a\ud83d';
  const lists = { phones: [text], emails: [text], socials: [{ network: 'x', handle: text }] };

  await openContact({ ...lists, company: text, website: text, address: text });

  expect(screen.getByRole('link', { name: `Address: ${text}` })).toBeOnTheScreen();
});

test('Message prefers the mobile', async () => {
  const { linking } = await openContact({
    phones: ['+44 20 7946 0000', '+44 7700 900142'],
    phoneLabels: { '+44 7700 900142': 'mobile' },
  });

  await pressButton('Message');

  expect(linking.openedUrls).toEqual(['sms:+447700900142']);
});

test('Copy takes the details without the notes', async () => {
  const { clipboard } = await openContact({ emails: DETAILS.emails, notes: DETAILS.notes });

  await pressButton('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('Dana Reyes\ndana@example.com');
});

describe('a long email address', () => {
  const email = 'dana.reyes@northwind-logistics.example';

  test('can wrap before its "@" and dots', async () => {
    await openContact({ emails: [email] });

    expect(
      screen.getByText('dana\u200b.reyes\u200b@northwind-logistics\u200b.example'),
    ).toBeOnTheScreen();
  });

  test('is copied unchanged', async () => {
    const { clipboard } = await openContact({ emails: [email] });

    await pressButton('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith(`Dana Reyes\n${email}`);
  });

  test('stays unchanged in the notes, which can be selected', async () => {
    await openContact({ emails: [], notes: email });

    expect(screen.getByText(email)).toBeOnTheScreen();
  });
});

test('a stored link to another site is not labelled LinkedIn', async () => {
  const { linking } = await openContact({
    socials: [{ network: 'linkedin', handle: 'www.blog.example' }],
  });

  await pressRole('link', 'Other: www.blog.example');

  expect(linking.openedUrls).toEqual(['https://www.blog.example']);
});

test('Edit ignores the second tap of a double tap on Save', async () => {
  await openContact();
  const editButton = await screen.findByRole('button', { name: 'Edit' });
  await fireEvent.press(editButton);

  await pressButton('Save');
  await fireEvent.press(editButton);

  await waitFor(() => expect(screen.queryByText('Edit contact')).toBeNull());
});
