import { clsx } from 'clsx';
import { View } from 'react-native';

/** One row of a virtualized list's rounded group, with a divider above all but the first. */
const GroupedRow = ({ isFirst, isLast, dividerInset, className, children, ...viewProps }) => (
  <View
    className={clsx(
      'overflow-hidden bg-surface',
      isFirst && 'rounded-t-surface',
      isLast && 'rounded-b-surface',
      className,
    )}
    {...viewProps}
  >
    {/* The divider adds no height, because FlashList ignores a change of one point. */}
    {!isFirst && (
      <View className="absolute right-0 top-0 h-px bg-divider" style={{ left: dividerInset }} />
    )}
    {children}
  </View>
);

export default GroupedRow;
