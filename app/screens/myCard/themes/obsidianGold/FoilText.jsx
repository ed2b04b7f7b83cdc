/** @jsxImportSource react */
import { StyleSheet, View } from 'react-native';

import CardText from '../../card/CardText';

const BASE_COLOR = '#C39848';
// From the baseline upwards. Each band covers the line from its top down to `heightRatio`.
const BANDS = [
  { heightRatio: 0.64, color: '#CFA95C' },
  { heightRatio: 0.58, color: '#DBBA70' },
  { heightRatio: 0.525, color: '#E5CA83' },
  { heightRatio: 0.47, color: '#EED89A' },
  { heightRatio: 0.41, color: '#F7E8B4' },
];

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: -1,
    top: 0,
    alignItems: 'flex-start',
    overflow: 'hidden',
  },
});

/** Text with a vertical gold gradient. Native text has no gradient fill, so it is clipped copies. */
const FoilText = ({ text, style }) => (
  <View>
    <CardText text={text} style={[style, { color: BASE_COLOR }]} />
    {BANDS.map(({ heightRatio, color }) => (
      <View key={color} style={[styles.band, { height: style.lineHeight * heightRatio }]}>
        <CardText text={text} style={[style, { color, height: style.lineHeight, flexShrink: 0 }]} />
      </View>
    ))}
  </View>
);

export default FoilText;
