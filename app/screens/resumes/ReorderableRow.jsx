import Animated, { LinearTransition } from 'react-native-reanimated';
import { durationsMs } from '../../theme/tokens';

const TRANSITION = LinearTransition.duration(durationsMs.transition);

/** Slides to its new position when its list is reordered. */
const ReorderableRow = ({ children }) => (
  <Animated.View layout={TRANSITION}>{children}</Animated.View>
);

export default ReorderableRow;
