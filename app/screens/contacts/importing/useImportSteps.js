import { useEffect, useState } from 'react';
import { openContactFile } from '../../../contacts/importing/contactFile';
import { checkImportSize } from '../../../contacts/importing/importLimits';
import { planImport } from '../../../contacts/importing/importPlan';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { createYielder, yieldToEventLoop } from '../../../utils/timeSlices';
import { convertToOpenError } from './useContactImport';

/** Reads the temporary file at `uri`, and removes it. */
async function readContactFile(files, uri) {
  try {
    checkImportSize(await files.getSize(uri));
    const bytes = await files.readBytes(uri);
    const nativeText = await files.readText(uri).catch(() => undefined);
    await yieldToEventLoop();
    return await openContactFile(bytes, nativeText);
  } finally {
    await Promise.allSettled([files.remove(uri)]);
  }
}

/**
 * Takes the file at `uri` through the steps of an import. `step.name` is 'reading' (with a
 * `percent`), 'failed' (with an `error`), 'columns' or 'preview' (with a `plan`).
 */
export function useImportSteps(uri) {
  const { files } = useServices();
  const currentContacts = useAppStore((state) => state.contacts);
  // The import itself changes the contacts, which must not start another plan.
  const [contacts] = useState(currentContacts);
  const [table, setTable] = useState(null);
  const [confirmedFile, setConfirmedFile] = useState(null);
  const [step, setStep] = useState({ name: 'reading', percent: 0 });

  useEffect(() => {
    readContactFile(files, uri).then(
      (file) => {
        if (file.cards) return setConfirmedFile(file);
        setTable(file);
        return setStep({ name: 'columns' });
      },
      (error) => setStep({ name: 'failed', error: convertToOpenError(error) }),
    );
  }, [files, uri]);

  useEffect(() => {
    if (!confirmedFile) return undefined;
    const controller = new AbortController();
    const onProgress = (fraction) => {
      const percent = Math.round(100 * fraction);
      setStep((current) => (current.percent === percent ? current : { name: 'reading', percent }));
    };
    const yieldIfDue = createYielder({ onProgress, signal: controller.signal });
    planImport(confirmedFile, contacts, yieldIfDue).then(
      (plan) => setStep({ name: 'preview', plan }),
      (error) => controller.signal.aborted || setStep({ name: 'failed', error }),
    );
    return () => controller.abort();
  }, [confirmedFile, contacts]);

  return {
    step,
    table,
    updateColumn: (index, changes) =>
      setTable((current) => ({
        ...current,
        columns: current.columns.map((column, other) =>
          other === index ? { ...column, ...changes } : column,
        ),
      })),
    confirmColumns: () => {
      setStep({ name: 'reading', percent: 0 });
      setConfirmedFile(table);
    },
    returnToColumns: () => {
      setConfirmedFile(null);
      setStep({ name: 'columns' });
    },
  };
}
