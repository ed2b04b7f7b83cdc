import { clsx } from 'clsx';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import GroupedRow from '../../../components/GroupedRow';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { getDisplayName } from '../../../contacts/displayName';
import { getNextStepText, isFollowUpDue } from '../../../contacts/followUps';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDueDate } from '../../../utils/dates';
import { joinNonEmpty } from '../../../utils/text';
import NextStepDoneButton from '../nextStep/NextStepDoneButton';
import ContactRowText from './ContactRowText';
import ContactThumbnail from './ContactThumbnail';

const TEXT_INSET = 86;
const NEXT_STEP_TEXT_INSET = 48;
const SELECTING_THUMBNAIL_STYLE = { left: 48 };
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** `isSelected` is undefined outside the selection mode. With `showsNextStep` the next step leads. */
const ContactRow = ({
  contact,
  today,
  isSimilar,
  showsNextStep,
  isFirst,
  isLast,
  isSelected,
  onPress,
  onLongPress,
}) => {
  const allTags = useAppStore((state) => state.tags);
  const tags = useMemo(
    () => allTags.filter((tag) => contact.tagIds.includes(tag.id)),
    [allTags, contact.tagIds],
  );
  const name = getDisplayName(contact);
  const subtitle = (contact.fullName && contact.company) || contact.jobTitle;
  const nextStep = contact.followUpOn && getNextStepText(contact);
  const dateText = contact.followUpOn && formatDueDate(contact.followUpOn, today);
  const isSelecting = isSelected !== undefined;
  const thumbnailPadding = isSelecting ? 'pl-[120px]' : 'pl-[86px]';
  const texts = showsNextStep
    ? { title: nextStep, subtitle: joinNonEmpty([name, subtitle], ' · '), dueText: dateText }
    : { title: name, subtitle, dueText: nextStep && dateText, nextStep: contact.followUpNote };

  const row = (
    <GroupedRow
      Container={Touchable}
      isFirst={isFirst}
      isLast={isLast}
      dividerInset={showsNextStep ? NEXT_STEP_TEXT_INSET : TEXT_INSET}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={joinNonEmpty(
        [name, subtitle, ...tags.map((tag) => tag.name), nextStep, dateText],
        ', ',
      )}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onLongPress(contact.id)}
      onPress={() => onPress(contact.id)}
      onLongPress={() => onLongPress(contact.id)}
      className={clsx(
        'min-h-[60px] justify-center py-2 pr-3.5',
        showsNextStep ? 'pl-12' : thumbnailPadding,
      )}
    >
      {isSelecting && (
        <View className="absolute left-3.5">
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'accent' : 'muted'}
          />
        </View>
      )}
      {!showsNextStep && (
        <ContactThumbnail
          contact={contact}
          style={isSelecting ? SELECTING_THUMBNAIL_STYLE : null}
        />
      )}
      <ContactRowText
        {...texts}
        contact={contact}
        tags={tags}
        isDue={isFollowUpDue(contact, today)}
        isSimilar={isSimilar}
      />
    </GroupedRow>
  );
  if (!showsNextStep) return row;

  // A screen reader would not reach a button inside the row, which is itself one.
  return (
    <View>
      {row}
      {!isSelecting && (
        <View className="absolute bottom-0 left-0.5 top-0 justify-center">
          <NextStepDoneButton contact={contact} label={`Done: ${nextStep}, ${name}`} />
        </View>
      )}
    </View>
  );
};

export default memo(ContactRow);
