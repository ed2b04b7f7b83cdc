import { zodResolver } from '@hookform/resolvers/zod';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import { useOverlays } from '../../hooks/useOverlays';
import { useSaveOnExit } from './useSaveOnExit';

const AUTOSAVE_DELAY_MS = 600;

/**
 * A form that saves itself. `schema` decides which errors show, and `draftSchema` which values go
 * to `onSave`. Returns { form, saveForm }; `saveForm` resolves to its success.
 */
export function useAutosavedForm({ defaultValues, schema, draftSchema = schema, mode, onSave }) {
  const { showError } = useOverlays();
  const form = useForm({ defaultValues, mode, resolver: zodResolver(schema) });
  const [hasChanges, setHasChanges] = useState(false);
  const savedTextRef = useRef(JSON.stringify(defaultValues));
  const getValuesText = () => JSON.stringify(form.getValues());

  const writeChanges = async () => {
    const valuesText = getValuesText();
    if (valuesText !== savedTextRef.current) {
      const { data: changes } = draftSchema.safeParse(form.getValues());
      if (!changes) return false;
      try {
        await onSave(changes);
      } catch (error) {
        showError(error);
        return false;
      }
      savedTextRef.current = valuesText;
    }
    setHasChanges(getValuesText() !== valuesText);
    return true;
  };

  // A save compares with the stored text, so it must wait for a pending write.
  const [runSerially] = useState(() => pLimit(1));
  const saveForm = () => runSerially(writeChanges);

  const scheduleSave = useDebouncedCallback(saveForm, AUTOSAVE_DELAY_MS);
  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        setHasChanges(true);
        scheduleSave();
      },
    });
    return () => {
      unsubscribe();
      scheduleSave.cancel();
    };
  }, [form, scheduleSave]);
  useSaveOnExit({ hasChanges, saveForm });

  return { form, saveForm };
}
