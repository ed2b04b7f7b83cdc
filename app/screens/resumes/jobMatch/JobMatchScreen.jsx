import { useState } from 'react';
import { Keyboard } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { postingFormSchema } from '../../../resumes/formSchemas';
import { useResume } from '../useResume';
import { useResumeForm } from '../useResumeForm';
import MatchResult from './MatchResult';

const JobMatchScreen = ({ route }) => {
  const { resume, entries } = useResume(route.params.resumeId);
  const { form, saveForm } = useResumeForm(resume, {
    defaultValues: { jobPosting: resume.jobPosting },
    schema: postingFormSchema,
    mode: 'onChange',
  });
  // A posting from a backup may be empty or over the limit; neither has a result.
  const [isEditing, setIsEditing] = useState(
    () => !resume.jobPosting.trim() || !postingFormSchema.safeParse(resume).success,
  );

  const showResult = async () => {
    if (!form.getValues('jobPosting').trim()) {
      form.setError('jobPosting', { message: 'Paste the text of a job posting' });
    } else if ((await form.trigger()) && (await saveForm())) {
      Keyboard.dismiss();
      setIsEditing(false);
    }
  };

  return (
    <Screen>
      <StackHeader
        title="Job match"
        actions={isEditing && <Button size="small" label="Match" onPress={showResult} />}
      />
      <ScrollArea key={isEditing ? 'form' : 'result'}>
        {isEditing ? (
          <FormSection>
            <AppText variant="subtitle" color="secondary">
              See which of a posting’s key terms your resume has and lacks. The comparison runs on
              this phone.
            </AppText>
            <FormTextField
              control={form.control}
              name="jobPosting"
              label="Job posting"
              lineCount={10}
              scrollEnabled
              numberOfLines={10}
              placeholder="Paste the posting here"
            />
          </FormSection>
        ) : (
          <MatchResult resume={resume} entries={entries} onEditPosting={() => setIsEditing(true)} />
        )}
      </ScrollArea>
    </Screen>
  );
};

export default JobMatchScreen;
