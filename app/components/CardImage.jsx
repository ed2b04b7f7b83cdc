import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STANDARD_CARD_SIZE } from '../scanning/geometry';
import { useTheme } from '../theme/useTheme';
import Photo from './Photo';

/** A card image at its own aspect ratio, within `maxWidth` and `maxHeight`. `children` overlay it. */
const CardImage = ({ source, size, maxWidth = 264, maxHeight = 200, children }) => {
  const { shadows } = useTheme();
  const [loadedSize, setLoadedSize] = useState(STANDARD_CARD_SIZE);
  const { width, height } = size ?? loadedSize;
  return (
    <View
      className="max-w-full self-center overflow-hidden rounded-lg bg-divider"
      style={{
        width: Math.min(maxWidth, (maxHeight * width) / height),
        aspectRatio: width / height,
        boxShadow: shadows.card,
      }}
    >
      <Photo
        source={source}
        label="Business card"
        contentFit="fill"
        onLoad={(event) => setLoadedSize(event.source)}
        style={StyleSheet.absoluteFill}
      />
      {children}
      <View className="pointer-events-none absolute inset-0 rounded-lg border border-image-outline" />
    </View>
  );
};

export default CardImage;
