import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact, buildTag } from '../fixtures/factories';
import {
  getFieldValue,
  openContact,
  readContacts,
  waitForDetailScreen,
} from '../support/contactActions';
import { fillField, pressButton, renderApp } from '../support/renderApp';

async function openNewContactForm(records) {
  const services = await renderApp({ records });
  await pressButton('Add');
  return services;
}

async function openEditForm(values, options) {
  const services = await openContact(values, options);
  await pressButton('Edit');
  return services;
}

async function saveContact(services) {
  await pressButton('Save');
  await waitForDetailScreen();
  return (await readContacts(services))[0];
}

test('adds a contact with several phones and a social link', async () => {
  const services = await openNewContactForm();
  await fillField('Full name', 'Ines Okafor');
  await fillField('Phone', '555 0147');
  await pressButton('Add phone');
  await fillField('Phone 2', '555 0148');
  await pressButton('Add social link');
  await fillField('Social link 1', 'https://github.com/ines');

  expect(await saveContact(services)).toMatchObject({
    fullName: 'Ines Okafor',
    phones: ['555 0147', '555 0148'],
    socials: [{ network: 'github', handle: 'ines' }],
  });
});

test.each([
  ['Mobile', { phones: ['555 0147'], phoneLabels: { '555 0147': 'mobile' }, faxes: [] }],
  ['Fax', { phones: [], faxes: ['555 0147'] }],
])('stores the phone label %s', async (label, expectedFields) => {
  const services = await openEditForm({ phones: ['555 0147'] });

  await pressButton('Label of phone, not set');
  await fireEvent.press(screen.getByRole('radio', { name: label }));

  expect(await saveContact(services)).toMatchObject(expectedFields);
});

test('stores a corrected family name', async () => {
  const services = await openEditForm({ fullName: 'Dana Reyes Prado' });

  await pressButton(/Given name Dana · Family name Prado/);
  await fillField('Family name', 'Reyes Prado');

  expect((await saveContact(services)).nameParts).toMatchObject({
    givenName: 'Dana',
    familyName: 'Reyes Prado',
  });
});

test.each([
  ['Add department', 'Department', 'department'],
  ['Add name in other script', 'Name in another script', 'alternateName'],
])('"%s" opens its field', async (buttonLabel, label, fieldName) => {
  const services = await openEditForm();

  await pressButton(buttonLabel);
  await fillField(label, 'Склад');

  expect((await saveContact(services))[fieldName]).toBe('Склад');
});

test('removing the first email keeps the second', async () => {
  const services = await openEditForm({ emails: ['a@example.com', 'b@example.com'] });

  await pressButton('Remove email');

  expect((await saveContact(services)).emails).toEqual(['b@example.com']);
});

test('editing keeps the fields that the form does not show', async () => {
  const services = await openEditForm({ rawText: 'Dana Reyes', exportedToDevice: true });

  await fillField('Notes', 'Likes maps');

  expect(await saveContact(services)).toMatchObject({
    notes: 'Likes maps',
    rawText: 'Dana Reyes',
    exportedToDevice: true,
  });
});

test('stores the picked day, whatever its time', async () => {
  const services = await openEditForm();

  await pressButton('Date, not set');
  await fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2026, 9, 13, 23, 59));
  await pressButton('Set');

  expect((await saveContact(services)).metOn).toBe('2026-10-13');
});

test('removes a tag from the contact', async () => {
  const tag = buildTag();
  const services = await openEditForm({ tagIds: [tag.id] }, { tags: [tag] });

  await pressButton('Remove tag Investor');

  expect((await saveContact(services)).tagIds).toEqual([]);
});

test('a contact needs a name or a company', async () => {
  const services = await openNewContactForm();

  await pressButton('Save');

  await screen.findByText('Add a name or a company');
  expect(await readContacts(services)).toEqual([]);
});

test('typing a company clears the missing-name error', async () => {
  await openNewContactForm();
  await pressButton('Save');
  await screen.findByText('Add a name or a company');

  await fillField('Company', 'Kestrel');

  expect(screen.queryByText('Add a name or a company')).toBeNull();
});

test.each([
  ['Email', 'dana@example', 'Enter a full address, like name@example.com'],
  ['Website', 'not a site', 'Enter a web address, like example.com'],
])('an invalid %s is highlighted', async (label, text, message) => {
  await openEditForm();
  await fillField(label, text);

  await pressButton('Save');

  await screen.findByText(message);
  expect(screen.getByLabelText(label)).toHaveProp('aria-invalid', true);
});

test('leaving with unsaved changes asks first, and Keep editing keeps them', async () => {
  await openEditForm();
  await fillField('Company', 'Kestrel');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(getFieldValue('Company')).toBe('Kestrel');
});

test('Discard leaves without saving', async () => {
  const services = await openEditForm();
  await fillField('Company', 'Kestrel');

  await pressButton('Close');
  await pressButton('Discard');

  await waitForDetailScreen();
  expect((await readContacts(services))[0].company).toBe('');
});

test('a failed save shows the error and keeps the typed text', async () => {
  const { storage } = await openEditForm();
  await fillField('Company', 'Kestrel');
  storage.faults.failWrite();

  await pressButton('Save');

  await screen.findByText(/Nothing was changed/);
  expect(getFieldValue('Company')).toBe('Kestrel');
});

describe('a duplicate', () => {
  async function saveDuplicate() {
    const services = await openNewContactForm({
      contacts: [buildContact({ emails: ['dana@example.com'], phones: ['555 0147'] })],
    });
    await fillField('Full name', 'Dana Reyes');
    await fillField('Email', 'dana@example.com');
    await fillField('Phone', '555 0148');
    await pressButton('Save');
    await screen.findByText('You already have Dana Reyes');
    return services;
  }

  test('a refused change is not stored', async () => {
    const services = await saveDuplicate();

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Phone, Add 555 0148' }));
    await pressButton('Update existing');

    await waitForDetailScreen();
    expect((await readContacts(services))[0].phones).toEqual(['555 0147']);
  });

  test('shows what would change', async () => {
    await saveDuplicate();

    expect(screen.getByText('Add 555 0148')).toBeOnTheScreen();
  });

  test.each([
    ['Update existing', [['555 0147', '555 0148']]],
    ['Keep both', [['555 0148'], ['555 0147']]],
  ])('with "%s" stores the phones %j', async (answer, expectedPhones) => {
    const services = await saveDuplicate();

    await pressButton(answer);

    await waitForDetailScreen();
    expect((await readContacts(services)).map(({ phones }) => phones)).toEqual(expectedPhones);
  });
});

test('changes the text of the next step', async () => {
  const services = await openEditForm({ followUpOn: '2030-01-10', followUpNote: 'Call' });

  await fillField('Next step', 'Send the quote');
  await saveContact(services);

  expect(await readContacts(services)).toMatchObject([{ followUpNote: 'Send the quote' }]);
});
