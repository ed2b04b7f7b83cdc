import { createContext, useContext } from 'react';
import { View } from 'react-native';

/**
 * The scale transform above a face that is captured as an image, or null on the screen. A phone
 * rasterizes text, SVG and images at their layout size, so a transform alone would blur them.
 */
export const OversamplingContext = createContext(null);

/**
 * Shows `children`, which are laid out larger by the factor of OversamplingContext, at their normal
 * size on the center of the parent. At that size they fit into `width` and `height`.
 */
const Oversampled = ({ width, height, children }) => {
  const factor = useContext(OversamplingContext);
  return (
    <View
      className="absolute left-1/2 top-1/2 items-center justify-center"
      style={{
        width: width * factor,
        height: height * factor,
        marginLeft: (-width * factor) / 2,
        marginTop: (-height * factor) / 2,
        transform: [{ scale: 1 / factor }],
      }}
    >
      {children}
    </View>
  );
};

export default Oversampled;
