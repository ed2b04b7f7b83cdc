import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import DateField from '../../../forms/DateField';
import FormTextField from '../../../components/form/FormTextField';
import TagsField from '../../../forms/TagsField';
import { useAppStore } from '../../../hooks/useAppStore';
import Dialog from '../../../modals/Dialog';
import { getToday } from '../../../utils/dates';

const EventDialog = ({ event, isSet, onAnswer }) => {
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { control, getValues } = useForm({ defaultValues: { metAt: event.metAt } });
  const [metOn, setMetOn] = useState(event.metOn);
  const [tagIds, setTagIds] = useState(event.tagIds);

  const saveEvent = async (scanEvent) => {
    await updateSettings({ scanEvent });
    onAnswer();
  };

  return (
    <Dialog
      title="Where are you today?"
      message="Every card you scan gets these details until the day ends."
      onClose={onAnswer}
      actions={
        <ButtonRow>
          <Button
            variant="secondary"
            {...(isSet
              ? { label: 'Clear', onPress: () => saveEvent(null) }
              : { label: 'Cancel', onPress: onAnswer })}
          />
          <Button
            label="Set"
            onPress={() =>
              saveEvent({ metAt: getValues('metAt').trim(), metOn, tagIds, setOn: getToday() })
            }
          />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="metAt"
        label="Event or place"
        kind="name"
        autoFocus={!isSet}
      />
      <DateField label="Date" value={metOn} onChange={setMetOn} isClearable={false} />
      <TagsField tagIds={tagIds} onChange={setTagIds} />
    </Dialog>
  );
};

export default EventDialog;
