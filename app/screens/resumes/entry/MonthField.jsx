import PickerField from '../../../components/form/PickerField';
import { useOverlays } from '../../../hooks/useOverlays';
import { formatMonth } from '../../../resumes/months';
import MonthDialog from './MonthDialog';

/** Edits a month ("YYYY-MM" or null). Without a value, the picker opens at `nearbyValue`. */
const MonthField = ({
  label,
  value,
  nearbyValue,
  placeholder = 'Month, year',
  isInvalid,
  onChange,
}) => {
  const { showDialog } = useOverlays();
  const pickMonth = async () => {
    const month = await showDialog(MonthDialog, { title: label, value, nearbyValue });
    if (month) onChange(month);
  };

  return (
    <PickerField
      label={label}
      icon="calendar-blank-outline"
      placeholder={placeholder}
      valueText={value && formatMonth(value)}
      isInvalid={isInvalid}
      onPress={pickMonth}
      onClear={() => onChange(null)}
    />
  );
};

export default MonthField;
