import { useContext, useRef, useState } from 'react';
import { View } from 'react-native';

import Button from '../../components/Button';
import FormSection from '../../components/form/FormSection';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import StackHeader from '../../components/StackHeader';
import { ownCardFormSchema, toPersonFormValues } from '../../contacts/formSchemas';
import { updateExcludedValues } from '../../contacts/sharedDetails';
import ContactMethodFields from '../../forms/ContactMethodFields';
import FormGuard from '../../forms/FormGuard';
import FormRoot from '../../forms/FormRoot';
import IdentityFields from '../../forms/IdentityFields';
import { useFormControl } from '../../forms/useFormControl';
import { StoreContext, useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useOverlays } from '../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../modals/confirmations';
import {
  createBlankCard,
  findOwnCard,
  getOwnCardLabel,
  listOwnCards,
} from '../../records/ownCards';
import { quoteText } from '../../records/recordLabel';
import ImageField from './profile/ImageField';
import LiveCard from './profile/LiveCard';
import { useImageDraft } from './profile/useImageDraft';

/** Edits the own card `cardId`, or creates one: a copy of `copiedCardId`, or else a blank one. */
const ProfileEditScreen = ({ route }) => {
  const { cardId, copiedCardId } = route.params;
  const store = useContext(StoreContext);
  const [storedCard] = useState(() => findOwnCard(store.getState(), cardId ?? copiedCardId));
  const createProfile = useAppStore((state) => state.createProfile);
  const saveProfile = useAppStore((state) => state.saveProfile);
  const deleteProfile = useAppStore((state) => state.deleteProfile);
  const { confirm } = useOverlays();
  const goBack = useGoBack();
  const [baseCard] = useState(() => storedCard ?? createBlankCard());
  const [hasOtherCards] = useState(() => listOwnCards(store.getState()).length > (cardId ? 1 : 0));
  const photo = useImageDraft(baseCard.photoUri, 'jpeg');
  const logo = useImageDraft(baseCard.logoUri, 'png');
  const form = useFormControl(ownCardFormSchema, {
    ...toPersonFormValues(storedCard),
    label: cardId ? baseCard.label : '',
  });
  const guardRef = useRef(null);

  const createCard = (values) =>
    createProfile(
      { ...values, theme: baseCard.theme, excludedValues: updateExcludedValues(baseCard, values) },
      { imageUri: photo.uri, logoImageUri: logo.uri },
    );
  const saveCard = (values) =>
    saveProfile(values, {
      cardId,
      imageUri: photo.pickedUri,
      removePhoto: photo.isRemoved,
      logoImageUri: logo.pickedUri,
      removeLogo: logo.isRemoved,
    });
  const closeForm = () => {
    guardRef.current.allowLeaving();
    goBack();
  };

  const submitForm = () =>
    form.handleSubmit(async (values) => {
      await (cardId ? saveCard(values) : createCard(values));
      closeForm();
    })();

  const deleteCard = async () => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${quoteText(getOwnCardLabel(baseCard))}?`,
      message: 'Its details, logo and photo will be removed. Your other cards stay.',
    });
    if (!isConfirmed) return;
    await deleteProfile(cardId);
    closeForm();
  };

  const newCardTitle = hasOtherCards ? 'New card' : 'Your details';
  return (
    <Screen>
      <StackHeader
        title={cardId ? 'Edit profile' : newCardTitle}
        leading="close"
        hasDivider={false}
        actions={
          <Button
            label="Save"
            size="small"
            isDisabled={photo.isLoading || logo.isLoading}
            onPress={submitForm}
          />
        }
      />
      <FormRoot form={form}>
        <FormGuard ref={guardRef} hasOtherChanges={photo.hasChanges || logo.hasChanges} />
        <LiveCard baseCard={baseCard} photoUri={photo.uri} logoUri={logo.uri} />
        <ScrollArea>
          <FormSection>
            <View className="flex-row flex-wrap gap-3">
              <ImageField kind="logo" draft={logo} />
              <ImageField kind="photo" draft={photo} />
            </View>
          </FormSection>
          <FormSection>
            <IdentityFields />
            {(hasOtherCards || Boolean(baseCard.label)) && (
              <FormTextField name="label" label="Card label (only you see this)" kind="name" />
            )}
          </FormSection>
          <FormSection>
            <ContactMethodFields isAddressAlwaysShown />
          </FormSection>
          {Boolean(cardId) && hasOtherCards && (
            <Button
              label="Delete card"
              icon="trash-can-outline"
              variant="secondary"
              onPress={deleteCard}
            />
          )}
        </ScrollArea>
      </FormRoot>
    </Screen>
  );
};

export default ProfileEditScreen;
