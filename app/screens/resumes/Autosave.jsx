import pLimit from 'p-limit';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useOverlays } from '../../hooks/useOverlays';
import { useSaveOnExit } from './useSaveOnExit';

const AUTOSAVE_DELAY_MS = 600;

/**
 * Passes the values of `form` that satisfy `schema` to `onSave`, after each change and before the
 * screen is left. `ref` gets { saveForm }, which resolves to its success. As a component of its
 * own, it avoids a render of the screen at each change of the pending state.
 */
const Autosave = ({ ref, form, schema, onSave }) => {
  const { showError } = useOverlays();
  const [hasChanges, setHasChanges] = useState(false);
  const getValuesText = () => JSON.stringify(form.getValues());
  const savedTextRef = useRef(getValuesText());

  const writeChanges = async () => {
    const valuesText = getValuesText();
    if (valuesText !== savedTextRef.current) {
      const { data: changes } = schema.safeParse(form.getValues());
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
  useImperativeHandle(ref, () => ({ saveForm }));

  return null;
};

export default Autosave;
