import { memo, useId } from 'react';
import { View } from 'react-native';
import { Circle, G } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import CardPhoto from '../../card/CardPhoto';
import Gradient from '../../card/Gradient';
import Monogram from '../../card/Monogram';
import { BRONZE, styles } from './styles';

const FULL_RADIUS = 43;
const BEAD_RING_RADIUS = 39;
const BEAD_SPACING = (2 * Math.PI * BEAD_RING_RADIUS) / 72;

/** The pressed ring around the monogram or the photo. */
const IvoryBadge = ({ centerX, radius, monogram, photo }) => {
  const id = useId();
  const scale = radius / FULL_RADIUS;
  return (
    <>
      <Artwork>
        <Gradient id={id} colors={['#EBE2CC', '#FBF7EB']} x2="1" y2="1" />
        <G fill="none" transform={`translate(${centerX} 100) scale(${scale})`}>
          <Circle cx={0.5} cy={0.8} r={FULL_RADIUS} stroke="#FFFFFF" strokeWidth={1.6} />
          <Circle r={FULL_RADIUS} fill={`url(#${id})`} stroke="#D5C8A9" strokeWidth={0.7} />
          <Circle
            r={BEAD_RING_RADIUS}
            stroke={BRONZE}
            strokeLinecap="round"
            strokeDasharray={[0.1, BEAD_SPACING - 0.1]}
          />
          <Circle r={35} stroke={BRONZE} strokeWidth={0.6} />
        </G>
      </Artwork>
      <View
        className="absolute inset-y-0 items-center justify-center"
        style={{ left: centerX - radius, width: 2 * radius }}
      >
        {photo ? (
          <CardPhoto source={photo} size={68 * scale} />
        ) : (
          <Monogram
            text={monogram}
            width={54 * scale}
            style={{ ...styles.monogram, fontSize: styles.monogram.fontSize * scale }}
          />
        )}
      </View>
    </>
  );
};

export default memo(IvoryBadge);
