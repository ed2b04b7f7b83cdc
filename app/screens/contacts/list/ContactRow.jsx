import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import TagChipList from '../../../components/TagChipList';
import Touchable from '../../../components/Touchable';
import { getDisplayName } from '../../../contacts/displayName';
import { isFollowUpDue } from '../../../contacts/followUps';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatRecentDate, parseDate } from '../../../utils/dates';
import { joinNonEmpty } from '../../../utils/text';
import ContactThumbnail from './ContactThumbnail';

const MAX_TAG_COUNT = 3;
const TEXT_INSET = 98;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** `isSelected` is undefined outside the selection mode. */
const ContactRow = ({ contact, today, isFirst, isLast, isSelected, onPress, onLongPress }) => {
  const tags = useAppStore((state) => state.tags).filter((tag) => contact.tagIds.includes(tag.id));
  const name = getDisplayName(contact);
  const subtitle = (contact.fullName && contact.company) || contact.jobTitle;
  const isNarrow = useIsNarrow();
  const isDue = isFollowUpDue(contact, today);

  return (
    <View
      className={clsx(
        'overflow-hidden',
        isSelected ? 'bg-accent-faint' : 'bg-surface',
        isFirst && 'rounded-t-surface',
        isLast && 'rounded-b-surface',
      )}
    >
      {!isFirst && <Divider inset={TEXT_INSET} />}
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        label={joinNonEmpty(
          [name, subtitle, ...tags.map((tag) => tag.name), isDue && 'follow-up due'],
          ', ',
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onLongPress(contact.id)}
        onPress={() => onPress(contact.id)}
        onLongPress={() => onLongPress(contact.id)}
        className="flex-row gap-3 px-3.5 py-3"
      >
        <ContactThumbnail contact={contact} isSelected={isSelected} />
        <View className="flex-1 justify-center">
          <View className="flex-row items-center gap-2">
            <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
              {name}
            </AppText>
            {isDue && (
              <AppText variant="tag" color="accent">
                Due
              </AppText>
            )}
            {!isDue && !isNarrow && (
              <AppText variant="metadata" color="muted">
                {formatRecentDate(contact.createdAt, parseDate(today))}
              </AppText>
            )}
          </View>
          {Boolean(subtitle) && (
            <AppText variant="subtitle" color="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          <TagChipList tags={tags} maxCount={MAX_TAG_COUNT} className="mt-1.5" />
        </View>
      </Touchable>
    </View>
  );
};

export default memo(ContactRow);
