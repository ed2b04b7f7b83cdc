import { View } from 'react-native';

/**
 * Tests choose a date with `fireEvent(getByTestId('date-picker'), 'change', date)`, then press Set.
 * `Calendar` takes precedence, so both platforms use it unless a test removes it.
 */
export const fakeDatePicker = {
  Calendar: (props) => <View testID="date-picker" {...props} />,
  showSystemDialog: async () => null,
};
