import { useContext } from 'react';
import { View } from 'react-native';

import Oversampled, { OversamplingContext } from './Oversampled';

/**
 * Takes up `width` and `height` with the result of `render(factor, style)`, which is `factor` times
 * as large. `style` positions it, and is passed on when the result needs no view around it.
 */
const Graphic = ({ width, height, style, render }) => {
  const factor = useContext(OversamplingContext);
  if (!factor) return render(1, style);
  return (
    <View style={[{ width, height }, style]}>
      <Oversampled width={width} height={height}>
        {render(factor)}
      </Oversampled>
    </View>
  );
};

export default Graphic;
