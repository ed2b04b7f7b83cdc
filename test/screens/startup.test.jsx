import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../app/App';
import { createFakeServices } from '../fakes';
import { renderApp } from '../support/renderApp';

/** Starts the app with a storage read that stays pending until `finishRead` is called. */
async function renderAppWithPendingRead() {
  const services = createFakeServices();
  let finishRead;
  const getAllKeys = jest
    .spyOn(services.storage, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => (finishRead = () => resolve([]))));
  await render(<App services={services} />);
  await waitFor(() => expect(getAllKeys).toHaveBeenCalled());
  return { splashScreen: services.splashScreen, finishRead };
}

test('keeps the splash screen while the records load', async () => {
  const { splashScreen } = await renderAppWithPendingRead();

  expect(splashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen once the records are loaded', async () => {
  const { splashScreen, finishRead } = await renderAppWithPendingRead();

  await act(finishRead);

  await waitFor(() => expect(splashScreen.hide).toHaveBeenCalledTimes(1));
});

test('shows the four tabs', async () => {
  await renderApp();

  const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(labels).toEqual(['Contacts', 'My Card', 'Resumes', 'Settings']);
});
