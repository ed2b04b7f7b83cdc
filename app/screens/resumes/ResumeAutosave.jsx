import { useAppStore } from '../../hooks/useAppStore';
import Autosave from './Autosave';

/** An Autosave of fields of the resume `resumeId`. */
const ResumeAutosave = ({ resumeId, ...autosaveProps }) => {
  const updateResume = useAppStore((state) => state.updateResume);
  return <Autosave {...autosaveProps} onSave={(changes) => updateResume(resumeId, changes)} />;
};

export default ResumeAutosave;
