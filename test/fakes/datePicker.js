import { View } from 'react-native';

/** Tests answer it with `fireEvent(getByTestId('date-picker'), 'confirm', date)` or 'cancel'. */
export const fakeDatePicker = { Picker: (props) => <View testID="date-picker" {...props} /> };
