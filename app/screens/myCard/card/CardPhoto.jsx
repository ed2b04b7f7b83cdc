import { View } from 'react-native';

import Photo from '../../../components/Photo';
import Graphic from './Graphic';

/** The round profile photo, with an optional ring. `style` positions it. */
const CardPhoto = ({ source, size, ringColor, ringWidth = 0, style }) => {
  const imageSize = size - 2 * ringWidth;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={[{ width: size, height: size, backgroundColor: ringColor }, style]}
    >
      <Graphic
        width={imageSize}
        height={imageSize}
        render={(factor) => (
          <Photo
            source={source}
            contentFit="cover"
            style={{
              width: imageSize * factor,
              height: imageSize * factor,
              borderRadius: (imageSize * factor) / 2,
            }}
          />
        )}
      />
    </View>
  );
};

export default CardPhoto;
