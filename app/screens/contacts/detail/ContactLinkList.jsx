import DividedList from '../../../components/DividedList';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { formatMeeting } from '../../../contacts/meetingUpdate';
import DetailRow from './DetailRow';
import { useContactLinks } from './useContactLinks';

/** The contact's details, each of which opens when tapped, and the first meeting. */
const ContactLinkList = ({ contact }) => {
  const links = useContactLinks(contact);
  const meeting = formatMeeting(contact);
  if (links.length === 0 && !meeting) return null;

  return (
    <Surface>
      <DividedList inset={48}>
        {links.map(({ label, icon, text, open }, index) => (
          <Touchable
            key={index}
            role="link"
            label={`${label}: ${text}`}
            isDisabled={!open}
            onPress={open}
          >
            <DetailRow icon={icon} label={label} text={text} />
          </Touchable>
        ))}
        {Boolean(meeting) && (
          <DetailRow
            icon="calendar-blank-outline"
            label={contact.metAt ? 'Met at' : 'Met on'}
            text={meeting}
          />
        )}
      </DividedList>
    </Surface>
  );
};

export default ContactLinkList;
