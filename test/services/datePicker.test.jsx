import { turboModules } from './support/nativeModules';
import '../support/setupScreens';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import Button from '../../app/components/Button';
import { ServicesContext } from '../../app/hooks/useServices';
import OverlayProvider from '../../app/modals/OverlayProvider';
import { useDatePicker } from '../../app/modals/useDatePicker';
import { datePicker } from '../../app/services/datePicker';
import { screenReader } from '../../app/services/screenReader';

const INITIAL_DATE = new Date(2026, 9, 13);
const CHOSEN_DATE = new Date(2026, 9, 20);
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const onPicked = jest.fn();

const PickButton = () => {
  const pickDate = useDatePicker();
  return <Button label="Pick" onPress={() => pickDate('2026-10-13').then(onPicked)} />;
};

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPicker() {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <ServicesContext value={{ datePicker, screenReader }}>
        <OverlayProvider>
          <PickButton />
        </OverlayProvider>
      </ServicesContext>
    </SafeAreaInsetsContext>,
  );
  await pressButton('Pick');
}

if (Platform.OS === 'android') {
  const { open } = turboModules.RNCDatePicker;

  beforeEach(() => open.mockReturnValue(new Promise(() => {})));

  test('opens the dialog on the given date', async () => {
    await openPicker();
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ value: INITIAL_DATE.getTime() }));
  });

  test('confirms the chosen date', async () => {
    open.mockResolvedValue({ action: 'dateSetAction', timestamp: CHOSEN_DATE.getTime() });
    await openPicker();
    await waitFor(() => expect(onPicked).toHaveBeenCalledWith('2026-10-20'));
  });

  test('cancels when the dialog is dismissed', async () => {
    open.mockResolvedValue({ action: 'dismissedAction' });
    await openPicker();
    await waitFor(() => expect(onPicked).toHaveBeenCalledWith(null));
  });

  test('shows an error when the dialog cannot open', async () => {
    open.mockRejectedValue(new Error('No activity'));
    await openPicker();
    expect(await screen.findByRole('alert')).toHaveTextContent(/The calendar couldn’t open/);
  });
} else {
  const getCalendar = () => screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0];
  const chooseDate = () =>
    act(() => getCalendar().props.onChange({ nativeEvent: { timestamp: CHOSEN_DATE.getTime() } }));

  test('shows an inline calendar on the given date', async () => {
    await openPicker();
    expect(getCalendar().props).toMatchObject({
      displayIOS: 'inline',
      date: INITIAL_DATE.getTime(),
    });
  });

  test('Set confirms the chosen date', async () => {
    await openPicker();
    await chooseDate();
    await pressButton('Set');
    expect(onPicked.mock.calls).toEqual([['2026-10-20']]);
  });

  test('Cancel discards the chosen date', async () => {
    await openPicker();
    await chooseDate();
    await pressButton('Cancel');
    expect(onPicked.mock.calls).toEqual([[null]]);
  });
}
