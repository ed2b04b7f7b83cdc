import PickerField from '../components/form/PickerField';
import { useDatePicker } from '../modals/useDatePicker';
import { formatShortDate } from '../utils/dates';

/** Edits a calendar date ("YYYY-MM-DD" or null) with the system's date picker. */
const DateField = ({ label, value, onChange, isClearable = true, allowsFuture = false }) => {
  const pickDate = useDatePicker();

  const changeDate = async () => {
    const date = await pickDate(value, { allowsFuture });
    if (date) onChange(date);
  };

  return (
    <PickerField
      label={label}
      icon="calendar-blank-outline"
      placeholder="Pick a date"
      valueText={value && formatShortDate(value)}
      onPress={changeDate}
      onClear={isClearable ? () => onChange(null) : undefined}
    />
  );
};

export default DateField;
