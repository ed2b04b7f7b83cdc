import DividedList from '../../../components/DividedList';
import Surface from '../../../components/Surface';
import { formatLongDate } from '../../../utils/dates';
import DetailRow from './DetailRow';

const MeetingDetails = ({ contact }) => {
  const { metAt, metOn, notes } = contact;
  const laterMeetings = contact.activities.filter(({ type }) => type === 'meeting');
  if (!metAt && !metOn && !notes && laterMeetings.length === 0) return null;

  return (
    <Surface>
      <DividedList inset={48}>
        {Boolean(metAt || metOn) && (
          <DetailRow
            icon="map-marker-outline"
            title={metAt ? `Met at ${metAt}` : 'Met'}
            text={metOn && formatLongDate(metOn)}
          />
        )}
        {laterMeetings.map(({ id, date, text }) => (
          <DetailRow
            key={id}
            icon="account-multiple-outline"
            title={text ? `Met again at ${text}` : 'Met again'}
            text={formatLongDate(date)}
          />
        ))}
        {Boolean(notes) && <DetailRow icon="note-text-outline" title="Notes" text={notes} />}
      </DividedList>
    </Surface>
  );
};

export default MeetingDetails;
