import { useContext } from 'react';
import { View } from 'react-native';

import Oversampled, { OversamplingContext } from './Oversampled';

/** Takes up `width` and `height` with the result of `render(factor)`, which is `factor` times as large. */
const Graphic = ({ width, height, render }) => {
  const factor = useContext(OversamplingContext);
  if (!factor) return render(1);
  return (
    <View style={{ width, height }}>
      <Oversampled width={width} height={height}>
        {render(factor)}
      </Oversampled>
    </View>
  );
};

export default Graphic;
