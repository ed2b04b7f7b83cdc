import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import DividedList from '../../../components/DividedList';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { StoreContext } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useFileExport } from '../../../modals/useFileExport';
import { exportJsonResume } from '../../../resumes/jsonResume/exportJsonResume';
import { getExportFileName } from '../../../resumes/resumeExport';
import { selectEntries, selectResume } from '../useResume';
import EditorRow from './EditorRow';
import SectionOrderDialog from './SectionOrderDialog';

const ResumeTools = ({ resume, saveForm }) => {
  const navigation = useNavigation();
  const store = useContext(StoreContext);
  const { exportText } = useFileExport();
  const { showDialog } = useOverlays();

  const openJobMatch = async () => {
    if (await saveForm()) navigation.navigate('JobMatch', { resumeId: resume.id });
  };

  const exportResumeFile = async () => {
    if (!(await saveForm())) return;
    const state = store.getState();
    await exportText({
      fileName: getExportFileName(resume, 'json'),
      text: exportJsonResume(selectResume(state, resume.id), selectEntries(state, resume.id)),
      mimeType: 'application/json',
    });
  };

  return (
    <>
      <SectionLabel className="mt-3">Tailor and export</SectionLabel>
      <Surface>
        <DividedList inset={64}>
          <EditorRow icon="target" title="Job match" onPress={openJobMatch} />
          <EditorRow
            icon="swap-vertical"
            title="Section order"
            onPress={() => showDialog(SectionOrderDialog, { resumeId: resume.id })}
          />
          <EditorRow icon="code-json" title="Export JSON Resume" onPress={exportResumeFile} />
        </DividedList>
      </Surface>
    </>
  );
};

export default ResumeTools;
