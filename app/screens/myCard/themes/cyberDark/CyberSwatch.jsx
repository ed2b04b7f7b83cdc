import { Path } from 'react-native-svg';

import CyberGrid from './CyberGrid';
import { CYAN, MAGENTA } from './styles';

/** The prompt is drawn as paths, so that the theme's font loads only once it is selected. */
const CyberSwatch = ({ size }) => {
  const center = `M${size / 2} ${size / 2}`;
  return (
    <CyberGrid width={size} height={size}>
      <Path d={`${center}m-11-5 8 5-8 5`} fill="none" stroke={CYAN} strokeWidth={2.4} />
      <Path d={`${center}m1 8h11`} stroke={MAGENTA} strokeWidth={2.4} />
    </CyberGrid>
  );
};

export default CyberSwatch;
