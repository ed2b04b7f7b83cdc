import { clsx } from 'clsx';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';

const Surface = ({ className, ...viewProps }) => {
  const { shadows } = useTheme();
  return (
    <View
      className={clsx('overflow-hidden rounded-surface bg-surface', className)}
      style={{ boxShadow: shadows.surface }}
      {...viewProps}
    />
  );
};

export default Surface;
