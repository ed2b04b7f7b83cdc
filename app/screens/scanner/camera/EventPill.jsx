import { clsx } from 'clsx';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useToday } from '../../../hooks/useToday';
import { formatShortDate, getToday } from '../../../utils/dates';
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

/** Shows and edits the event of the following scans, and of waiting cards without one. */
const EventPill = ({ event }) => {
  const { showDialog } = useOverlays();
  const description = describeEvent(event, useToday());
  const prefix = event.metAt ? 'Met at: ' : '';
  const updateSettings = useAppStore((state) => state.updateSettings);
  const replaceCaptureEvent = useAppStore((state) => state.replaceCaptureEvent);
  const hasCardsWithoutEvent = useAppStore((state) =>
    state.captures.some(({ event: { metAt, tagIds } }) => !metAt && tagIds.length === 0),
  );

  const saveEvent = async (newEvent) => {
    await updateSettings({ scanEvent: { ...newEvent, setOn: getToday() } });
    await replaceCaptureEvent({ metAt: '', tagIds: [] }, newEvent);
  };
  const editEvent = () =>
    showDialog(EventDialog, {
      title: 'Where did you meet?',
      message: `Every card you scan today gets these details${hasCardsWithoutEvent ? ', as do waiting cards without an event' : ''}.`,
      event,
      onSave: saveEvent,
      onClear: description ? () => updateSettings({ scanEvent: null }) : undefined,
    });

  return (
    <Touchable
      label={description ? prefix + description : 'Add an event'}
      onPress={editEvent}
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
        weight="semibold"
        color={description ? 'ink' : 'onDark'}
        numberOfLines={1}
        className="shrink"
      >
        {description || 'Add an event'}
      </AppText>
      {Boolean(description) && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
};

export default EventPill;
