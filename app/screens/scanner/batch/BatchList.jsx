import { memo } from 'react';
import { FlatList, View } from 'react-native';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { isCardQueued, listCardCaptures } from '../../../scanning/batch/batchCards';
import BatchEvents from './BatchEvents';
import BatchProgress from './BatchProgress';
import BatchRetry from './BatchRetry';
import CaptureRow from './CaptureRow';
import { describeCard } from './describeCard';
import InterruptedImportNotice from './InterruptedImportNotice';

const CONTENT_STYLE = { paddingBottom: 16 };
const INITIAL_ROW_COUNT = 14;
const GROUP_TITLES = {
  outlined: 'Photos to confirm',
  check: 'To check',
  retake: 'To retake',
  ready: 'Ready to save',
  queued: 'Being read',
};

function listItems(cards, duplicateIds) {
  const rows = cards.map((card, index) => ({
    card,
    number: index + 1,
    isDuplicate: duplicateIds.includes(card.id),
  }));
  return Object.entries(GROUP_TITLES).flatMap(([group, title]) => {
    const groupRows = rows.filter((row) => describeCard(row.card, row.isDuplicate).group === group);
    if (groupRows.length === 0) return [];
    return [
      { group, title: `${title} · ${groupRows.length}` },
      ...groupRows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === groupRows.length - 1,
      })),
    ];
  });
}

/** The `cards` of a batch by their status, below its events. `rowProps` go to each CaptureRow. */
const BatchList = ({ cards, duplicateIds, ...rowProps }) => (
  <FlatList
    data={listItems(cards, duplicateIds)}
    keyExtractor={({ card, group }) => card?.id ?? group}
    contentContainerStyle={CONTENT_STYLE}
    initialNumToRender={INITIAL_ROW_COUNT}
    ListHeaderComponent={
      <>
        <View className="border-b border-divider">
          <BatchEvents cards={cards} />
        </View>
        <InterruptedImportNotice className="mx-4 mt-3" />
        {cards.some(isCardQueued) && (
          <Surface className="mx-4 mt-3 p-4">
            <BatchProgress cards={cards} />
          </Surface>
        )}
        <BatchRetry captures={cards.flatMap(listCardCaptures)} />
      </>
    }
    renderItem={({ item }) =>
      item.card ? (
        <CaptureRow {...item} {...rowProps} />
      ) : (
        <SectionLabel className="mx-4 pb-2 pt-4">{item.title}</SectionLabel>
      )
    }
  />
);

export default memo(BatchList);
