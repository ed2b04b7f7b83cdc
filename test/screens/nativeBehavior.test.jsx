import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import SegmentedControl from '../../app/components/SegmentedControl';
import OverlayProvider from '../../app/modals/OverlayProvider';
import { LIGHT_PALETTE } from '../../app/theme/palettes';
import { buildContact } from '../fixtures/factories';
import { registerNativeStyles } from '../support/registerNativeStyles';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

/** For each view, whether Fabric mounts it: a view that only lays out its children is flattened. */
const listNativeViews = () =>
  screen.container
    .queryAll(({ type }) => type === 'View')
    .map(
      ({ props }) =>
        props.collapsable === false || Boolean(StyleSheet.flatten(props.style)?.backgroundColor),
    );

beforeEach(registerNativeStyles);

test('classes and the style prop merge into one native style', async () => {
  await renderApp();

  expect(getButton('Scan')).toHaveStyle({
    backgroundColor: LIGHT_PALETTE.colors.primary,
    boxShadow: LIGHT_PALETTE.shadows.button,
    minHeight: 48,
  });
});

test('a held button is dimmed', async () => {
  await renderApp();

  await fireEvent(getButton('Scan'), 'pressIn');

  expect(StyleSheet.flatten(getButton('Scan').props.style).opacity).toBeCloseTo(0.7);
});

test('only Android clips a button, for its ripple', async () => {
  await renderApp();

  expect(StyleSheet.flatten(getButton('Scan').props.style).overflow).toBe(
    Platform.select({ android: 'hidden' }),
  );
});

test('a text input is a 44-point touch target', async () => {
  await renderApp();

  await pressButton('Add');

  expect(await screen.findByLabelText('Full name')).toHaveStyle({ minHeight: 44 });
});

// Android recreates a flattened view without its corner radius when it gains a background.
test('selecting a segment creates and removes no native view', async () => {
  const options = ['Edit', 'Preview'].map((label) => ({ value: label, label }));
  await render(<SegmentedControl options={options} value="Edit" />, { wrapper: OverlayProvider });
  const nativeViewsBefore = listNativeViews();

  await screen.rerender(<SegmentedControl options={options} value="Preview" />);

  expect(listNativeViews()).toEqual(nativeViewsBefore);
});

test('a swipe back on a pushed screen must start at its edge', async () => {
  await renderApp({ records: { contacts: [buildContact({ fullName: 'Ada Byron' })] } });

  await pressButton(/^Ada Byron/);

  const [stack] = screen.root.queryAll(({ type }) => type === 'RNSScreenStack');
  const [, pushedScreen] = stack.children;
  expect(pushedScreen.props).toMatchObject({ fullScreenSwipeEnabled: 'false' });
});

test("a dialog moves the screen reader's focus to its title", async () => {
  const { screenReader } = await renderApp();
  await pressButton('Add');
  await fillField('Full name', 'Ada');

  await pressButton('Close');

  await waitFor(() => expect(screenReader.moveFocus).toHaveBeenCalled());
  expect(screenReader.moveFocus.mock.lastCall[0].props.children).toBe('Discard your changes?');
});
