import { useController } from 'react-hook-form';
import AppText from '../../components/AppText';
import SectionLabel from '../../components/SectionLabel';
import Surface from '../../components/Surface';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import OptionDialog from '../../modals/OptionDialog';
import { TEMPLATES } from '../../resumes/templates';
import { getDisplayTitle } from '../resumes/getDisplayTitle';
import TemplateThumbnail from '../resumes/TemplateThumbnail';
import { useResume } from '../resumes/useResume';
import ListRow from './ListRow';

/** Chooses the form's `resumeId`. Renders nothing while there is no resume. */
const ResumeField = ({ control, isEditing }) => {
  const { field } = useController({ control, name: 'resumeId' });
  const resumes = useAppStore((state) => state.resumes);
  const { resume, entries } = useResume(field.value);
  const { showDialog } = useOverlays();
  if (resumes.length === 0) return null;

  const chooseResume = async () => {
    const resumeId = await showDialog(OptionDialog, {
      title: 'Start from',
      message: isEditing && 'Another resume starts the tailoring again. The letter stays.',
      selectedValue: field.value,
      options: resumes.map((option) => ({
        value: option.id,
        label: getDisplayTitle(option),
        icon: 'file-document-outline',
      })),
    });
    if (resumeId) field.onChange(resumeId);
  };

  return (
    <>
      <SectionLabel className="mt-1">Start from</SectionLabel>
      <Surface>
        <ListRow
          leading={resume && <TemplateThumbnail resume={resume} entries={entries} width={32} />}
          title={resume ? getDisplayTitle(resume) : 'Choose a resume'}
          subtitle={resume && `${TEMPLATES[resume.template].label} template`}
          trailing={
            <AppText variant="button" color="accent" maxFontSizeMultiplier={1.4}>
              Change
            </AppText>
          }
          onPress={chooseResume}
        />
      </Surface>
    </>
  );
};

export default ResumeField;
