import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { getActivityTitle, getFirstEntry, sortActivities } from '../../../contacts/activities';
import { useOverlays } from '../../../hooks/useOverlays';
import ActivityDialog from './ActivityDialog';
import { getActivityStyle } from './activityStyles';
import TimelineEntry from './TimelineEntry';

const PAGE_ENTRY_COUNT = 15;

const getEntryTexts = ({ type, text }) =>
  type === 'nextStep' ? { title: `Done: ${text}` } : { title: getActivityTitle(type), text };

/** The activities of `contact`, latest first, above the scan. `onEditContact` edits that entry. */
const Timeline = ({ contact, onEditContact }) => {
  const { showDialog } = useOverlays();
  const [shownCount, setShownCount] = useState(PAGE_ENTRY_COUNT);
  const activities = sortActivities(contact);
  const { isScan, ...firstEntry } = getFirstEntry(contact);
  const editActivity = (activity) => showDialog(ActivityDialog, { contact, activity });

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <SectionLabel>Timeline</SectionLabel>
        <Button
          label="Add"
          aria-label="Add to timeline"
          icon="plus"
          variant="text"
          size="compact"
          onPress={() => editActivity()}
        />
      </View>
      <Surface className="pt-3.5">
        {activities.slice(0, shownCount).map((activity) => (
          <TimelineEntry
            key={activity.id}
            {...getActivityStyle(activity.type)}
            {...getEntryTexts(activity)}
            date={activity.date}
            onPress={() => editActivity(activity)}
          />
        ))}
        {activities.length > shownCount && (
          <Button
            label="Show earlier"
            variant="text"
            size="compact"
            onPress={() => setShownCount(shownCount + PAGE_ENTRY_COUNT)}
          />
        )}
        <TimelineEntry
          {...firstEntry}
          icon={isScan ? 'line-scan' : 'account-plus-outline'}
          colorName="teal"
          title={isScan ? 'Scanned the card' : 'Added the contact'}
          isLast
          onPress={onEditContact}
        />
      </Surface>
    </View>
  );
};

export default Timeline;
