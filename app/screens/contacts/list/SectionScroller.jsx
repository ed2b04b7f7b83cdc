import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  createContext,
  Fragment,
  memo,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Dimensions, View } from 'react-native';
import { DRAW_DISTANCE, UNSCROLLED_DRAW_DISTANCE } from '../../../components/drawDistances';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import AlphabetIndex from './AlphabetIndex';
import { countItemsToFill, isContact, listItems } from './listItems';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
const INDEXED_CONTENT_STYLE = { ...CONTENT_STYLE, paddingRight: 24 };
// The default would keep a newly added contact scrolled out of view above the first row.
const SCROLL_ANCHORING = { disabled: true };
const HIDDEN_STYLE = { display: 'none' };
// The least that the bars cover of the window, for the list's height before its first layout.
const MIN_BARS_HEIGHT = 200;
// More than the tallest screen shows.
const UNSCROLLED_ITEM_COUNT = 40;

const SPACER_PROPS = { data: [{}], renderItem: () => <View className="h-[2000px]" /> };
// Without an item, FlashList would finish its first layout during a scroll and lose the offset.
const EMPTY_PROPS = { ...SPACER_PROPS, renderItem: () => null };

const getItemType = (item) => (isContact(item) ? 'contact' : 'heading');
const getItemKey = (item, index) => (isContact(item) ? item.id : `heading ${index}`);

// Through a context, the header changes without a render and a layout pass of the FlashList.
const HeaderContext = createContext(null);
const Header = () => useContext(HeaderContext);

/** Keys the nth row alike in every result, so that it is updated rather than created. */
function HeaderItems({ items, count, renderItem }) {
  const counts = { contact: 0, heading: 0 };
  return items.slice(0, count).map((item, index) => {
    const type = getItemType(item);
    counts[type] += 1;
    return <Fragment key={`${type} ${counts[type]}`}>{renderItem(items, index)}</Fragment>;
  });
}

// An empty result only hides the last rows, because creating them again would slow the next keystroke.
const RetainedHeaderItems = memo(HeaderItems, (_, nextProps) => nextProps.items.length === 0);

/**
 * Scrolls through `sections` with `renderItem(items, index)` for each ListItem, or shows `emptyState`.
 * A new `filterKey` scrolls to the top.
 *
 * The first screenful is the list's header, whose rows a keystroke updates without measuring them.
 * A spacer stands for the other items until the user scrolls, unless the list `hasIndex`.
 */
const SectionScroller = ({ sections, filterKey, hasIndex, renderItem, emptyState }) => {
  const listRef = useRef(null);
  const [height, setHeight] = useState(() => Dimensions.get('window').height - MIN_BARS_HEIGHT);
  // As a ref, the key leaves the FlashList's props unchanged.
  const filterKeyRef = useRef(filterKey);
  const [scrolledKey, setScrolledKey] = useState(null);
  const hasScrolled = scrolledKey === filterKey;
  if (scrolledKey !== null && !hasScrolled) setScrolledKey(null);
  useScrollToTop(listRef);
  useEffect(() => {
    filterKeyRef.current = filterKey;
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const isComplete = hasScrolled || hasIndex;
  const items = useMemo(
    () => listItems(sections, isComplete ? Infinity : UNSCROLLED_ITEM_COUNT),
    [isComplete, sections],
  );
  // The index can scroll only to the top and to virtualized headings.
  const headerCount = Math.min(
    countItemsToFill(items, height),
    hasIndex ? sections[0].contacts.length + 1 : Infinity,
  );
  const dataProps = useMemo(() => {
    if (items.length === headerCount) return EMPTY_PROPS;
    if (!isComplete) return SPACER_PROPS;
    return {
      data: items.slice(headerCount),
      keyExtractor: getItemKey,
      getItemType,
      renderItem: ({ index }) => renderItem(items, headerCount + index),
    };
  }, [headerCount, isComplete, items, renderItem]);

  const handleLayout = useCallback(({ nativeEvent }) => setHeight(nativeEvent.layout.height), []);
  const handleScroll = useCallback(({ nativeEvent }) => {
    if (nativeEvent.contentOffset.y > 0) setScrolledKey(filterKeyRef.current);
  }, []);

  function scrollToSection(title) {
    const index = items.indexOf(sections.find((section) => section.title === title));
    if (index === 0) listRef.current.scrollToOffset({ offset: 0, animated: false });
    else listRef.current.scrollToIndex({ index: index - headerCount, animated: false });
  }

  const isEmpty = items.length === 0;
  const header = (
    <>
      <View style={isEmpty && HIDDEN_STYLE}>
        <RetainedHeaderItems items={items} count={headerCount} renderItem={renderItem} />
      </View>
      {isEmpty && emptyState}
    </>
  );

  return (
    <HeaderContext value={header}>
      <FlashList
        ref={listRef}
        {...dataProps}
        ListHeaderComponent={Header}
        drawDistance={hasScrolled ? DRAW_DISTANCE : UNSCROLLED_DRAW_DISTANCE}
        onLayout={handleLayout}
        onScroll={handleScroll}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={hasIndex ? INDEXED_CONTENT_STYLE : CONTENT_STYLE}
        showsVerticalScrollIndicator={!hasIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {hasIndex && (
        <AlphabetIndex letters={sections.map(({ title }) => title)} onSelect={scrollToSection} />
      )}
    </HeaderContext>
  );
};

export default SectionScroller;
