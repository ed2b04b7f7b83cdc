import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import App from '../../app/App';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../app/theme/palettes';
import { buildContact, buildTag } from '../fixtures/factories';
import { registerNativeStyles } from '../support/registerNativeStyles';
import { fillField, pressButton, renderApp, restartApp, selectTab } from '../support/renderApp';

const listColors = ({ colors, shadows, tagColors }) =>
  [colors, shadows, ...Object.values(tagColors)].flatMap(Object.values);

/** Returns the colors and shadows in the styles of all rendered views. */
const listRenderedColors = () =>
  screen.container
    .queryAll(() => true)
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .filter(([name, value]) => /color$|^boxShadow$/i.test(name) && value && value !== 'transparent')
    .map(([, value]) => value);

const expectPalette = (palette) =>
  waitFor(() => expect(listColors(palette)).toEqual(expect.arrayContaining(listRenderedColors())));

function setSystemScheme(services, scheme) {
  useColorScheme.mockReturnValue(scheme);
  return screen.rerender(<App services={services} />);
}

async function chooseAppearance(label) {
  await selectTab('Settings');
  await selectTab(label);
  await screen.findByRole('tab', { name: label, selected: true });
}

beforeEach(() => {
  useColorScheme.mockReturnValue('light');
  return registerNativeStyles();
});

test('the contact list follows the system to dark', async () => {
  const tag = buildTag();
  const contacts = [buildContact({ tagIds: [tag.id] })];
  const services = await renderApp({ records: { tags: [tag], contacts } });
  await screen.findByTestId('tag-chip');

  await setSystemScheme(services, 'dark');

  await expectPalette(DARK_PALETTE);
});

test('a new scheme recolors an open dialog', async () => {
  const services = await renderApp();
  await pressButton('Add');
  await pressButton('Add tag');

  await setSystemScheme(services, 'dark');

  const [dialog] = screen.container.queryAll(({ props }) => props.role === 'dialog');
  expect(dialog).toHaveStyle({ backgroundColor: DARK_PALETTE.colors.surfaceRaised });
});

test('a new scheme keeps the open screen and its typed text', async () => {
  const services = await renderApp();
  await pressButton('Add');
  await fillField('Full name', 'Dana');

  await setSystemScheme(services, 'dark');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Dana');
});

test('Light overrides a dark system', async () => {
  useColorScheme.mockReturnValue('dark');
  await renderApp();

  await chooseAppearance('Light');

  await expectPalette(LIGHT_PALETTE);
});

test('System removes the override of the native views', async () => {
  const { appearance } = await renderApp();
  await chooseAppearance('Dark');

  await chooseAppearance('System');

  expect(appearance.overrideScheme.mock.calls).toEqual([[null], ['dark'], [null]]);
});

test('a restart keeps Dark as the scheme of the splash screen throughout', async () => {
  const services = await renderApp();
  await chooseAppearance('Dark');
  services.appearance.setLaunchScheme.mockClear();

  await restartApp(services);

  expect(services.appearance.setLaunchScheme.mock.calls).toEqual([['dark']]);
});

test('after a restart, Dark applies before the splash screen hides', async () => {
  const services = await renderApp();
  await chooseAppearance('Dark');
  const { overrideScheme, setRootBackground } = services.appearance;
  let appliedValues;
  services.splashScreen.hide = () => {
    appliedValues = [overrideScheme, setRootBackground].flatMap(({ mock }) => mock.lastCall);
  };

  await restartApp(services);

  expect(appliedValues).toEqual(['dark', DARK_PALETTE.colors.background]);
});
