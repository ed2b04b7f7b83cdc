import DateTimePicker from '@react-native-community/datetimepicker';

import { colors } from '../theme/tokens';

// The native calendar keeps its own width of about 320 points, so it spans the dialog's padding.
const CALENDAR_STYLE = { alignSelf: 'center' };

const IosCalendar = ({ date, onChange }) => (
  <DateTimePicker
    mode="date"
    display="inline"
    themeVariant="light"
    accentColor={colors.accent}
    style={CALENDAR_STYLE}
    value={date}
    onValueChange={(_event, selectedDate) => onChange(selectedDate)}
  />
);

export default IosCalendar;
