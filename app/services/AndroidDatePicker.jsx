import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system dialog once. The library's component would reset it on every render. */
const AndroidDatePicker = ({ value, onConfirm, onCancel }) => {
  const confirmDate = useEffectEvent((date) => onConfirm(date));
  const cancelPicking = useEffectEvent(() => onCancel());
  const getInitialDate = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicking(),
      onError: () => cancelPicking(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default AndroidDatePicker;
