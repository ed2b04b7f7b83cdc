import { useId } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import Gradient from '../../card/Gradient';
import { GOLD, GOLD_GRADIENT, OBSIDIAN } from './styles';

const buildNotchedBorderPath = (width, height) =>
  `M23 14H${width - 23}a9 9 0 0 0 9 9V${height - 23}a9 9 0 0 0-9 9H23a9 9 0 0 0-9-9V23a9 9 0 0 0 9-9Z`;

const ObsidianBackground = ({ width, height }) => {
  const id = useId();
  return (
    <Artwork width={width} height={height}>
      <Gradient id={`${id}base`} colors={[OBSIDIAN, '#080808']} cx="50%" cy="25%" r="90%" />
      <Gradient
        id={`${id}gold`}
        colors={GOLD_GRADIENT}
        gradientUnits="userSpaceOnUse"
        x2={width}
        y2={height / 2}
      />
      <Rect width={width} height={height} fill={`url(#${id}base)`} />
      <G fill="none" stroke={`url(#${id}gold)`}>
        <Rect x={9} y={9} width={width - 18} height={height - 18} rx={5} strokeWidth={1.4} />
        <Path d={buildNotchedBorderPath(width, height)} strokeWidth={0.55} />
      </G>
      {[16, width - 16].flatMap((x) =>
        [16, height - 16].map((y) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={1.2} fill={GOLD} />
        )),
      )}
    </Artwork>
  );
};

export default ObsidianBackground;
