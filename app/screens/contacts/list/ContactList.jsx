import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { addDays } from 'date-fns/addDays';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import SectionLabel from '../../../components/SectionLabel';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { parseDate } from '../../../utils/dates';
import ContactRow from './ContactRow';

const RECENT_DAY_COUNT = 7;
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
// The default would keep a newly added contact scrolled out of view above the first row.
const SCROLL_ANCHORING = { disabled: true };

// An item is a contact, or the text of a section heading.
const isContact = (item) => typeof item === 'object';
const getItemKey = (item) => (isContact(item) ? `contact ${item.id}` : item);
const getItemType = (item) => (isContact(item) ? 'contact' : 'heading');
const createSection = (heading, contacts) =>
  contacts.length > 0 ? [heading].concat(contacts) : [];

function groupByAge(contacts, today) {
  const weekStart = addDays(parseDate(today), 1 - RECENT_DAY_COUNT).toISOString();
  const firstOlderIndex = contacts.findIndex((contact) => contact.createdAt < weekStart);
  const recentCount = firstOlderIndex < 0 ? contacts.length : firstOlderIndex;
  return createSection('This week', contacts.slice(0, recentCount)).concat(
    createSection('Earlier', contacts.slice(recentCount)),
  );
}

/**
 * Lists `contacts` under `heading`, or by age without one. A new `filterKey` scrolls to the top.
 * `selectedIds` is null outside the selection mode.
 */
const ContactList = ({ contacts, heading, filterKey, selectedIds, onToggle }) => {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const today = useToday();
  const listRef = useRef(null);
  const items = useMemo(
    () => (heading ? createSection(heading, contacts) : groupByAge(contacts, today)),
    [contacts, heading, today],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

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

  const renderItem = ({ item, index }) =>
    isContact(item) ? (
      <ContactRow
        contact={item}
        today={today}
        isFirst={!isContact(items[index - 1])}
        isLast={!isContact(items[index + 1])}
        isSelected={selectedIds?.has(item.id)}
        onPress={selectedIds ? selectContact : openContact}
        onLongPress={selectContact}
      />
    ) : (
      <SectionLabel className="pb-2 pt-4">{item}</SectionLabel>
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
};

export default memo(ContactList);
