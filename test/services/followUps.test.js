import { expoModules } from './support/nativeModules';

import nativeClipboard from 'expo-clipboard/build/ExpoClipboard';
import { Platform } from 'react-native';

import { calendar } from '../../app/services/calendar';
import { clipboard } from '../../app/services/clipboard';

const { createEventInCalendarAsync, requestCalendarPermissionsAsync } = expoModules.ExpoCalendar;
const EVENT = {
  title: 'Send the quote',
  startDate: new Date('2026-10-16T09:00:00Z'),
  endDate: new Date('2026-10-16T09:30:00Z'),
};

afterEach(() => jest.restoreAllMocks());

test('the event editor gets the title and ISO dates', async () => {
  await calendar.openEventEditor(EVENT);
  expect(createEventInCalendarAsync.mock.calls[0][0]).toMatchObject({
    title: 'Send the quote',
    startDate: '2026-10-16T09:00:00.000Z',
    endDate: '2026-10-16T09:30:00.000Z',
  });
});

test.each(
  Platform.select({
    ios: [
      ['16.4', 1],
      ['17.0', 0],
    ],
    android: [[16, 0]],
  }),
)('system version %s asks for calendar access %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await calendar.openEventEditor(EVENT);
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('readText resolves to the text of the native clipboard', async () => {
  jest.spyOn(nativeClipboard, 'getStringAsync').mockResolvedValue('Head of Product');
  expect(await clipboard.readText()).toBe('Head of Product');
});

test('copyText passes the text to the native clipboard', async () => {
  const setStringAsync = jest.spyOn(nativeClipboard, 'setStringAsync');
  await clipboard.copyText('Dana Reyes');
  expect(setStringAsync.mock.calls[0][0]).toBe('Dana Reyes');
});
