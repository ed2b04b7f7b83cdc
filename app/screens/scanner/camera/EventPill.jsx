import { clsx } from 'clsx';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useOverlays } from '../../../hooks/useOverlays';
import { useToday } from '../../../hooks/useToday';
import { formatShortDate } from '../../../utils/dates';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import EventDialog from './EventDialog';

function describeEvent({ metAt, metOn, tagIds }, today) {
  const parts = [
    metAt,
    metOn !== today && formatShortDate(metOn),
    tagIds.length > 0 && formatCount(tagIds.length, 'tag'),
  ];
  return joinNonEmpty(parts, ' · ');
}

/** Shows and edits the event that the following scans get. */
const EventPill = ({ event }) => {
  const { showDialog } = useOverlays();
  const description = describeEvent(event, useToday());
  const prefix = event.metAt ? 'Met at: ' : '';

  return (
    <Touchable
      label={description ? prefix + description : 'Add an event'}
      onPress={() => showDialog(EventDialog, { event, isSet: Boolean(description) })}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1.5 self-center rounded-full px-3.5',
        description ? 'bg-surface' : 'bg-scrim-strong',
      )}
    >
      <Icon
        name={description ? 'map-marker' : 'map-marker-plus-outline'}
        size={20}
        color={description ? 'accent' : 'onDark'}
      />
      <AppText
        variant="subtitle"
        weight="medium"
        color={description ? 'ink' : 'onDark'}
        numberOfLines={1}
        className="shrink"
      >
        {description ? prefix : 'Add an event'}
        <AppText variant="subtitle" weight="bold">
          {description}
        </AppText>
      </AppText>
      {Boolean(description) && <Icon name="pencil-outline" size={16} />}
    </Touchable>
  );
};

export default EventPill;
