import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useTheme } from '../theme/useTheme';

// The native calendar keeps its own width of about 320 points, so it spans the dialog's padding.
const CALENDAR_STYLE = { alignSelf: 'center' };

const Calendar = ({ date, maximumDate, onChange }) => {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant={scheme}
      accentColor={colors.accent}
      style={CALENDAR_STYLE}
      value={date}
      maximumDate={maximumDate}
      onValueChange={(_event, selectedDate) => onChange(selectedDate)}
    />
  );
};

/** Resolves to the chosen Date, or to null when the dialog is dismissed. */
const showSystemDialog = (initialDate, maximumDate) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: (cause) => reject(new Error('The calendar couldn’t open. Try again.', { cause })),
    });
  });

/** Android has a date dialog of its own. iOS has only a view, which the app puts in a dialog. */
export const datePicker = Platform.select({ ios: { Calendar }, android: { showSystemDialog } });
