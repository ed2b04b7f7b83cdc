import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { colors } from '../theme/tokens';

/** A decorative icon. `color` is a key of colors or a hex value. */
const Icon = ({ name, size = 22, color = 'secondary' }) => (
  <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
);

export default Icon;
