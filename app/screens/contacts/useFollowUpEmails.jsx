import { View } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { putActivity } from '../../contacts/activities';
import { getDisplayName } from '../../contacts/displayName';
import {
  DEFAULT_EMAIL_TEMPLATE,
  fillEmailTemplate,
  findEmailUrl,
  getDraftUrl,
} from '../../contacts/followUpEmail';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import Dialog from '../../modals/Dialog';
import { getToday } from '../../utils/dates';
import { formatCount, formatNumber, joinNonEmpty } from '../../utils/text';
import { useOpenUrl } from './useOpenUrl';

/** Answers 'sent', 'notSent' or 'stop'. A mail app does not report whether it sent a draft. */
const SentDialog = ({ message, canStop, onAnswer }) => (
  <Dialog
    title="Did you send it?"
    message={message}
    onClose={() => onAnswer('stop')}
    actions={
      <View className="gap-1">
        <ButtonRow>
          <Button label="Not sent" variant="secondary" onPress={() => onAnswer('notSent')} />
          <Button label="Log as sent" onPress={() => onAnswer('sent')} />
        </ButtonRow>
        {canStop && (
          <Button label="Stop" variant="text" className="-mb-3" onPress={() => onAnswer('stop')} />
        )}
      </View>
    }
  />
);

/** Returns a function that opens a draft for each contact in turn, and resolves to true at the end. */
export function useFollowUpEmails() {
  const { device } = useServices();
  const { showDialog, showSuccess } = useOverlays();
  const openUrl = useOpenUrl();
  const template = useAppStore((state) => state.emailTemplate) ?? DEFAULT_EMAIL_TEMPLATE;
  const ownName = useAppStore((state) => state.profile?.fullName ?? '');
  const updateContacts = useAppStore((state) => state.updateContacts);

  async function offerDraft(contact, index, count) {
    const draft = fillEmailTemplate(template, contact, ownName);
    await openUrl(getDraftUrl(contact, draft));
    const position = count > 1 && `${formatNumber(index + 1)} of ${formatNumber(count)}`;
    const answer = await showDialog(SentDialog, {
      message: joinNonEmpty([getDisplayName(contact), position], ' · '),
      canStop: index + 1 < count,
    });
    if (answer === 'sent') {
      const activity = {
        id: device.createUuid(),
        type: 'email',
        date: getToday(),
        text: draft.subject,
      };
      await updateContacts([contact.id], (current) => putActivity(current, activity));
    }
    return answer;
  }

  return async (contacts) => {
    const recipients = contacts.filter(findEmailUrl);
    if (recipients.length === 0) throw new Error('None of these contacts has an email address.');
    let sentCount = 0;
    let isStopped = false;
    for (let index = 0; index < recipients.length && !isStopped; index += 1) {
      const answer = await offerDraft(recipients[index], index, recipients.length);
      if (answer === 'sent') sentCount += 1;
      isStopped = answer === 'stop';
    }
    const skippedCount = contacts.length - recipients.length;
    const skippedText = skippedCount > 0 && `${formatNumber(skippedCount)} had no email address.`;
    if (sentCount > 0 || skippedText) {
      showSuccess(joinNonEmpty([`Logged ${formatCount(sentCount, 'email')}.`, skippedText], ' '));
    }
    return !isStopped;
  };
}
