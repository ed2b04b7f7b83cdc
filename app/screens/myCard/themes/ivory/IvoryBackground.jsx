import { useId } from 'react';
import { Rect } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import Gradient from '../../card/Gradient';
import { IVORY } from './styles';

const IvoryBackground = ({ width, height }) => {
  const id = useId();
  return (
    <Artwork width={width} height={height}>
      <Gradient id={id} colors={[IVORY, '#F4EDDC']} x2="1" y2="1" />
      <Rect width={width} height={height} fill={`url(#${id})`} />
    </Artwork>
  );
};

export default IvoryBackground;
