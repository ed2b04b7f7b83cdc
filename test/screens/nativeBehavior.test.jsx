import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import SegmentedControl from '../../app/components/SegmentedControl';
import OverlayProvider from '../../app/modals/OverlayProvider';
import { LIGHT_PALETTE } from '../../app/theme/palettes';
import { registerNativeStyles } from '../support/registerNativeStyles';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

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

test('both sides of a header title have the same flex rules, which centers it', async () => {
  await renderApp();
  await pressButton('Add');

  const title = await screen.findByRole('heading', { name: 'New contact' });
  const [leading, , trailing] = title.parent.children.map(({ props }) => {
    const { flexBasis, flexGrow, minWidth } = StyleSheet.flatten(props.style);
    return { flexBasis, flexGrow, minWidth };
  });
  expect(leading).toEqual(trailing);
});

test('a text input is a 44-point touch target', async () => {
  await renderApp();

  await pressButton('Add');

  expect(await screen.findByLabelText('Full name')).toHaveStyle({ minHeight: 44 });
});

test('an unselected segment keeps its native view', async () => {
  const options = ['Edit', 'Preview'].map((label) => ({ value: label, label }));
  await render(<SegmentedControl options={options} value="Edit" />, { wrapper: OverlayProvider });

  expect(screen.getByText('Preview').parent).toHaveProp('collapsable', false);
});

test('a swipe back must start at the edge of the screen', async () => {
  await renderApp();

  const [stackScreen] = screen.root.queryAll(({ type }) => type === 'RNSScreen');
  expect(stackScreen).toHaveProp('fullScreenSwipeEnabled', 'false');
});

test("a dialog moves the screen reader's focus to its title", async () => {
  const { screenReader } = await renderApp();
  await pressButton('Add');
  await fillField('Full name', 'Ada');

  await pressButton('Close');

  await waitFor(() => expect(screenReader.moveFocus).toHaveBeenCalled());
  expect(screenReader.moveFocus.mock.lastCall[0].props.children).toBe('Discard your changes?');
});
