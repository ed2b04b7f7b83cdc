import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { summaryFormSchema } from '../../../resumes/formSchemas';
import ResumeAutosave from '../ResumeAutosave';
import { describeSummary } from '../sectionForms';
import { useResume } from '../useResume';
import { useSections } from '../useSections';

const ResumeSummaryScreen = ({ route }) => {
  const { resume, entries } = useResume(route.params.resumeId);
  const { items, renameSection } = useSections(resume, entries);
  const goBack = useGoBack();
  const form = useForm({
    defaultValues: { summary: resume.summary },
    resolver: zodResolver(summaryFormSchema),
  });

  return (
    <Screen>
      <StackHeader
        title={items.find(({ id }) => id === 'summary').title}
        actions={<Button size="small" label="Done" onPress={goBack} />}
      />
      <ScrollArea>
        <FormSection>
          <FormTextField
            control={form.control}
            name="summary"
            label="About you"
            labelAccessory={
              <AppText variant="label" color="muted">
                {describeSummary(resume.summary)}
              </AppText>
            }
            lineCount={8}
            autoFocus={!resume.summary}
            placeholder="Two or three sentences on what you do and what you have achieved"
          />
        </FormSection>
        <Button
          variant="quiet"
          size="compact"
          icon="rename-outline"
          label="Rename section"
          onPress={() => renameSection('summary')}
        />
      </ScrollArea>
      <ResumeAutosave resumeId={resume.id} form={form} schema={summaryFormSchema} />
    </Screen>
  );
};

export default ResumeSummaryScreen;
