import { useState } from 'react';
import { useForm } from 'react-hook-form';
import FormTextField from '../../../components/form/FormTextField';
import LinkButton from '../../../components/LinkButton';
import DateField from '../../../forms/DateField';
import TagsField from '../../../forms/TagsField';
import Dialog from '../../../modals/Dialog';

/** Edits `event`, and closes once `onSave(event)` or the optional `onClear()` has stored it. */
const EventDialog = ({ title, message, event, onSave, onClear, onAnswer }) => {
  const { control, getValues } = useForm({ defaultValues: { metAt: event.metAt } });
  const [metOn, setMetOn] = useState(event.metOn);
  const [tagIds, setTagIds] = useState(event.tagIds);
  const saveEvent = () =>
    onSave({ metAt: getValues('metAt').trim(), metOn, tagIds }).then(onAnswer);

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onAnswer}
      confirmButton={{ label: 'Set', onPress: saveEvent }}
    >
      <FormTextField
        control={control}
        name="metAt"
        label="Event or place"
        kind="name"
        autoFocus={!event.metAt}
      />
      <DateField label="Date" value={metOn} onChange={setMetOn} isClearable={false} />
      <TagsField tagIds={tagIds} onChange={setTagIds} />
      {onClear && (
        <LinkButton
          icon="close"
          label="Clear event"
          onPress={() => onClear().then(onAnswer)}
          className="-my-2"
        />
      )}
    </Dialog>
  );
};

export default EventDialog;
