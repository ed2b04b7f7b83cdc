import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useTheme } from '../theme/useTheme';

/** A decorative icon. `color` is a color token or a hex value. */
const Icon = ({ name, size = 22, color = 'secondary' }) => {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
};

export default memo(Icon);
