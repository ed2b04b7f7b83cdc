import { useImperativeHandle } from 'react';
import { useFormState } from 'react-hook-form';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Asks before the screen is left with changes in the surrounding form, or with `hasOtherChanges`.
 * `ref` gets { hasChanges, allowLeaving }. As a component of its own, it avoids a render
 * of every field at the first keystroke.
 */
const FormGuard = ({ ref, hasOtherChanges = false }) => {
  const hasChanges = useFormState().isDirty || hasOtherChanges;
  const allowLeaving = useUnsavedChangesGuard(hasChanges);
  useImperativeHandle(ref, () => ({ hasChanges, allowLeaving }));
  return null;
};

export default FormGuard;
