import { Children } from 'react';
import { View } from 'react-native';

/** Two text buttons of equal width, with a rule between them. */
const ActionPair = ({ children }) => {
  const [first, second] = Children.toArray(children);
  return (
    <View className="-mx-3 -my-1 flex-row items-center gap-1">
      <View className="flex-1">{first}</View>
      <View className="h-6 w-px bg-divider" />
      <View className="flex-1">{second}</View>
    </View>
  );
};

export default ActionPair;
