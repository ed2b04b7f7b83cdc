import { View } from 'react-native';

import Photo from '../../../components/Photo';

/** The round profile photo, with an optional ring. `style` positions it. */
const CardPhoto = ({ source, size, ringColor, ringWidth = 0, style }) => {
  const imageSize = size - 2 * ringWidth;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={[{ width: size, height: size, backgroundColor: ringColor }, style]}
    >
      <Photo
        source={source}
        contentFit="cover"
        style={{ width: imageSize, height: imageSize, borderRadius: imageSize / 2 }}
      />
    </View>
  );
};

export default CardPhoto;
