import { useMemo, useRef, useState } from 'react';
import IconButton from '../../../components/IconButton';
import { contactFormSchema } from '../../../contacts/formSchemas';
import FormGuard from '../../../forms/FormGuard';
import FormRoot from '../../../forms/FormRoot';
import { useFormControl } from '../../../forms/useFormControl';
import { useOverlays } from '../../../hooks/useOverlays';
import { DISCARD_CONFIRMATION } from '../../../modals/confirmations';
import { mergeSideFields } from '../../../scanning/cardSides';
import SideScan from '../SideScan';
import StepFooter from '../StepFooter';
import ReviewForm from './ReviewForm';
import { addBackValues, removeBackValues, toSideFormValues } from './sideFormValues';

/** `backChange` holds the form values from before and after `back` was added to `values`. */
const createCard = (values, front, back) => ({
  front,
  back,
  backChange: { before: values, after: back ? addBackValues(values, front, back) : values },
});

/**
 * The Review of a card's `initialSides`, to which the user can add a back. The form starts
 * with their fields and `event`, or with the `savedValues` of an existing contact.
 * `onSave(values, { back, allowLeaving })` stores the contact. `onBackChange(back, photo)` may store
 * a new back at once, or its removal as null. `onBack`, `onCrop` and the Button props
 * `secondaryButton` ask first when a field has been edited; `onDiscard` has its own question.
 */
const ReviewStep = ({
  title,
  draft,
  initialSides,
  event,
  savedValues,
  saveLabel,
  secondaryButton,
  onSave,
  onBack,
  onCrop,
  onDiscard,
  onBackChange,
}) => {
  const { confirm } = useOverlays();
  const guardRef = useRef(null);
  const [{ front, back, backChange }, setCard] = useState(() =>
    createCard(savedValues ?? toSideFormValues(initialSides.slice(0, 1), event), ...initialSides),
  );
  const [isScanningBack, setIsScanningBack] = useState(false);
  const sides = useMemo(() => (back ? [front, back] : [front]), [front, back]);
  const form = useFormControl(contactFormSchema, backChange.after);

  const addBack = async (reading, photo) => {
    await onBackChange?.(reading, photo);
    const card = createCard(form.getValues(), front, reading);
    form.reset(card.backChange.after, { keepDefaultValues: true });
    setCard(card);
    setIsScanningBack(false);
  };

  const removeBack = async () => {
    await onBackChange?.(null);
    form.reset(removeBackValues(form.getValues(), backChange), { keepDefaultValues: true });
    setCard({ front, backChange });
  };

  const guardEdits = (action) => async () => {
    const { hasChanges, allowLeaving } = guardRef.current;
    if (hasChanges && !(await confirm(DISCARD_CONFIRMATION))) return;
    allowLeaving();
    await action();
  };
  const submitForm = () =>
    form.handleSubmit((values) =>
      onSave(
        { ...values, rawText: mergeSideFields(sides).rawText },
        { back, allowLeaving: guardRef.current.allowLeaving },
      ),
    )();

  return (
    <FormRoot form={form}>
      <FormGuard ref={guardRef} hasOtherChanges={Boolean(back) && !onBackChange} />
      {isScanningBack ? (
        <SideScan
          title="Back of the card"
          draft={draft}
          onDone={addBack}
          onCancel={() => setIsScanningBack(false)}
        />
      ) : (
        <ReviewForm
          key={sides.length}
          form={form}
          sides={sides}
          title={title}
          onBack={guardEdits(onBack)}
          headerAction={
            onDiscard && (
              <IconButton
                icon="trash-can-outline"
                label="Discard"
                onPress={onDiscard}
                className="-mr-2.5"
              />
            )
          }
          cardProps={{
            onAddBack: () => setIsScanningBack(true),
            sideButtons: [
              onCrop && { label: 'Adjust crop', icon: 'crop', onPress: guardEdits(onCrop) },
              { label: 'Remove back', icon: 'close', onPress: removeBack },
            ],
          }}
        >
          <StepFooter
            secondaryButton={{ ...secondaryButton, onPress: guardEdits(secondaryButton.onPress) }}
            primaryButton={{ label: saveLabel, icon: 'check', onPress: submitForm }}
          />
        </ReviewForm>
      )}
    </FormRoot>
  );
};

export default ReviewStep;
