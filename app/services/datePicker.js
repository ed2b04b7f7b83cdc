import { Platform } from 'react-native';

import AndroidDatePicker from './AndroidDatePicker';
import IosDatePicker from './IosDatePicker';

export const datePicker = {
  Picker: Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
};
