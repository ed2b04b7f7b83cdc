import { useId } from 'react';
import { Path, Rect } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import Gradient from '../../card/Gradient';
import { CYAN, NAVY } from './styles';

const CELL_SIZE = 14;
const PURPLE = '#D946EF';

function buildGridPath(width, height) {
  let path = '';
  for (let x = 7; x < width; x += CELL_SIZE) path += `M${x} 0V${height}`;
  for (let y = 2; y < height; y += CELL_SIZE) path += `M0 ${y}H${width}`;
  return path;
}

/** The dark grid with a highlight in two corners, below the SVG elements `children`. */
const CyberGrid = ({ width, height, children }) => {
  const id = useId();
  return (
    <Artwork width={width} height={height}>
      <Gradient
        id={`${id}cyan`}
        colors={[CYAN, CYAN]}
        opacities={[0.18, 0]}
        cx="0%"
        cy="0%"
        r="70%"
      />
      <Gradient
        id={`${id}purple`}
        colors={[PURPLE, PURPLE]}
        opacities={[0.32, 0]}
        cx="100%"
        cy="100%"
        r="70%"
      />
      <Rect width={width} height={height} fill={NAVY} />
      <Path
        d={buildGridPath(width, height)}
        stroke="#67E8F9"
        strokeOpacity={0.07}
        strokeWidth={0.5}
      />
      <Rect width={width} height={height} fill={`url(#${id}cyan)`} />
      <Rect width={width} height={height} fill={`url(#${id}purple)`} />
      {children}
    </Artwork>
  );
};

export default CyberGrid;
