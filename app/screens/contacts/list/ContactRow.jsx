import { clsx } from 'clsx';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Divider from '../../../components/Divider';
import Touchable from '../../../components/Touchable';
import { getDisplayName } from '../../../contacts/displayName';
import { isFollowUpDue } from '../../../contacts/followUps';
import { useAppStore } from '../../../hooks/useAppStore';
import { joinNonEmpty } from '../../../utils/text';
import ContactRowText from './ContactRowText';
import ContactThumbnail from './ContactThumbnail';

const TEXT_INSET = 98;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** `isSelected` is undefined outside the selection mode. */
const ContactRow = ({ contact, today, isFirst, isLast, isSelected, onPress, onLongPress }) => {
  const allTags = useAppStore((state) => state.tags);
  const tags = useMemo(
    () => allTags.filter((tag) => contact.tagIds.includes(tag.id)),
    [allTags, contact.tagIds],
  );
  const name = getDisplayName(contact);
  const subtitle = (contact.fullName && contact.company) || contact.jobTitle;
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
        <ContactThumbnail contact={contact} isSelected={Boolean(isSelected)} />
        <ContactRowText
          name={name}
          subtitle={subtitle}
          tags={tags}
          isDue={isDue}
          createdAt={contact.createdAt}
          today={today}
        />
      </Touchable>
    </View>
  );
};

export default memo(ContactRow);
