import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../fixtures/factories';
import { pressButton, renderApp } from '../support/renderApp';

const MARGIN = 12;

const layOut = (element, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

async function openList() {
  await renderApp({ records: { contacts: [buildContact()] } });
  await layOut(screen.getByRole('tab', { name: 'Contacts' }), 80);
  await layOut(screen.getByRole('button', { name: 'Scan' }), 72);
}

async function copyDetails() {
  await pressButton(/^Dana Reyes/);
  await pressButton(/^Copy/);
  await screen.findByText('Details copied');
}

test('the snackbar stays above the tab bar and the floating button', async () => {
  await openList();
  await copyDetails();

  await pressButton('Back');

  expect(screen.getByRole('status')).toHaveStyle({ bottom: 80 + 72 + MARGIN });
});

test('the controls of a covered screen do not raise the snackbar', async () => {
  await openList();

  await copyDetails();

  expect(screen.getByRole('status')).toHaveStyle({ bottom: MARGIN });
});

test('a dialog dismisses the snackbar of an earlier result', async () => {
  await openList();
  await copyDetails();

  await pressButton(/^Delete/);

  expect(screen.queryByText('Details copied')).toBeNull();
});

test('a tap dismisses an error', async () => {
  const services = await renderApp({ records: { contacts: [buildContact()] } });
  services.clipboard.copyText.mockRejectedValue(new Error('Copying failed'));
  await pressButton(/^Dana Reyes/);
  await pressButton(/^Copy/);

  await fireEvent.press(await screen.findByRole('alert'));

  expect(screen.queryByRole('alert')).toBeNull();
});
