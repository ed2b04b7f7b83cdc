import { useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import StackHeader from '../../../components/StackHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { getDisplayTitle } from '../getDisplayTitle';
import NameDialog from '../NameDialog';
import PreviewPane from '../preview/PreviewPane';
import { useFocusedResume } from '../useResume';
import EditPane from './EditPane';
import { useJsonExport } from './useJsonExport';

const MODES = [
  { value: 'edit', label: 'Edit', icon: 'pencil-outline' },
  { value: 'preview', label: 'Preview', icon: 'eye-outline' },
];
const MENU_OPTIONS = [
  { value: 'rename', label: 'Rename resume', icon: 'rename-outline' },
  { value: 'match', label: 'Job match', icon: 'target' },
  { value: 'export', label: 'Export JSON Resume', icon: 'code-json' },
];

const ResumeEditorScreen = ({ navigation, route }) => {
  const { resume, entries } = useFocusedResume(route.params.resumeId);
  const updateResume = useAppStore((state) => state.updateResume);
  const [mode, setMode] = useState('edit');
  const [openSectionId, setOpenSectionId] = useState('experience');
  const { showDialog } = useOverlays();
  const editPersonalInfo = () => navigation.navigate('ResumePersonal', { resumeId: resume.id });
  const exportJson = useJsonExport(resume, entries, editPersonalInfo);

  const renameResume = () =>
    showDialog(NameDialog, {
      title: 'Rename resume',
      message: 'The title is also the PDF’s file name.',
      label: 'Title',
      name: resume.title,
      onSave: (title) => updateResume(resume.id, { title }),
    });

  const openMenu = async () => {
    const choice = await showDialog(OptionDialog, {
      title: getDisplayTitle(resume),
      options: MENU_OPTIONS,
    });
    if (choice === 'rename') await renameResume();
    if (choice === 'match') navigation.navigate('JobMatch', { resumeId: resume.id });
    if (choice === 'export') await exportJson();
  };

  const editField = (fieldName) => (fieldName === 'title' ? renameResume() : editPersonalInfo());

  return (
    <Screen>
      <StackHeader
        title={getDisplayTitle(resume)}
        actions={
          <IconButton
            icon="dots-horizontal"
            color="ink"
            label="More"
            onPress={openMenu}
            className="-mr-2.5"
          />
        }
      >
        <View className="px-4 pb-3 pt-1">
          <SegmentedControl options={MODES} value={mode} onChange={setMode} />
        </View>
      </StackHeader>
      {mode === 'edit' ? (
        <EditPane
          resume={resume}
          entries={entries}
          openSectionId={openSectionId}
          onOpenSection={setOpenSectionId}
        />
      ) : (
        <PreviewPane resume={resume} entries={entries} onEditField={editField} />
      )}
    </Screen>
  );
};

export default ResumeEditorScreen;
