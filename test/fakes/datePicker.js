import { View } from 'react-native';

/** Tests choose a date with `fireEvent(getByTestId('date-picker'), 'change', date)`, then press Set. */
export const fakeDatePicker = { Calendar: (props) => <View testID="date-picker" {...props} /> };
