import { View } from 'react-native';

const Screen = ({ children }) => <View className="flex-1 bg-background">{children}</View>;

export default Screen;
