import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

// It adds no height, because FlashList ignores a change of one point.
const TopDivider = memo(function TopDivider({ inset }) {
  return <View className="absolute right-0 top-0 h-px bg-divider" style={{ left: inset }} />;
});

/**
 * One row of a virtualized list's rounded group, with a divider above all but the first. `Container`
 * may be a Touchable, which saves a view in a row that is one control.
 */
const GroupedRow = ({
  Container = View,
  isFirst,
  isLast,
  dividerInset,
  className,
  children,
  ...containerProps
}) => (
  <Container
    className={clsx(
      'overflow-hidden bg-surface',
      isFirst && 'rounded-t-surface',
      isLast && 'rounded-b-surface',
      className,
    )}
    {...containerProps}
  >
    {!isFirst && <TopDivider inset={dividerInset} />}
    {children}
  </Container>
);

export default GroupedRow;
