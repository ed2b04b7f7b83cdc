import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { postingFormSchema } from '../../../resumes/formSchemas';
import ResumeAutosave from '../ResumeAutosave';
import { useResume } from '../useResume';
import MatchResult from './MatchResult';
import PostingField from './PostingField';

const JobMatchScreen = ({ route }) => {
  const { resume, entries } = useResume(route.params.resumeId);
  const autosaveRef = useRef(null);
  const form = useForm({
    defaultValues: { jobPosting: resume.jobPosting },
    resolver: zodResolver(postingFormSchema),
    mode: 'onChange',
  });
  // A posting from a backup may be empty or over the limit; neither has a result.
  const [isEditing, setIsEditing] = useState(
    () => !resume.jobPosting.trim() || !postingFormSchema.safeParse(resume).success,
  );

  const showResult = async () => {
    if (!form.getValues('jobPosting').trim()) {
      form.setError('jobPosting', { message: 'Paste the text of a job posting' });
    } else if ((await form.trigger()) && (await autosaveRef.current.saveForm())) {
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
            <PostingField form={form} lineCount={10} />
          </FormSection>
        ) : (
          <MatchResult resume={resume} entries={entries} onEditPosting={() => setIsEditing(true)} />
        )}
      </ScrollArea>
      <ResumeAutosave
        ref={autosaveRef}
        resumeId={resume.id}
        form={form}
        schema={postingFormSchema}
      />
    </Screen>
  );
};

export default JobMatchScreen;
