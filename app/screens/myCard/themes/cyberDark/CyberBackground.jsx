import { useId } from 'react';
import { G, Path } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import Gradient from '../../card/Gradient';
import CyberGrid from './CyberGrid';
import { CYAN, MAGENTA } from './styles';

const STRIPE_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

const CyberBackground = ({ width, height }) => {
  const id = useId();
  const right = width - 10;
  return (
    <>
      <CyberGrid width={width} height={height} />
      <Artwork width={width} height={height}>
        <Gradient
          id={id}
          colors={[CYAN, '#818CF8', MAGENTA]}
          gradientUnits="userSpaceOnUse"
          x2={width}
          y2={height}
        />
        <G fill="none" stroke={`url(#${id})`}>
          <Path
            d={`M10 24 24 10H214l8 8H${right}V${height - 24}l-14 14H130l-6-6H10Z`}
            strokeWidth={0.9}
          />
          <Path d={`M10 50V24L24 10H64M${right} ${height - 50}v26l-14 14h-40`} strokeWidth={2.4} />
        </G>
        {STRIPE_OPACITIES.map((opacity, index) => (
          <Path key={index} d={`m${226 + 7 * index} 10h4l4 4h-4Z`} fill={CYAN} opacity={opacity} />
        ))}
      </Artwork>
    </>
  );
};

export default CyberBackground;
