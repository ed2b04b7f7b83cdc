import { zodResolver } from '@hookform/resolvers/zod';
import { memo, useContext } from 'react';
import { useForm } from 'react-hook-form';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { StoreContext } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { summaryFormSchema } from '../../../resumes/formSchemas';
import ResumeAutosave from '../ResumeAutosave';
import { describeSummary } from '../sectionForms';
import { selectResume, useResume } from '../useResume';
import { useSections } from '../useSections';

const MemoizedHeader = memo(StackHeader);

const Header = ({ resumeId, actions }) => {
  const { resume, entries } = useResume(resumeId);
  const { items } = useSections(resume, entries);
  return (
    <MemoizedHeader title={items.find(({ id }) => id === 'summary').title} actions={actions} />
  );
};

const WordCount = ({ resumeId }) => (
  <AppText variant="label" color="muted">
    {describeSummary(useResume(resumeId).resume.summary)}
  </AppText>
);

const RenameButton = ({ resumeId }) => {
  const { resume, entries } = useResume(resumeId);
  const { renameSection } = useSections(resume, entries);
  return (
    <Button
      variant="quiet"
      size="compact"
      icon="rename-outline"
      label="Rename section"
      onPress={() => renameSection('summary')}
    />
  );
};

/** Only the parts above follow the stored resume, so an autosave does not render the input. */
const ResumeSummaryScreen = ({ route }) => {
  const { resumeId } = route.params;
  const { summary } = selectResume(useContext(StoreContext).getState(), resumeId);
  const goBack = useGoBack();
  const form = useForm({ defaultValues: { summary }, resolver: zodResolver(summaryFormSchema) });

  return (
    <Screen>
      <Header resumeId={resumeId} actions={<Button size="small" label="Done" onPress={goBack} />} />
      <ScrollArea>
        <FormSection>
          <FormTextField
            control={form.control}
            name="summary"
            label="About you"
            labelAccessory={<WordCount resumeId={resumeId} />}
            lineCount={8}
            autoFocus={!summary}
            placeholder="Two or three sentences on what you do and what you have achieved"
          />
        </FormSection>
        <RenameButton resumeId={resumeId} />
      </ScrollArea>
      <ResumeAutosave resumeId={resumeId} form={form} schema={summaryFormSchema} />
    </Screen>
  );
};

export default ResumeSummaryScreen;
