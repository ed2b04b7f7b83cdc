import { useId } from 'react';
import { Rect } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import Gradient from '../../card/Gradient';
import { DARK_GREEN } from './styles';

const EmeraldBackground = ({ width, height }) => {
  const id = useId();
  return (
    <Artwork width={width} height={height}>
      <Gradient id={id} colors={['#065F46', DARK_GREEN]} x2="0.7" y2="1" />
      <Rect width={width} height={height} fill={`url(#${id})`} />
    </Artwork>
  );
};

export default EmeraldBackground;
