import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LIGHT_PALETTE } from '../../app/theme/palettes';
import { buildContact, buildTag } from '../fixtures/factories';
import { dana, jan } from '../fixtures/listedContacts';
import { waitForDetailScreen } from '../support/contactActions';
import { fillField, pressButton, pressRole, renderApp, restartApp } from '../support/renderApp';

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

test('a search without matches shows none of the previous rows', async () => {
  await renderApp({ records: { contacts: [dana] } });

  await fillField('Search contacts', 'zurich');

  await expectListedNames([]);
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
