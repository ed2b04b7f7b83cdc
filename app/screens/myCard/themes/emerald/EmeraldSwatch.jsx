/** @jsxImportSource react */
import { View } from 'react-native';

import EmeraldTiles from './EmeraldTiles';

const SWATCH_COLOR = '#044634';

const EmeraldSwatch = ({ size }) => (
  <View style={{ width: size, height: size, backgroundColor: SWATCH_COLOR }}>
    <EmeraldTiles width={size} height={size} />
  </View>
);

export default EmeraldSwatch;
