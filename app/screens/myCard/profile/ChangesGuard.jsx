import { useImperativeHandle } from 'react';
import { useFormState } from 'react-hook-form';

import { useUnsavedChangesGuard } from '../../../forms/useUnsavedChangesGuard';

/**
 * Guards the surrounding form and gives `ref` the function `allowLeaving`. As a component of its
 * own, it keeps the first keystroke from rendering the whole form again.
 */
const ChangesGuard = ({ ref, hasImageChanges }) => {
  const { isDirty } = useFormState();
  const allowLeaving = useUnsavedChangesGuard(isDirty || hasImageChanges);
  useImperativeHandle(ref, () => ({ allowLeaving }));
  return null;
};

export default ChangesGuard;
