import { useState } from 'react';
import { View } from 'react-native';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' };

/**
 * Scales its children down to `width`. Text that would need less than `minScale` is truncated.
 * Unlike `adjustsFontSizeToFit`, this gives the same result on every platform, and several lines
 * share one scale.
 */
const FitToWidth = ({ width, align = 'left', minScale = 0.65, style, children }) => {
  const [contentWidth, setContentWidth] = useState(null);
  const alignItems = FLEX_ALIGNMENTS[align];
  const contentStyle = {
    alignItems,
    maxWidth: '100%',
    opacity: contentWidth === null ? 0 : 1,
    transformOrigin: align,
    transform: [{ scale: contentWidth > width ? width / contentWidth : 1 }],
  };

  return (
    <View style={[{ width, alignItems }, style]}>
      <View style={{ width: width / minScale, alignItems }}>
        <View
          style={contentStyle}
          onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
        >
          {children}
        </View>
      </View>
    </View>
  );
};

export default FitToWidth;
