import { useState } from 'react';

import Dialog from '../modals/Dialog';

/** A dialog around `Calendar({date, onChange})`, for a platform whose picker has no dialog. */
const DatePickerDialog = ({ Calendar, value, onConfirm, onCancel }) => {
  const [date, setDate] = useState(value);

  return (
    <Dialog
      title="Choose a date"
      onClose={onCancel}
      confirmButton={{ label: 'Set', onPress: () => onConfirm(date) }}
    >
      <Calendar date={date} onChange={setDate} />
    </Dialog>
  );
};

export default DatePickerDialog;
