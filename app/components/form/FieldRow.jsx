import { clsx } from 'clsx';
import { Children } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';

/** Puts fields side by side, or stacks them when `isStacked` or the screen is narrow. */
const FieldRow = ({ isStacked = false, children }) => {
  const isRow = !useIsNarrow() && !isStacked;
  return (
    <View className={isRow ? 'flex-row gap-2.5' : 'gap-3'}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} className={clsx(isRow && 'flex-1')}>
          {child}
        </View>
      ))}
    </View>
  );
};

export default FieldRow;
