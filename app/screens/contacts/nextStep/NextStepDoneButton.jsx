import IconButton from '../../../components/IconButton';
import { completeNextStep, getNextStepText, reopenNextStep } from '../../../contacts/followUps';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { getToday } from '../../../utils/dates';

/** Logs the next step of `contact` as done, and offers Undo. */
const NextStepDoneButton = ({ contact, label = 'Done', color = 'muted' }) => {
  const { device, haptics } = useServices();
  const { showSuccess } = useOverlays();
  const updateContacts = useAppStore((state) => state.updateContacts);

  const completeStep = async () => {
    const { id, followUpOn, followUpNote } = contact;
    const step = { activityId: device.createUuid(), today: getToday(), followUpOn, followUpNote };
    await updateContacts([id], (current) => completeNextStep(current, step));
    haptics.signalSuccess();
    showSuccess(`Done: ${getNextStepText(contact)}`, {
      label: 'Undo',
      onPress: () => updateContacts([id], (current) => reopenNextStep(current, step)),
    });
  };

  return <IconButton icon="circle-outline" color={color} label={label} onPress={completeStep} />;
};

export default NextStepDoneButton;
