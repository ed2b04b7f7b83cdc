import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('hides the splash screen once the records are loaded', async () => {
  const services = await renderApp();

  expect(services.splashScreen.hide).toHaveBeenCalled();
});

test('shows the four tabs', async () => {
  await renderApp();

  const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(labels).toEqual(['Contacts', 'My Card', 'Resumes', 'Settings']);
});
