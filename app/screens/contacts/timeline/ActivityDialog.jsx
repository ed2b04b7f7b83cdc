import { useState } from 'react';
import Button from '../../../components/Button';
import TextField from '../../../components/form/TextField';
import SegmentedControl from '../../../components/SegmentedControl';
import { getActivityTitle, putActivity, removeActivity } from '../../../contacts/activities';
import { getDisplayName } from '../../../contacts/displayName';
import DateField from '../../../forms/DateField';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { DISCARD_CONFIRMATION } from '../../../modals/confirmations';
import Dialog from '../../../modals/Dialog';
import { getToday } from '../../../utils/dates';

const TYPE_OPTIONS = ['meeting', 'call', 'email', 'note'].map((type) => ({
  value: type,
  label: getActivityTitle(type),
}));

/** Adds an activity to `contact`, or edits `activity`. It stays open if the write fails. */
const ActivityDialog = ({ contact, activity, onAnswer }) => {
  const { device } = useServices();
  const { confirm, showSuccess } = useOverlays();
  const updateContacts = useAppStore((state) => state.updateContacts);
  const [type, setType] = useState(activity?.type ?? 'meeting');
  const [text, setText] = useState(activity?.text ?? '');
  const [date, setDate] = useState(activity?.date ?? getToday());
  const updateContact = (getChanges) => updateContacts([contact.id], getChanges);

  const saveActivity = async () => {
    const values = { id: activity?.id ?? device.createUuid(), type, date, text: text.trim() };
    await updateContact((current) => putActivity(current, values));
    onAnswer();
  };

  const deleteActivity = async () => {
    await updateContact((current) => removeActivity(current, activity.id));
    onAnswer();
    showSuccess('Entry deleted', {
      label: 'Undo',
      onPress: () => updateContact((current) => putActivity(current, activity)),
    });
  };

  const closeDialog = async () => {
    if (text === (activity?.text ?? '') || (await confirm(DISCARD_CONFIRMATION))) onAnswer();
  };

  return (
    <Dialog
      title={activity ? 'Edit entry' : 'Add to timeline'}
      message={getDisplayName(contact)}
      onClose={closeDialog}
      confirmButton={{
        label: activity ? 'Save' : 'Add',
        isDisabled: type === 'note' && !text.trim(),
        onPress: saveActivity,
      }}
    >
      {type !== 'nextStep' && (
        <SegmentedControl options={TYPE_OPTIONS} value={type} onChange={setType} />
      )}
      <TextField label="What happened" lineCount={3} value={text} onChangeText={setText} />
      <DateField label="Date" value={date} onChange={setDate} isClearable={false} />
      {activity && (
        <Button
          label="Delete entry"
          variant="text"
          size="compact"
          className="-mb-3"
          onPress={deleteActivity}
        />
      )}
    </Dialog>
  );
};

export default ActivityDialog;
