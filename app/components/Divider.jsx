import { View } from 'react-native';

const Divider = ({ inset = 0 }) => (
  <View className="h-px bg-divider" style={{ marginLeft: inset }} />
);

export default Divider;
