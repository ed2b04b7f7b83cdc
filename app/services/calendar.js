import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// From iOS 17, and on Android, the editor runs outside the app and needs no permission.
const needsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const calendar = {
  /** Opens the system's event editor. The root API has no editor without calendar access. */
  openEventEditor: async ({ title, startDate, endDate }) => {
    if (needsPermission()) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      title,
      startDate,
      endDate,
      alarms: [{ relativeOffset: 0 }],
    });
  },
};
