import { clsx } from 'clsx';
import { View } from 'react-native';
import { shadows } from '../theme/tokens';

const Surface = ({ className, ...viewProps }) => (
  <View
    className={clsx('overflow-hidden rounded-surface bg-surface', className)}
    style={{ boxShadow: shadows.surface }}
    {...viewProps}
  />
);

export default Surface;
