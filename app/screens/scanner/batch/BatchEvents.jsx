import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconBadge from '../../../components/IconBadge';
import { isSameEvent } from '../../../contacts/scanEvent';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOverlays } from '../../../hooks/useOverlays';
import { countCards } from '../../../scanning/batch/batchCards';
import { formatShortDate, getToday } from '../../../utils/dates';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import EventDialog from '../camera/EventDialog';
import { useScanEvent } from '../useScanEvent';

function groupByEvent(cards) {
  const groups = [];
  for (const { front } of cards) {
    const group = groups.find(({ event }) => isSameEvent(event, front.event));
    if (group) group.count += front.cardCount;
    else groups.push({ event: front.event, count: front.cardCount });
  }
  return groups;
}

/** A row for each event of the waiting `cards`, which changes it on all of its cards. */
const BatchEvents = ({ cards }) => {
  const { showDialog } = useOverlays();
  const replaceCaptureEvent = useAppStore((state) => state.replaceCaptureEvent);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const cameraEvent = useScanEvent();
  const isNarrow = useIsNarrow();

  const saveEvent = async (replacedEvent, event) => {
    await replaceCaptureEvent(replacedEvent, event);
    if (!isSameEvent(replacedEvent, cameraEvent)) return;
    await updateSettings({ scanEvent: { ...event, setOn: getToday() } });
  };

  return groupByEvent(cards).map(({ event, count }, index) => {
    const { metAt, metOn, tagIds } = event;
    const scope = `${count === countCards(cards) && count > 1 ? 'all ' : ''}${formatCount(count, 'card')}`;
    const details = [
      metOn && formatShortDate(metOn),
      tagIds.length > 0 && formatCount(tagIds.length, 'tag'),
      `for ${scope}`,
    ];
    const editEvent = () =>
      showDialog(EventDialog, {
        title: 'Where did you meet?',
        message: `These details apply to ${scope}.`,
        event,
        onSave: (newEvent) => saveEvent(event, newEvent),
      });
    return (
      <View key={index} className="flex-row items-center gap-3 bg-surface pb-3 pl-4 pr-2 pt-1">
        {!isNarrow && <IconBadge icon="map-marker" />}
        <View className="flex-1">
          <AppText weight="semibold">{metAt ? `Met at ${metAt}` : 'No event'}</AppText>
          <AppText variant="label" weight="regular" color="secondary">
            {joinNonEmpty(details, ' · ')}
          </AppText>
        </View>
        <Button
          label={metAt ? 'Change' : 'Add event'}
          variant="text"
          size="compact"
          onPress={editEvent}
        />
      </View>
    );
  });
};

export default BatchEvents;
