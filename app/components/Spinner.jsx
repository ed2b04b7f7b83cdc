import { ActivityIndicator } from 'react-native';
import { colors } from '../theme/tokens';

/** `color` is a color token. */
const Spinner = ({ color = 'primary', size = 'large', ...indicatorProps }) => (
  <ActivityIndicator color={colors[color]} size={size} {...indicatorProps} />
);

export default Spinner;
