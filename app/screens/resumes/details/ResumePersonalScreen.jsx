import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../../../components/Button';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { personalDraftSchema, personalFormSchema } from '../../../resumes/formSchemas';
import ResumeAutosave from '../ResumeAutosave';
import { useResume } from '../useResume';
import PersonalFields from './PersonalFields';

const ResumePersonalScreen = ({ route }) => {
  const { resume } = useResume(route.params.resumeId);
  const goBack = useGoBack();
  const form = useForm({
    defaultValues: { personal: resume.personal },
    resolver: zodResolver(personalFormSchema),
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
      <ResumeAutosave resumeId={resume.id} form={form} schema={personalDraftSchema} />
    </Screen>
  );
};

export default ResumePersonalScreen;
