import { useNavigation } from '@react-navigation/native';
import Footer from '../../../components/Footer';
import { useAppStore } from '../../../hooks/useAppStore';
import PagePreview from './PagePreview';
import PdfActions from './PdfActions';
import TemplateChips from './TemplateChips';

/** The Preview tab of a stored resume. */
const PreviewPane = ({ resume, entries, onEditField }) => {
  const navigation = useNavigation();
  const updateResume = useAppStore((state) => state.updateResume);

  return (
    <>
      <PagePreview resume={resume} entries={entries} />
      <Footer>
        <TemplateChips
          selectedId={resume.template}
          onSelect={(template) => updateResume(resume.id, { template })}
        />
        <PdfActions
          resume={resume}
          entries={entries}
          onEditField={onEditField}
          onOpenDesign={() => navigation.navigate('ResumeDesign', { resumeId: resume.id })}
        />
      </Footer>
    </>
  );
};

export default PreviewPane;
