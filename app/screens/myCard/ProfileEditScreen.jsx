import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import Button from '../../components/Button';
import ContactMethodFields from '../../forms/ContactMethodFields';
import FormSection from '../../components/form/FormSection';
import IdentityFields from '../../forms/IdentityFields';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import StackHeader from '../../components/StackHeader';
import { personFormSchema, toPersonFormValues } from '../../contacts/formSchemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useUnsavedChangesGuard } from '../../forms/useUnsavedChangesGuard';
import PhotoField from './profile/PhotoField';
import { usePhotoDraft } from './profile/usePhotoDraft';

const ProfileEditScreen = () => {
  const profile = useAppStore((state) => state.profile);
  const saveProfile = useAppStore((state) => state.saveProfile);
  const goBack = useGoBack();
  const photo = usePhotoDraft(profile?.photoUri);
  const form = useForm({
    resolver: zodResolver(personFormSchema),
    defaultValues: toPersonFormValues(profile),
  });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty || photo.hasChanges);

  const submitForm = form.handleSubmit(async (values) => {
    await saveProfile(values, photo.saveOptions);
    allowLeaving();
    goBack();
  });

  return (
    <Screen>
      <StackHeader
        title={profile ? 'Edit profile' : 'Your details'}
        leading="close"
        actions={
          <Button
            label="Save"
            size="small"
            isDisabled={photo.isLoading}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        }
      />
      <FormProvider {...form}>
        <ScrollArea>
          <FormSection>
            <PhotoField photo={photo} />
            <IdentityFields />
          </FormSection>
          <FormSection>
            <ContactMethodFields isAddressAlwaysShown />
          </FormSection>
        </ScrollArea>
      </FormProvider>
    </Screen>
  );
};

export default ProfileEditScreen;
