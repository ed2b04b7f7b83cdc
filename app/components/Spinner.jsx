import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** `color` is a color token. */
const Spinner = ({ color = 'primary', size = 'large', ...indicatorProps }) => {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} size={size} {...indicatorProps} />;
};

export default Spinner;
