import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useUnsavedChangesGuard } from '../../forms/useUnsavedChangesGuard';

/**
 * A form that asks before its changes are discarded. Returns { form, submitForm }. `submitForm`
 * passes valid values to `onSave`, and then its result to `onSaved`, which leaves the screen.
 */
export function useSavedForm({ schema, defaultValues, onSave, onSaved }) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(async (values) => {
    const result = await onSave(values);
    allowLeaving();
    onSaved(result);
  });
  return { form, submitForm };
}
