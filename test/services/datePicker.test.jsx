import { turboModules } from './support/nativeModules';
import '../support/setupScreens';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServicesContext } from '../../app/hooks/useServices';
import OverlayProvider from '../../app/modals/OverlayProvider';
import { datePicker } from '../../app/services/datePicker';
import { screenReader } from '../../app/services/screenReader';

const INITIAL_DATE = new Date(2026, 9, 13);
const CHOSEN_DATE = new Date(2026, 9, 20);
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const onConfirm = jest.fn();
const onCancel = jest.fn();

const createPicker = () => (
  <SafeAreaInsetsContext value={INSETS}>
    <ServicesContext value={{ screenReader }}>
      <OverlayProvider>
        <datePicker.Picker
          value={INITIAL_DATE}
          onConfirm={(date) => onConfirm(date)}
          onCancel={onCancel}
        />
      </OverlayProvider>
    </ServicesContext>
  </SafeAreaInsetsContext>
);

if (Platform.OS === 'android') {
  const { open, dismiss } = turboModules.RNCDatePicker;

  beforeEach(() => open.mockReturnValue(new Promise(() => {})));

  test('opens the dialog on the given date', async () => {
    await render(createPicker());
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ value: INITIAL_DATE.getTime() }));
  });

  test('a new render does not reopen the dialog', async () => {
    await render(createPicker());
    await screen.rerender(createPicker());
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('confirms the chosen date', async () => {
    open.mockResolvedValue({ action: 'dateSetAction', timestamp: CHOSEN_DATE.getTime() });
    await render(createPicker());
    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE));
  });

  test('cancels when the dialog is dismissed', async () => {
    open.mockResolvedValue({ action: 'dismissedAction' });
    await render(createPicker());
    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });

  test('closes the dialog when unmounted', async () => {
    await render(createPicker());
    dismiss.mockClear();
    await screen.unmount();
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
} else {
  const getCalendar = () => screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0];
  const chooseDate = () =>
    act(() => getCalendar().props.onChange({ nativeEvent: { timestamp: CHOSEN_DATE.getTime() } }));

  test('shows an inline calendar on the given date', async () => {
    await render(createPicker());
    expect(getCalendar().props).toMatchObject({
      displayIOS: 'inline',
      date: INITIAL_DATE.getTime(),
    });
  });

  test('Set confirms the chosen date', async () => {
    await render(createPicker());
    await chooseDate();
    await fireEvent.press(screen.getByRole('button', { name: 'Set' }));
    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test('Cancel discards the chosen date', async () => {
    await render(createPicker());
    await chooseDate();
    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
