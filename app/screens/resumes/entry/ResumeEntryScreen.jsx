import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import Button from '../../../components/Button';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import { createEmptyEntry } from '../../../resumes/sections';
import { SECTION_FORMS } from '../sectionForms';
import { useResume } from '../useResume';
import EntryFields from './EntryFields';
import { useEntryForm } from './useEntryForm';

const ResumeEntryScreen = ({ route }) => {
  const { resumeId, section, entryId } = route.params;
  const { entries } = useResume(resumeId);
  const [initialEntry] = useState(
    () => entries.find(({ id }) => id === entryId) ?? { ...createEmptyEntry(section), resumeId },
  );
  const { form, hasChanges, saveForm, deleteEntry, startNextEntry } = useEntryForm(initialEntry);
  const { confirm, showSuccess } = useOverlays();
  const [addedCount, setAddedCount] = useState(0);
  const goBack = useGoBack();
  const { noun } = SECTION_FORMS[section];

  const saveAndLeave = async () => {
    const isUnusedNextForm = addedCount > 0 && !hasChanges;
    if (isUnusedNextForm || (await saveForm())) goBack();
  };

  const saveAndContinue = async () => {
    if (!(await saveForm())) return;
    showSuccess(`Added ${form.getValues('heading') || noun}`);
    startNextEntry();
    setAddedCount(addedCount + 1);
  };

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${initialEntry.heading || 'this entry'}?`,
      message: 'This can’t be undone. To leave it out of the PDF, hide it instead.',
    });
    if (!isConfirmed) return;
    await deleteEntry();
    goBack();
  };

  return (
    <Screen>
      <StackHeader
        title={`${entryId ? 'Edit' : 'Add'} ${noun}`}
        actions={<Button size="small" label="Save" onPress={saveAndLeave} />}
      />
      <ScrollArea key={addedCount}>
        <FormProvider {...form}>
          <EntryFields initialEntry={initialEntry} />
        </FormProvider>
        {entryId ? (
          <Button
            variant="secondary"
            icon="trash-can-outline"
            label={`Delete ${noun}`}
            onPress={confirmDeletion}
          />
        ) : (
          <Button
            variant="secondary"
            icon="plus"
            label="Save and add another"
            onPress={saveAndContinue}
          />
        )}
      </ScrollArea>
    </Screen>
  );
};

export default ResumeEntryScreen;
