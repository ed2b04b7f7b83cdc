import Footer from '../../components/Footer';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import PagePreview from '../resumes/preview/PagePreview';
import PdfActions from '../resumes/preview/PdfActions';
import { getCompanyName } from './describeApplications';
import { useApplication } from './useApplication';
import { useDocumentActions } from './useDocumentActions';

const ApplicationPreviewScreen = ({ route }) => {
  const { applicationId, documentKind } = route.params;
  const state = useApplication(applicationId);
  const { editMissingField, offerToMarkApplied } = useDocumentActions(state);
  const document = state.documents?.[documentKind];
  if (!document) return <Screen />;

  return (
    <Screen>
      <StackHeader title={getCompanyName(state.application)} />
      <PagePreview {...document} />
      <Footer>
        <PdfActions {...document} onEditField={editMissingField} onDone={offerToMarkApplied} />
      </Footer>
    </Screen>
  );
};

export default ApplicationPreviewScreen;
