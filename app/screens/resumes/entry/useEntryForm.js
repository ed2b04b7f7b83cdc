import { zodResolver } from '@hookform/resolvers/zod';
import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { entryFormSchema, toEntryDraft, toEntryFormValues } from '../../../resumes/formSchemas';
import { useSaveOnExit } from '../useSaveOnExit';

/**
 * The form of one entry; `initialEntry` has no id when it is new. The returned `saveForm` resolves to
 * false when the form is invalid or the write failed. `onInvalid` gets the form's errors.
 */
export function useEntryForm(initialEntry, { onInvalid }) {
  const saveResumeEntry = useAppStore((state) => state.saveResumeEntry);
  const deleteResumeEntry = useAppStore((state) => state.deleteResumeEntry);
  const { showError } = useOverlays();
  const [defaultValues] = useState(() => toEntryFormValues(initialEntry));
  const form = useForm({ defaultValues, resolver: zodResolver(entryFormSchema) });
  const [hasStoredDraft, setHasStoredDraft] = useState(false);
  const entryIdRef = useRef(initialEntry.id);
  const isFinishedRef = useRef(false);
  // A second write must wait for the id that the first one gives a new entry.
  const [runSerially] = useState(() => pLimit(1));

  const writeEntry = (values) =>
    runSerially(async () => {
      const { resumeId, section, extraSectionId } = initialEntry;
      try {
        entryIdRef.current = (
          await saveResumeEntry({
            ...values,
            resumeId,
            section,
            extraSectionId,
            id: entryIdRef.current,
          })
        ).id;
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    });

  const saveForm = async () => {
    if (isFinishedRef.current) return true;
    await form.handleSubmit(async (values) => {
      isFinishedRef.current = await writeEntry(values);
    }, onInvalid)();
    return isFinishedRef.current;
  };

  const deleteEntry = async () => {
    await deleteResumeEntry(entryIdRef.current);
    isFinishedRef.current = true;
  };

  const startNextEntry = () => {
    entryIdRef.current = undefined;
    isFinishedRef.current = false;
    setHasStoredDraft(false);
    form.reset(defaultValues);
  };

  const saveDraft = async () => {
    if (isFinishedRef.current) return;
    if (await writeEntry(toEntryDraft(form.getValues(), initialEntry))) setHasStoredDraft(true);
  };

  const revertDraft = async () => {
    if (hasStoredDraft) await (initialEntry.id ? writeEntry(initialEntry) : deleteEntry());
  };

  const hasChanges = form.formState.isDirty || hasStoredDraft;
  useSaveOnExit({
    hasChanges,
    saveForm,
    saveDraft,
    onDiscard: revertDraft,
  });

  return { form, hasChanges, saveForm, deleteEntry, startNextEntry };
}
