import { memo } from 'react';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { joinNonEmpty } from '../../../utils/text';
import RowText from '../RowText';
import { describeEntry } from '../sectionForms';

const EntryRow = ({ entry, onOpen }) => {
  const { title, subtitle } = describeEntry(entry);
  return (
    <Touchable
      label={joinNonEmpty([title, subtitle], ', ')}
      onPress={() => onOpen(entry.id)}
      className="min-h-[50px] flex-row items-center gap-2 py-1 pl-[50px] pr-3"
    >
      <RowText title={title} subtitle={subtitle} isMuted={entry.hidden} />
      {entry.hidden && <Icon name="eye-off-outline" size={18} color="muted" />}
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
};

export default memo(EntryRow);
