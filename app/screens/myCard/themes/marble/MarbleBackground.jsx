import { Image } from 'expo-image';

import MARBLE_IMAGE from '../../../../../assets/artwork/marble.jpg';

/** The veins are a bitmap because their vector paths are too slow to draw. */
const MarbleBackground = ({ width, height }) => (
  <Image
    source={MARBLE_IMAGE}
    contentFit="fill"
    // A shared image needs all pixels of the file.
    allowDownscaling={false}
    style={{ position: 'absolute', left: 0, top: 0, width, height }}
  />
);

export default MarbleBackground;
