import { StyleSheet } from 'react-native';

import CardSvg from './CardSvg';
import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0 } });

/** An SVG layer at the top left of its parent, by default the size of the front face. */
const Artwork = ({ width = CARD_WIDTH, height = FRONT_HEIGHT, children }) => (
  <CardSvg width={width} height={height} style={styles.layer}>
    {children}
  </CardSvg>
);

export default Artwork;
