import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {
  formatContactText,
  getCallUrl,
  getMessageUrl,
  listVoicePhones,
} from '../../../contacts/contactActions';
import { findEmailUrl } from '../../../contacts/followUpEmail';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import OptionDialog from '../../../modals/OptionDialog';
import { useFollowUpEmails } from '../useFollowUpEmails';
import { useOpenUrl } from '../useOpenUrl';

const EMAIL_OPTIONS = [
  {
    value: 'followUp',
    label: 'Follow-up email',
    description: 'From your template in Settings',
    icon: 'email-fast-outline',
  },
  {
    value: 'blank',
    label: 'Blank email',
    description: 'Start from nothing',
    icon: 'email-outline',
  },
];

/** The round buttons of a contact. One that has no number or address to use is left out. */
const ContactActions = ({ contact }) => {
  const { clipboard } = useServices();
  const { showDialog, showSuccess } = useOverlays();
  const openUrl = useOpenUrl();
  const sendFollowUps = useFollowUpEmails();
  const emailUrl = findEmailUrl(contact);
  // A phone URL needs the numbering plans, which load only after a tap.
  const hasVoicePhone = listVoicePhones(contact).length > 0;
  const startCall = () => openUrl(getCallUrl(contact));
  const writeMessage = () => openUrl(getMessageUrl(contact));

  const writeEmail = async () => {
    const choice = await showDialog(OptionDialog, { title: 'Email', options: EMAIL_OPTIONS });
    if (choice === 'followUp') await sendFollowUps([contact]);
    if (choice === 'blank') await openUrl(emailUrl);
  };
  const copyDetails = async () => {
    await clipboard.copyText(formatContactText(contact));
    showSuccess('Details copied');
  };
  const actions = [
    hasVoicePhone && { label: 'Call', icon: 'phone', isPrimary: true, onPress: startCall },
    hasVoicePhone && { label: 'Message', icon: 'message-text', onPress: writeMessage },
    emailUrl && { label: 'Email', icon: 'email', onPress: writeEmail },
    { label: 'Copy', icon: 'content-copy', onPress: copyDetails },
  ].filter(Boolean);

  return (
    <View className="flex-row">
      {actions.map(({ label, icon, isPrimary, onPress }) => (
        <Touchable
          key={label}
          label={label}
          android_ripple={null}
          onPress={onPress}
          className="w-1/4 items-center gap-1"
        >
          <View
            className={clsx(
              'h-12 w-12 items-center justify-center rounded-full',
              isPrimary ? 'bg-primary' : 'bg-accent-soft',
            )}
          >
            <Icon name={icon} color={isPrimary ? 'onLight' : 'accent'} />
          </View>
          <AppText variant="metadata" weight="medium" color="secondary" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default ContactActions;
