import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import AppText from '../../../components/AppText';
import { DRAW_DISTANCE, UNSCROLLED_DRAW_DISTANCE } from '../../../components/drawDistances';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { createMatchDescriber } from '../../../contacts/search/describeMatch';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { sumBy } from '../../../utils/numbers';
import AlphabetIndex from './AlphabetIndex';
import ContactRow from './ContactRow';
import { MatchDescriberContext } from './ContactRowText';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
const INDEXED_CONTENT_STYLE = { ...CONTENT_STYLE, paddingRight: 24 };
// The default would keep a newly added contact scrolled out of view above the first row.
const SCROLL_ANCHORING = { disabled: true };
// Until the user scrolls, a keystroke lays out about one screenful of items.
const UNSCROLLED_ITEM_COUNT = 40;
const HEADING_COLORS = { overdue: 'dangerText', today: 'accent' };

// An item is a contact, or a ContactSection for its heading.
const isContact = (item) => Boolean(item?.id);
const getItemType = (item) => (isContact(item) ? 'contact' : 'heading');
const getItemKey = (item, index) => (isContact(item) ? item.id : `heading ${index}`);

function listItems(sections, maxCount) {
  const items = [];
  for (const section of sections) {
    if (items.length >= maxCount) break;
    items.push(section);
    section.contacts.slice(0, maxCount).forEach((contact) => items.push(contact));
  }
  return items.slice(0, maxCount);
}

/**
 * Lists `sections`, as next steps if `showsNextSteps`, and highlights `query`. A new `filterKey`
 * scrolls to the top. `selectedIds` is null outside the selection mode.
 */
const ContactList = ({
  sections,
  query,
  showsNextSteps,
  hasIndex,
  filterKey,
  selectedIds,
  onToggle,
}) => {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const today = useToday();
  const listRef = useRef(null);
  const [scrolledKey, setScrolledKey] = useState(null);
  const hasScrolled = scrolledKey === filterKey;
  if (scrolledKey !== null && !hasScrolled) setScrolledKey(null);
  const maxCount = hasScrolled || hasIndex ? Infinity : UNSCROLLED_ITEM_COUNT;
  const items = useMemo(() => listItems(sections, maxCount), [maxCount, sections]);
  const totalCount = sumBy(sections, ({ contacts }) => contacts.length + 1);
  const isShortList = !query && totalCount <= UNSCROLLED_ITEM_COUNT;
  const describeMatch = useMemo(() => (query ? createMatchDescriber(query) : null), [query]);
  const lastSection = sections.at(-1);
  const firstSimilarIndex =
    totalCount - (lastSection.kind === 'similar' ? lastSection.contacts.length : 0);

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

  function scrollToSection(title) {
    const index = items.indexOf(sections.find((section) => section.title === title));
    listRef.current.scrollToIndex({ index, animated: false });
  }

  const renderItem = ({ item, index }) =>
    isContact(item) ? (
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

  return (
    <MatchDescriberContext value={describeMatch}>
      <FlashList
        ref={listRef}
        data={items}
        drawDistance={hasScrolled || isShortList ? DRAW_DISTANCE : UNSCROLLED_DRAW_DISTANCE}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledKey(filterKey)}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={hasIndex ? INDEXED_CONTENT_STYLE : CONTENT_STYLE}
        showsVerticalScrollIndicator={!hasIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {hasIndex && (
        <AlphabetIndex letters={sections.map(({ title }) => title)} onSelect={scrollToSection} />
      )}
    </MatchDescriberContext>
  );
};

export default memo(ContactList);
