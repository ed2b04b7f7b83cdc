import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import Dialog from '../../modals/Dialog';
import { createNameFormSchema } from '../../resumes/formSchemas';

/**
 * Asks for the name of a resume, section or group, and stays open until `onSave(name)` has
 * resolved. Answers with that result. With a `placeholder`, the name may be empty.
 */
const NameDialog = ({ label, name = '', placeholder, onSave, onAnswer, ...dialogProps }) => {
  const { control, handleSubmit } = useForm({
    defaultValues: { name },
    resolver: zodResolver(createNameFormSchema(label, { isOptional: Boolean(placeholder) })),
  });
  const saveName = useGuardedAction(() =>
    handleSubmit(async (values) => onAnswer(await onSave(values.name)))(),
  );

  return (
    <Dialog
      onClose={() => onAnswer(null)}
      confirmButton={{ label: 'Save', onPress: saveName }}
      {...dialogProps}
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
};

export default NameDialog;
