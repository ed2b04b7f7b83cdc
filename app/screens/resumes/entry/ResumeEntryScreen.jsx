import { useRef, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import { createEmptyEntry } from '../../../resumes/sections';
import { getSectionForm } from '../sectionForms';
import { useResume } from '../useResume';
import EntryFields from './EntryFields';
import { useEntryForm } from './useEntryForm';

const ResumeEntryScreen = ({ route }) => {
  const { resumeId, sectionId, entryId } = route.params;
  const { entries } = useResume(resumeId);
  const [initialEntry] = useState(
    () => entries.find(({ id }) => id === entryId) ?? { ...createEmptyEntry(sectionId), resumeId },
  );
  const { confirm, showSuccess, showError } = useOverlays();
  const scrollViewRef = useRef(null);
  // Every field that can be invalid is in the first card.
  const revealError = (errors) => {
    scrollViewRef.current?.scrollTo({ y: 0 });
    showError(`Not saved. ${Object.values(errors)[0].message}.`);
  };
  const { form, hasChanges, saveForm, deleteEntry, startNextEntry } = useEntryForm(initialEntry, {
    onInvalid: revealError,
  });
  const [addedCount, setAddedCount] = useState(0);
  const goBack = useGoBack();
  const { noun } = getSectionForm(sectionId);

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

  const toggleHidden = async () => {
    form.setValue('hidden', !initialEntry.hidden);
    if (await saveForm()) goBack();
    else form.setValue('hidden', initialEntry.hidden);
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
      <ScrollArea key={addedCount} ref={scrollViewRef}>
        <EntryFields form={form} initialEntry={initialEntry} />
        {entryId ? (
          <View className="flex-row flex-wrap justify-center gap-x-4">
            <Button
              variant="quiet"
              size="compact"
              icon={initialEntry.hidden ? 'eye-outline' : 'eye-off-outline'}
              label={initialEntry.hidden ? 'Show entry' : 'Hide entry'}
              onPress={toggleHidden}
            />
            <Button
              variant="text"
              size="compact"
              icon="trash-can-outline"
              label="Delete"
              aria-label={`Delete ${noun}`}
              onPress={confirmDeletion}
            />
          </View>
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
