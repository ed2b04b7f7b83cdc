import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Photo from '../../../components/Photo';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { expandBox } from '../../../scanning/geometry';
import { durationsMs } from '../../../theme/tokens';
import { getLinesBox, getRelativeBoxStyle, getZoomLayout } from './boxLayout';

const TIMING = { duration: durationsMs.transition };
const OUTLINE_MARGIN_FRACTION = 0.012;

const MovingCard = ({ layout: { left, top, width, height }, children }) => {
  const style = useAnimatedStyle(() => ({
    left: withTiming(left, TIMING),
    top: withTiming(top, TIMING),
    width: withTiming(width, TIMING),
    height: withTiming(height, TIMING),
  }));
  return <Animated.View style={[styles.card, style]}>{children}</Animated.View>;
};

/**
 * The image of `side` in a frame of `height`, with an outline around the lines at `lineIndexes`.
 * `zoom` is 'card' for all of it, 'context' for the lines and their neighbors, or 'line'.
 */
const CardZoom = ({ side, lineIndexes = [], zoom, height, hasOutline = true, label }) => {
  const { files } = useServices();
  const [{ width }, onFrameLayout] = useLayoutSize();
  const { cardImage } = side;
  const linesBox = getLinesBox(side.lines, lineIndexes);
  const box = linesBox && expandBox(linesBox, OUTLINE_MARGIN_FRACTION * cardImage.width);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-button bg-background"
      style={{ height }}
      onLayout={onFrameLayout}
    >
      {width > 0 && (
        <MovingCard layout={getZoomLayout({ width, height }, cardImage, box, zoom)}>
          <Photo
            source={files.getImageSource(cardImage.uri)}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
          {box && hasOutline && (
            <View
              className="rounded-lg border-2 border-focus bg-sweep"
              style={getRelativeBoxStyle(box, cardImage)}
            />
          )}
        </MovingCard>
      )}
      <View className="pointer-events-none absolute inset-0 rounded-button border border-divider" />
    </View>
  );
};

const styles = StyleSheet.create({ card: { position: 'absolute' } });

export default CardZoom;
