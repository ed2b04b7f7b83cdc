import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../hooks/useServices';
import { formatShortDate, parseDate, toCalendarDate } from '../utils/dates';
import PickerField from '../components/form/PickerField';

/** Edits a calendar date ("YYYY-MM-DD" or null) with the system's date picker. */
const DateField = ({ label, value, onChange, isClearable = true }) => {
  const { Picker } = useServices().datePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  const confirmDate = (date) => {
    setIsPickerOpen(false);
    onChange(toCalendarDate(date));
  };

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-blank-outline"
        placeholder="Pick a date"
        valueText={value && formatShortDate(value)}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <Picker
          value={value ? parseDate(value) : new Date()}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
