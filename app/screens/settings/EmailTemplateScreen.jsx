import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormSection from '../../components/form/FormSection';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import SectionLabel from '../../components/SectionLabel';
import StackHeader from '../../components/StackHeader';
import Surface from '../../components/Surface';
import {
  DEFAULT_EMAIL_TEMPLATE,
  emailTemplateSchema,
  fillEmailTemplate,
} from '../../contacts/followUpEmail';
import { useUnsavedChangesGuard } from '../../forms/useUnsavedChangesGuard';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';

const TemplatePreview = ({ control, contact }) => {
  const ownName = useAppStore((state) => state.profile?.fullName ?? '');
  const { subject, body } = fillEmailTemplate(useWatch({ control }), contact, ownName);
  return (
    <>
      <SectionLabel className="pt-2">Preview for your latest contact</SectionLabel>
      <Surface className="gap-2 p-4">
        <AppText variant="rowTitle">{subject}</AppText>
        <AppText color="secondary">{body}</AppText>
      </Surface>
    </>
  );
};

const EmailTemplateScreen = () => {
  const storedTemplate = useAppStore((state) => state.emailTemplate);
  const latestContact = useAppStore((state) => state.contacts[0]);
  const saveEmailTemplate = useAppStore((state) => state.saveEmailTemplate);
  const goBack = useGoBack();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(emailTemplateSchema),
    defaultValues: storedTemplate ?? DEFAULT_EMAIL_TEMPLATE,
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const saveTemplate = handleSubmit(async (emailTemplate) => {
    await saveEmailTemplate(emailTemplate);
    allowLeaving();
    goBack();
  });

  return (
    <Screen>
      <StackHeader
        title="Follow-up email"
        leading="close"
        actions={<Button label="Save" size="small" onPress={saveTemplate} />}
      />
      <ScrollArea>
        <FormSection>
          <FormTextField control={control} name="subject" label="Subject" />
          <FormTextField control={control} name="body" label="Message" lineCount={7} />
          <AppText variant="subtitle" color="secondary">
            {'Deckle fills in {first name}, {event} and {my name} for each person.'}
          </AppText>
        </FormSection>
        {latestContact && <TemplatePreview control={control} contact={latestContact} />}
      </ScrollArea>
    </Screen>
  );
};

export default EmailTemplateScreen;
