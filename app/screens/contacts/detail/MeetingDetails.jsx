import DividedList from '../../../components/DividedList';
import Surface from '../../../components/Surface';
import { formatLongDate } from '../../../utils/dates';
import DetailRow from './DetailRow';

const MeetingDetails = ({ contact }) => {
  const { metAt, metOn, notes } = contact;
  if (!metAt && !metOn && !notes) return null;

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
        {Boolean(notes) && <DetailRow icon="note-text-outline" title="Notes" text={notes} />}
      </DividedList>
    </Surface>
  );
};

export default MeetingDetails;
