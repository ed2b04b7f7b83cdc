import { View } from 'react-native';

import CardSvg from './CardSvg';
import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

/** An SVG layer at the top left of its parent, by default the size of the front face. */
const Artwork = ({ width = CARD_WIDTH, height = FRONT_HEIGHT, children }) => (
  <View className="absolute left-0 top-0">
    <CardSvg width={width} height={height}>
      {children}
    </CardSvg>
  </View>
);

export default Artwork;
