import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../fixtures/factories';
import { pressButton, renderApp } from '../support/renderApp';

const LETTER_HEIGHT = 16;
const CONTACTS = ['Ada', 'Mia', 'Zoë'].flatMap((givenName) =>
  Array.from({ length: 60 }, (_, index) => buildContact({ fullName: `${givenName} ${index}` })),
);

async function openIndex() {
  await renderApp({ records: { contacts: CONTACTS } });
  await pressButton('Sort by, Recent');
  await pressButton('Name');
  return screen.findByLabelText('Jump to a letter');
}

const touchLetter = (view, eventName, letterIndex) =>
  fireEvent(view, eventName, { nativeEvent: { locationY: (letterIndex + 0.5) * LETTER_HEIGHT } });

test('a tap on a letter shows its contacts', async () => {
  await touchLetter(await openIndex(), 'responderGrant', 2);

  expect(await screen.findByText('Zoë 0')).toBeOnTheScreen();
});

test('a drag follows the letters', async () => {
  const view = await openIndex();

  await touchLetter(view, 'responderGrant', 0);
  await touchLetter(view, 'responderMove', 1);

  expect(await screen.findByText('Mia 0')).toBeOnTheScreen();
});

test('a screen reader steps through the letters', async () => {
  const view = await openIndex();
  const action = { nativeEvent: { actionName: 'increment' } };

  await fireEvent(view, 'accessibilityAction', action);
  await fireEvent(view, 'accessibilityAction', action);

  expect(await screen.findByText('Mia 0')).toBeOnTheScreen();
});
