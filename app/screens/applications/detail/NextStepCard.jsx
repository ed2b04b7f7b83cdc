import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import FormTextField from '../../../components/form/FormTextField';
import IconBadge from '../../../components/IconBadge';
import IconButton from '../../../components/IconButton';
import Surface from '../../../components/Surface';
import DateField from '../../../forms/DateField';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useToday } from '../../../hooks/useToday';
import Dialog from '../../../modals/Dialog';
import { nextStepFormSchema } from '../../../resumes/applications/formSchemas';
import { suggestNextStep } from '../../../resumes/applications/statuses';
import { formatDueDate } from '../../../utils/dates';
import { joinNonEmpty } from '../../../utils/text';
import ListRow from '../ListRow';

const NextStepDialog = ({ defaultValues, onSave, onAnswer }) => {
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(nextStepFormSchema),
  });
  const { field: dateField } = useController({ control, name: 'nextStepOn' });
  const saveStep = handleSubmit(async (values) => {
    await onSave(values);
    onAnswer();
  });
  return (
    <Dialog
      title="Next step"
      onClose={onAnswer}
      confirmButton={{ label: 'Save', onPress: saveStep }}
    >
      <FormTextField control={control} name="nextStep" label="What" placeholder="Follow up" />
      <DateField label="When" allowsFuture value={dateField.value} onChange={dateField.onChange} />
    </Dialog>
  );
};

const NextStepCard = ({ application }) => {
  const { id, nextStep, nextStepOn } = application;
  const updateApplication = useAppStore((state) => state.updateApplication);
  const { showDialog, showSuccess } = useOverlays();
  const today = useToday();
  const step = { nextStep, nextStepOn };
  const saveStep = (values) => updateApplication(id, values);

  const completeStep = async () => {
    await saveStep({ nextStep: '', nextStepOn: null });
    showSuccess('Next step done', { label: 'Undo', onPress: () => saveStep(step) });
  };

  const dateText = nextStepOn && formatDueDate(nextStepOn, today);
  return (
    <Surface className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<IconBadge icon="flag-outline" />}
          title={nextStep || 'Add a next step'}
          subtitle={joinNonEmpty([nextStep && 'Next step', dateText], ' · ')}
          trailing={nextStep ? false : undefined}
          onPress={() =>
            showDialog(NextStepDialog, {
              defaultValues: nextStep ? step : suggestNextStep(application, today),
              onSave: saveStep,
            })
          }
        />
      </View>
      {Boolean(nextStep) && (
        <IconButton
          icon="checkbox-blank-outline"
          label="Mark the next step done"
          onPress={completeStep}
          className="-ml-3 mr-1"
        />
      )}
    </Surface>
  );
};

export default NextStepCard;
