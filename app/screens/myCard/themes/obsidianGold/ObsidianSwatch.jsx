import { G, Path, Rect } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import { GOLD } from './styles';

const ObsidianSwatch = ({ size }) => (
  <Artwork width={size} height={size}>
    <Rect width={size} height={size} fill="#171512" />
    <G fill="none" stroke={GOLD}>
      <Rect x={6} y={6} width={size - 12} height={size - 12} rx={6} strokeWidth={1.2} />
      <Rect x={10} y={10} width={size - 20} height={size - 20} rx={3} strokeWidth={0.5} />
    </G>
    <Path d={`m${size / 2} ${size / 2 - 6} 6 6-6 6-6-6Z`} fill={GOLD} />
  </Artwork>
);

export default ObsidianSwatch;
