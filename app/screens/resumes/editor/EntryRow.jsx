import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCompactEntryDates } from '../../../resumes/months';
import { joinNonEmpty } from '../../../utils/text';
import MoveButtons from '../MoveButtons';

const WORD_JOINER = '\u2060';

function getSubtitle(entry) {
  if (entry.hidden) return 'Hidden from the PDF';
  const dates = formatCompactEntryDates(entry).replace('–', `–${WORD_JOINER}`);
  return joinNonEmpty([entry.heading && entry.subheading, dates || entry.level], ' · ');
}

const EntryRow = ({ entry, index, count, onOpen }) => {
  const saveResumeEntry = useAppStore((state) => state.saveResumeEntry);
  const moveResumeEntry = useAppStore((state) => state.moveResumeEntry);
  const title = entry.heading || entry.subheading || 'Untitled';
  const subtitle = getSubtitle(entry);

  return (
    <View className="flex-row items-center pr-1.5">
      <Touchable
        label={joinNonEmpty([title, subtitle], ', ')}
        onPress={() => onOpen(entry.id)}
        className="min-h-[54px] flex-1 justify-center py-1.5 pl-4"
      >
        <AppText
          variant="rowTitle"
          weight="semibold"
          color={entry.hidden ? 'muted' : 'ink'}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="subtitle"
            color={entry.hidden ? 'muted' : 'secondary'}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon={entry.hidden ? 'eye-off-outline' : 'eye-outline'}
        size={20}
        color={entry.hidden ? 'accent' : 'muted'}
        label={`${entry.hidden ? 'Show' : 'Hide'} ${title}`}
        onPress={() => saveResumeEntry({ ...entry, hidden: !entry.hidden })}
      />
      <MoveButtons
        itemName={title}
        index={index}
        count={count}
        onMove={(offset) => moveResumeEntry(entry.id, offset)}
      />
    </View>
  );
};

export default memo(EntryRow);
