import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { introductionFormSchema } from '../../../resumes/applications/formSchemas';
import { useApplication } from '../useApplication';
import { useSavedForm } from '../useSavedForm';

const getIntroduction = ({ resume }) => ({
  headline: resume.personal.headline,
  summary: resume.summary,
});

/** Text that equals the resume's is no difference, so it follows later edits. */
const getDifference = (text, resumeText) => (text === resumeText.trim() ? null : text);

const ApplicationSummaryScreen = ({ route }) => {
  const { application, source, documents } = useApplication(route.params.applicationId);
  const updateApplication = useAppStore((state) => state.updateApplication);
  const original = getIntroduction(source);
  const { form, submitForm } = useSavedForm({
    schema: introductionFormSchema,
    defaultValues: getIntroduction(documents.resume),
    onSave: ({ headline, summary }) =>
      updateApplication(application.id, {
        headline: getDifference(headline, original.headline),
        summary: getDifference(summary, original.summary),
      }),
    onSaved: useGoBack(),
  });
  const restoreOriginal = () => form.reset(original, { keepDefaultValues: true });

  return (
    <Screen>
      <StackHeader
        title="Summary"
        actions={<Button size="small" label="Save" onPress={submitForm} />}
      />
      <ScrollArea>
        <FormSection>
          <FormTextField control={form.control} name="headline" label="Headline" />
          <FormTextField control={form.control} name="summary" label="Summary" lineCount={7} />
        </FormSection>
        <AppText variant="label" weight="regular" color="secondary" className="px-1">
          Only this application changes. An empty field is left out.
        </AppText>
        <Button
          variant="quiet"
          icon="restore"
          label="Use the resume’s text"
          onPress={restoreOriginal}
        />
      </ScrollArea>
    </Screen>
  );
};

export default ApplicationSummaryScreen;
