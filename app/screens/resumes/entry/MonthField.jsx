import PickerField from '../../../components/form/PickerField';
import { useOverlays } from '../../../hooks/useOverlays';
import { formatMonth } from '../../../resumes/months';
import MonthDialog from './MonthDialog';

/**
 * Shows a month ("YYYY-MM" or null). Without one, the picker opens at `nearbyValue`. `onChange` gets
 * the answer of MonthDialog, or null.
 */
const MonthField = ({
  label,
  value,
  precision,
  nearbyValue,
  placeholder = 'Month, year',
  isInvalid,
  onChange,
}) => {
  const { showDialog } = useOverlays();
  const pickMonth = async () => {
    const date = await showDialog(MonthDialog, { title: label, value, precision, nearbyValue });
    if (date) onChange(date);
  };

  return (
    <PickerField
      label={label}
      icon="calendar-blank-outline"
      placeholder={placeholder}
      valueText={value && formatMonth(value, precision)}
      isInvalid={isInvalid}
      onPress={pickMonth}
      onClear={() => onChange(null)}
    />
  );
};

export default MonthField;
