import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import Photo from '../../../components/Photo';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { getBoundingBox, getFullFrameCorners } from '../../../scanning/geometry';
import { useTheme } from '../../../theme/useTheme';
import CornerHandle, { HANDLE_SIZE } from './CornerHandle';
import Magnifier from './Magnifier';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Centers the photo and the corners outside it in `area`, with room for a handle on every side. */
function fitPhoto(photo, bounds, area) {
  const scale = Math.min(
    (area.width - HANDLE_SIZE) / bounds.width,
    (area.height - HANDLE_SIZE) / bounds.height,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  return {
    scale,
    width,
    height,
    left: (area.width - scale * bounds.width) / 2 - scale * bounds.x,
    top: (area.height - scale * bounds.height) / 2 - scale * bounds.y,
    areaWidth: area.width,
  };
}

function createOutlinePath(corners, scale) {
  'worklet';
  return `M${corners.map(([x, y]) => `${x * scale} ${y * scale}`).join('L')}Z`;
}

/**
 * The photo with the draggable outline at `corners`, if any, and the fixed ones of `otherCards`. A
 * drag runs on the UI thread and reports when it ends.
 */
const CropCanvas = ({ photo, corners: outline, otherCards = [], renderControls, onChange }) => {
  const { colors } = useTheme();
  const { files } = useServices();
  const [area, onAreaLayout] = useLayoutSize();
  const corners = useSharedValue(outline ?? photo.corners);
  const activeIndex = useSharedValue(-1);
  const [bounds] = useState(() =>
    getBoundingBox([...getFullFrameCorners(photo), ...photo.corners]),
  );
  const layout = fitPhoto(photo, bounds, area);
  const { scale, width, height, left, top } = layout;
  const viewBox = [bounds.x, bounds.y, bounds.width, bounds.height].map((value) => value * scale);
  const source = files.getImageSource(photo.imageUri);

  useEffect(() => {
    if (outline) corners.set(outline);
  }, [corners, outline]);

  const hasOutline = outline !== undefined;
  const createOtherPath = (isDropped) =>
    otherCards
      .filter((card) => card.isDropped === isDropped)
      .map((card) => createOutlinePath(card.corners, scale))
      .join('');
  const [keptPath, droppedPath] = [false, true].map(createOtherPath);
  const path = useDerivedValue(
    () => `M0 0${keptPath}${hasOutline ? createOutlinePath(corners.get(), scale) : ''}`,
  );
  const outlineProps = useAnimatedProps(() => ({ d: path.get() }));
  const scrimProps = useAnimatedProps(() => ({ d: `M0 0H${width}V${height}H0Z${path.get()}` }));

  return (
    <View testID="crop-canvas" className="flex-1" onLayout={onAreaLayout}>
      {scale > 0 && (
        <>
          <View className="absolute" style={{ left, top, width, height }}>
            <Photo source={source} label="Your photo" style={StyleSheet.absoluteFill} />
            <Svg
              width={viewBox[2]}
              height={viewBox[3]}
              viewBox={viewBox.join(' ')}
              aria-hidden
              style={{ position: 'absolute', left: viewBox[0], top: viewBox[1] }}
            >
              <AnimatedPath
                animatedProps={scrimProps}
                fill={colors.backdrop}
                fillOpacity={0.45}
                fillRule="evenodd"
              />
              <AnimatedPath
                animatedProps={outlineProps}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {droppedPath !== '' && (
                <Path
                  d={droppedPath}
                  fill={colors.backdrop}
                  fillOpacity={0.4}
                  stroke={colors.onDark}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
              )}
            </Svg>
          </View>
          {renderControls?.(layout)}
          {outline?.map((_, index) => (
            <CornerHandle
              key={index}
              index={index}
              corners={corners}
              activeIndex={activeIndex}
              imageSize={{ width: photo.width, height: photo.height }}
              layout={layout}
              onChange={onChange}
            />
          ))}
          <Magnifier source={source} corners={corners} activeIndex={activeIndex} layout={layout} />
        </>
      )}
    </View>
  );
};

export default CropCanvas;
