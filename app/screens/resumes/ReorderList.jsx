import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Surface from '../../components/Surface';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import MoveButtons from './MoveButtons';
import ReorderableRow from './ReorderableRow';
import RowText from './RowText';

const TINT_DURATION_MS = 900;

/** Rows with arrows. `items` holds { id, title, subtitle?, icon? }; `onMove` gets one and an offset. */
const ReorderList = ({ items, onMove }) => {
  const isNarrow = useIsNarrow();
  const [lastMove, setLastMove] = useState(null);
  useEffect(() => {
    if (!lastMove) return undefined;
    const timer = setTimeout(() => setLastMove(null), TINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastMove]);

  const moveRow = (item, offset) => {
    setLastMove({ id: item.id });
    return onMove(item, offset);
  };

  return (
    <Surface>
      {items.map((item, index) => (
        <ReorderableRow key={item.id}>
          {index > 0 && <Divider inset={item.icon && !isNarrow ? 50 : 16} />}
          <View
            className={clsx(
              'min-h-[50px] flex-row items-center gap-3 py-1 pl-4 pr-2',
              item.id === lastMove?.id && 'bg-accent-faint',
            )}
          >
            {item.icon && !isNarrow && <Icon name={item.icon} />}
            <RowText title={item.title} subtitle={item.subtitle} />
            <MoveButtons
              itemName={item.title}
              index={index}
              count={items.length}
              onMove={(offset) => moveRow(item, offset)}
            />
          </View>
        </ReorderableRow>
      ))}
    </Surface>
  );
};

export default ReorderList;
