import { screen, waitFor } from '@testing-library/react-native';
import { TAG_COLORS } from '../../app/contacts/tagColors';
import { version } from '../../package.json';
import { buildContact, buildTag } from '../fixtures/factories';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  renderApp,
  selectTab,
} from '../support/renderApp';

const tag = buildTag({ name: 'Investor' });
const taggedRecords = {
  tags: [tag],
  contacts: [
    buildContact({ tagIds: [tag.id] }),
    buildContact({ tagIds: [tag.id] }),
    buildContact(),
  ],
};

async function openSettings(records) {
  const services = await renderApp({ records });
  await selectTab('Settings');
  return services;
}

async function openTags(records) {
  const services = await openSettings(records);
  await pressButton(/^Manage tags/);
  return services;
}

test('shows the version of the package', async () => {
  await openSettings();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('exports all contacts', async () => {
  const { sharing } = await openSettings(taggedRecords);

  for (const name of [/^Export contacts/, 'Export', 'Share']) await pressButton(name);

  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  expect(sharing.sharedFiles[0].text.match(/^BEGIN:VCARD/gm)).toHaveLength(3);
});

test('shows the privacy statement', async () => {
  await openSettings();
  expect(screen.getByText('Everything stays on this phone')).toBeOnTheScreen();
});

test.each([
  [/^PP-OCRv4/, 'END OF TERMS AND CONDITIONS'],
  [/^Faker,/, /OTHER DEALINGS IN THE SOFTWARE/],
  [/^SCOWL,/, /^THIS SOFTWARE IS PROVIDED BY GEOFF KUENNING/],
  [/^Public Suffix List,/, /mozilla\.org\/MPL\/2\.0/],
  [/^libavif/, /^THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS/],
  [/^zod,/, /^Copyright .* Colin McDonnell/],
  [/^Inter,/, /OTHER DEALINGS IN THE FONT SOFTWARE/],
])('shows the whole license of %s', async (rowName, closingText) => {
  await openSettings();
  await pressButton('Licenses');
  await pressButton(rowName);
  expect(await screen.findByText(closingText)).toBeOnTheScreen();
});

describe('tags', () => {
  test('are listed with their contact counts', async () => {
    await openTags(taggedRecords);
    expect(
      await screen.findByRole('button', { name: 'Edit Investor, 2 contacts' }),
    ).toBeOnTheScreen();
  });

  test('can be created from the empty state', async () => {
    await openTags();
    await pressButton('New tag');
    await fillField('Name', 'Client');
    await pressButton('Create');
    expect(
      await screen.findByRole('button', { name: 'Edit Client, 0 contacts' }),
    ).toBeOnTheScreen();
  });

  test('keep their contacts when renamed', async () => {
    await openTags(taggedRecords);
    await pressButton(/^Edit Investor/);
    await fillField('Name', 'Angel');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Edit Angel, 2 contacts' })).toBeOnTheScreen();
  });

  test('can be recolored', async () => {
    const services = await openTags(taggedRecords);
    const blue = TAG_COLORS.find(({ name }) => name === 'blue');
    await pressButton(/^Edit Investor/);
    await pressRole('radio', blue.label);
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Edit Investor/ });
    expect((await readStoredState(services)).tags).toEqual([
      { ...tag, color: blue.hex, updatedAt: expect.any(String) },
    ]);
  });

  test('are removed from every contact when deleted', async () => {
    const services = await openTags(taggedRecords);
    await pressButton('Delete Investor');
    await screen.findByText(/removed from 2 contacts/);
    await pressButton('Delete');
    await screen.findByText('No tags yet');
    const { contacts } = await readStoredState(services);
    expect(contacts.map(({ tagIds }) => tagIds)).toEqual([[], [], []]);
  });

  test('stay when their deletion cannot be saved', async () => {
    const services = await openTags(taggedRecords);
    await pressButton('Delete Investor');
    services.storage.faults.failWrite(2);
    await pressButton('Delete');
    await screen.findByText(/Nothing was changed/);
    expect(screen.getByRole('button', { name: 'Edit Investor, 2 contacts' })).toBeOnTheScreen();
  });
});
