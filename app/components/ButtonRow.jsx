import { Children } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, and wraps them when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View className="flex-row flex-wrap gap-2.5">
    {Children.toArray(children).map((child) => (
      <View key={child.key} className="min-w-[38%] max-w-full grow">
        {child}
      </View>
    ))}
  </View>
);

export default ButtonRow;
