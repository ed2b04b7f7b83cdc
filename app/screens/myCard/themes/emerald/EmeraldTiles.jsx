import { useId } from 'react';
import { G, Path } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import Gradient from '../../card/Gradient';
import { MINT } from './styles';

const TILE_SIZE = 100;
const ARCS_PATH = [20, 36, 52, 68, 84]
  .map((radius) => `M${TILE_SIZE - radius} 100a${radius} ${radius} 0 0 0 ${radius} ${radius}`)
  .join('');

/** Two square tiles that fill the height of the right edge. */
const EmeraldTiles = ({ width, height }) => {
  const id = useId();
  const tileSize = height / 2;
  return (
    <Artwork width={width} height={height}>
      <Gradient id={id} colors={['#34D399', '#047857']} x2="0.6" y2="1" />
      <G transform={`translate(${width - tileSize} 0) scale(${tileSize / TILE_SIZE})`}>
        <Path d="M0 100V50A50 50 0 0 1 50 0h50v100Z" fill={`url(#${id})`} />
        <Path d="M0 100h100v100A100 100 0 0 1 0 100Z" fill="#047857" />
        <Path d={ARCS_PATH} fill="none" stroke={MINT} strokeOpacity={0.55} strokeWidth={0.7} />
      </G>
    </Artwork>
  );
};

export default EmeraldTiles;
