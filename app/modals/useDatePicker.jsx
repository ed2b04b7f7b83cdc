import { endOfToday } from 'date-fns/endOfToday';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlays } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import { parseDate, toCalendarDate } from '../utils/dates';
import Dialog from './Dialog';

const CalendarDialog = ({ Calendar, initialDate, maximumDate, onAnswer }) => {
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog
      title="Choose a date"
      onClose={() => onAnswer(null)}
      confirmButton={{ label: 'Set', onPress: () => onAnswer(date) }}
    >
      <Calendar date={date} maximumDate={maximumDate} onChange={setDate} />
    </Dialog>
  );
};

/**
 * Returns `pickDate(calendarDate, { allowsFuture })`, which opens the system's picker on `calendarDate`, or on today
 * for null. It resolves to the chosen date as "YYYY-MM-DD", or to null when cancelled.
 */
export function useDatePicker() {
  const { Calendar, showSystemDialog } = useServices().datePicker;
  const { showDialog } = useOverlays();

  return async (calendarDate, { allowsFuture = true } = {}) => {
    Keyboard.dismiss();
    const initialDate = calendarDate ? parseDate(calendarDate) : new Date();
    const maximumDate = allowsFuture ? undefined : endOfToday();
    const date = await (Calendar
      ? showDialog(CalendarDialog, { Calendar, initialDate, maximumDate })
      : showSystemDialog(initialDate, maximumDate));
    if (maximumDate && date > maximumDate) throw new Error('Choose today or an earlier date.');
    return date && toCalendarDate(date);
  };
}
