import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import StackHeader from '../../../components/StackHeader';
import { useOverlays } from '../../../hooks/useOverlays';
import { detailsDraftSchema, detailsFormSchema } from '../../../resumes/formSchemas';
import { getDisplayTitle } from '../getDisplayTitle';
import PreviewPane from '../preview/PreviewPane';
import { useResume } from '../useResume';
import { useResumeForm } from '../useResumeForm';
import EditPane from './EditPane';
import RenameDialog from './RenameDialog';

const MODES = [
  { value: 'edit', label: 'Edit', icon: 'pencil-outline' },
  { value: 'preview', label: 'Preview', icon: 'eye-outline' },
];

const ResumeEditorScreen = ({ route }) => {
  const { resume, entries } = useResume(route.params.resumeId);
  const [mode, setMode] = useState('edit');
  const [openSection, setOpenSection] = useState(resume.personal.name ? 'experience' : 'personal');
  const { showDialog } = useOverlays();
  const { form, saveForm } = useResumeForm(resume, {
    defaultValues: { personal: resume.personal, summary: resume.summary },
    schema: detailsFormSchema,
    draftSchema: detailsDraftSchema,
    mode: 'onTouched',
  });

  // An invalid address is stored as typed, so its error must show again on a later visit.
  useEffect(() => {
    form.trigger();
  }, [form]);

  // The preview shows the stored resume, so it opens only once the typed text is stored.
  const changeMode = async (nextMode) => {
    Keyboard.dismiss();
    if (nextMode === 'edit' || (await saveForm())) setMode(nextMode);
  };

  const renameResume = () => showDialog(RenameDialog, { resume });

  const editField = (fieldName) => {
    if (fieldName === 'title') {
      renameResume();
      return;
    }
    setOpenSection('personal');
    setMode('edit');
  };

  return (
    <Screen>
      <StackHeader
        title={getDisplayTitle(resume)}
        actions={
          <IconButton
            icon="rename-outline"
            label="Rename resume"
            onPress={renameResume}
            className="-mr-2.5"
          />
        }
      >
        <View className="px-4 pb-3 pt-1">
          <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
        </View>
      </StackHeader>
      {mode === 'edit' ? (
        <FormProvider {...form}>
          <EditPane
            resume={resume}
            entries={entries}
            openSection={openSection}
            onOpenSection={setOpenSection}
            saveForm={saveForm}
          />
        </FormProvider>
      ) : (
        <PreviewPane resume={resume} entries={entries} onEditField={editField} />
      )}
    </Screen>
  );
};

export default ResumeEditorScreen;
