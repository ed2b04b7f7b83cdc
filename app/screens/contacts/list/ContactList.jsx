import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import AppText from '../../../components/AppText';
import { createMatchDescriber } from '../../../contacts/search/describeMatch';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { sumBy } from '../../../utils/numbers';
import ContactRow from './ContactRow';
import { MatchDescriberContext } from './ContactRowText';
import { isContact } from './listItems';
import SectionScroller from './SectionScroller';

const HEADING_COLORS = { overdue: 'dangerText', today: 'accent' };

/**
 * Lists `sections`, as next steps if `showsNextSteps`, and highlights `query`. `selectedIds` is null
 * outside the selection mode. `scrollerProps` go to SectionScroller.
 */
const ContactList = ({
  sections,
  query,
  showsNextSteps,
  selectedIds,
  onToggle,
  ...scrollerProps
}) => {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const today = useToday();
  const describeMatch = useMemo(() => (query ? createMatchDescriber(query) : null), [query]);
  const firstSimilarIndex = sumBy(sections, ({ kind, contacts }) =>
    kind === 'similar' ? 0 : contacts.length + 1,
  );

  const openContact = useCallback(
    (contactId) => navigation.navigate('ContactDetail', { contactId }),
    [navigation],
  );
  const selectContact = useCallback(
    (contactId) => {
      haptics.signalSelection();
      onToggle(contactId);
    },
    [haptics, onToggle],
  );

  const renderItem = (items, index) => {
    const item = items[index];
    return isContact(item) ? (
      <ContactRow
        contact={item}
        today={today}
        isSimilar={index >= firstSimilarIndex}
        showsNextStep={showsNextSteps}
        isFirst={!isContact(items[index - 1])}
        isLast={!isContact(items[index + 1])}
        isSelected={selectedIds?.has(item.id)}
        onPress={selectedIds ? selectContact : openContact}
        onLongPress={selectContact}
      />
    ) : (
      <AppText
        variant="section"
        role="heading"
        color={HEADING_COLORS[item.kind] ?? 'secondary'}
        numberOfLines={1}
        className="px-1 pb-2 pt-4"
      >
        {item.title}
      </AppText>
    );
  };

  return (
    <MatchDescriberContext value={describeMatch}>
      <SectionScroller sections={sections} renderItem={renderItem} {...scrollerProps} />
    </MatchDescriberContext>
  );
};

export default memo(ContactList);
