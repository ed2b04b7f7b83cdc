import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import FormTextField from '../../../components/form/FormTextField';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import Dialog from '../../../modals/Dialog';
import { titleFormSchema } from '../../../resumes/formSchemas';

const RenameDialog = ({ resume, onAnswer }) => {
  const updateResume = useAppStore((state) => state.updateResume);
  const { control, handleSubmit } = useForm({
    defaultValues: { title: resume.title },
    resolver: zodResolver(titleFormSchema),
  });
  const saveTitle = useGuardedAction(() =>
    handleSubmit(async (changes) => {
      await updateResume(resume.id, changes);
      onAnswer();
    })(),
  );

  return (
    <Dialog
      title="Rename resume"
      message="The title is also the PDF’s file name."
      onClose={onAnswer}
      confirmButton={{ label: 'Save', onPress: saveTitle }}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={saveTitle}
      />
    </Dialog>
  );
};

export default RenameDialog;
