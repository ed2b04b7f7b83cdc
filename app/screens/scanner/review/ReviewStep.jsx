import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import CardImage from '../../../components/CardImage';
import ContactFields from '../../../forms/ContactFields';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import { contactFormSchema, toContactFormValues } from '../../../contacts/formSchemas';
import { FieldAssistContext } from '../../../forms/useFieldAssist';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../forms/useUnsavedChangesGuard';
import { DISCARD_CONFIRMATION } from '../../../modals/confirmations';
import StepFooter from '../StepFooter';
import { useStepBack } from '../useStepBack';
import { useReviewAssist } from './useReviewAssist';

/**
 * The card above its editable fields. `onSave(values, allowLeaving)` stores them.
 * `secondaryButton` and `textButtons` hold Button props for the other ways to leave the step;
 * like `onBack`, each asks first when the user has edited a field, unless `hasOwnConfirmation`.
 */
const ReviewStep = ({
  title,
  scan,
  event,
  saveLabel,
  onSave,
  onBack,
  secondaryButton,
  textButtons = [],
}) => {
  const { files } = useServices();
  const { confirm } = useOverlays();
  const imageSource = files.getImageSource(scan.cardImage.uri);
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: toContactFormValues({ ...scan.fields, ...event }),
  });
  const assist = useReviewAssist(form, scan, imageSource);
  const { isDirty } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const guardEdits = (action) => async () => {
    if (isDirty && !(await confirm(DISCARD_CONFIRMATION))) return;
    allowLeaving();
    await action();
  };
  const guardButton = ({ hasOwnConfirmation, ...button }) =>
    hasOwnConfirmation ? button : { ...button, onPress: guardEdits(button.onPress) };
  const submitForm = form.handleSubmit((values) =>
    onSave({ ...values, rawText: scan.fields.rawText }, allowLeaving),
  );
  useStepBack(guardEdits(onBack));

  return (
    <Screen>
      <StackHeader title={title} onLeave={guardEdits(onBack)} />
      <ScrollArea isAboveBar>
        <View className="py-1">
          <CardImage source={imageSource} size={scan.cardImage} />
        </View>
        <FormProvider {...form}>
          <FieldAssistContext value={assist}>
            <ContactFields />
          </FieldAssistContext>
        </FormProvider>
      </ScrollArea>
      <StepFooter
        textButtons={textButtons.map(guardButton)}
        secondaryButton={guardButton(secondaryButton)}
        primaryButton={{ label: saveLabel, icon: 'check', onPress: submitForm }}
      />
    </Screen>
  );
};

export default ReviewStep;
