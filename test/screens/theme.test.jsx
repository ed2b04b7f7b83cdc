import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import App from '../../app/App';
import { LIGHT_PALETTE } from '../../app/theme/palettes';
import { buildContact, buildTag } from '../fixtures/factories';
import { registerNativeStyles } from '../support/registerNativeStyles';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const SHADOW = '0px 1px 1px #040506';
const COLOR = '#010203';

const mapValues = (object, value) =>
  Object.fromEntries(Object.keys(object).map((key) => [key, value]));

const UNIFORM_PALETTE = {
  scheme: 'dark',
  colors: mapValues(LIGHT_PALETTE.colors, COLOR),
  shadows: mapValues(LIGHT_PALETTE.shadows, SHADOW),
  tagColors: mapValues(LIGHT_PALETTE.tagColors, { fill: COLOR, text: COLOR, dot: COLOR }),
};

const switchPalette = (services) =>
  screen.rerender(<App services={services} palette={UNIFORM_PALETTE} />);

/** Returns the distinct colors and shadows in the styles of all rendered views. */
function getRenderedColors() {
  const values = screen.container
    .queryAll(() => true)
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .filter(([name, value]) => /color$|^boxShadow$/i.test(name) && value && value !== 'transparent')
    .map(([, value]) => value);
  return new Set(values);
}

function renderContactList() {
  const tag = buildTag();
  return renderApp({ records: { tags: [tag], contacts: [buildContact({ tagIds: [tag.id] })] } });
}

beforeEach(registerNativeStyles);

test('a new palette replaces every color of the contact list', async () => {
  const services = await renderContactList();
  await screen.findByTestId('tag-chip');

  await switchPalette(services);

  expect(getRenderedColors()).toEqual(new Set([COLOR, SHADOW]));
});

test('a new palette recolors an open dialog', async () => {
  const services = await renderApp();
  await pressButton('Add');
  await pressButton('Add tag');

  await switchPalette(services);

  const [dialog] = screen.container.queryAll(({ props }) => props.role === 'dialog');
  expect(dialog).toHaveStyle({ backgroundColor: COLOR, boxShadow: SHADOW });
});

test('a new palette keeps the open screen and its typed text', async () => {
  const services = await renderApp();
  await pressButton('Add');
  await fillField('Full name', 'Dana');

  await switchPalette(services);

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Dana');
});
