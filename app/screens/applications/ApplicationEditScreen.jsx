import Button from '../../components/Button';
import Footer from '../../components/Footer';
import FormSection from '../../components/form/FormSection';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import StackHeader from '../../components/StackHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { applicationFormSchema } from '../../resumes/applications/formSchemas';
import PostingField from '../resumes/jobMatch/PostingField';
import ColleagueHint from './ColleagueHint';
import ResumeField from './ResumeField';
import { useApplication } from './useApplication';
import { useSavedForm } from './useSavedForm';

const EMPTY_VALUES = { company: '', role: '', link: '', jobPosting: '', notes: '' };

/** Edits the application `applicationId`, or starts one from `resumeId` or the latest resume. */
const ApplicationEditScreen = ({ navigation, route }) => {
  const { application } = useApplication(route.params.applicationId);
  const resumeId = useAppStore((state) => route.params.resumeId ?? state.resumes[0]?.id ?? null);
  const createApplication = useAppStore((state) => state.createApplication);
  const updateApplication = useAppStore((state) => state.updateApplication);
  const goBack = useGoBack();

  const openTailoring = ({ id: applicationId }) => {
    navigation.replace('Application', { applicationId });
    if (resumeId) navigation.navigate('ApplicationTailor', { applicationId });
  };
  const { form, submitForm } = useSavedForm({
    schema: applicationFormSchema,
    defaultValues: application ?? { ...EMPTY_VALUES, resumeId },
    onSave: (values) =>
      application ? updateApplication(application.id, values) : createApplication(values),
    onSaved: application ? goBack : openTailoring,
  });
  const { control } = form;

  return (
    <Screen>
      <StackHeader leading="close" title={application ? 'Posting and notes' : 'New application'} />
      <ScrollArea isAboveBar>
        <FormSection>
          <FormTextField control={control} name="company" label="Company" kind="name" />
          <ColleagueHint control={control} />
          <FormTextField control={control} name="role" label="Role" kind="name" />
          <FormTextField control={control} name="link" label="Link (optional)" kind="url" />
          <PostingField form={form} lineCount={7} />
          {application && (
            <FormTextField control={control} name="notes" label="Notes" lineCount={4} />
          )}
        </FormSection>
        {!application?.sent && <ResumeField control={control} isEditing={Boolean(application)} />}
      </ScrollArea>
      <Footer>
        <Button
          {...(application || !resumeId
            ? { label: 'Save' }
            : { label: 'Tailor resume', icon: 'target' })}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
};

export default ApplicationEditScreen;
