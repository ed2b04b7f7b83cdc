import { useEffect } from 'react';
import Button from '../../../components/Button';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { personalDraftSchema, personalFormSchema } from '../../../resumes/formSchemas';
import { useResume } from '../useResume';
import { useResumeForm } from '../useResumeForm';
import PersonalFields from './PersonalFields';

const ResumePersonalScreen = ({ route }) => {
  const { resume } = useResume(route.params.resumeId);
  const goBack = useGoBack();
  const { form } = useResumeForm(resume, {
    defaultValues: { personal: resume.personal },
    schema: personalFormSchema,
    draftSchema: personalDraftSchema,
    mode: 'onTouched',
  });

  // An invalid address is stored as typed, so its error must show again on a later visit.
  useEffect(() => {
    form.trigger();
  }, [form]);

  return (
    <Screen>
      <StackHeader
        title="Personal info"
        actions={<Button size="small" label="Done" onPress={goBack} />}
      />
      <ScrollArea>
        <PersonalFields control={form.control} />
      </ScrollArea>
    </Screen>
  );
};

export default ResumePersonalScreen;
