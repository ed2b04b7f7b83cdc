import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../theme/useTheme';
import HintPill from '../HintPill';
import { getGuideFrame } from './getGuideFrame';

const RADIUS = 14;
const BRACKET_LENGTH = 28;
const HINT_GAP = 20;

/** Returns the path of the rounded corner at (x, y) whose arms point along `signX` and `signY`. */
function createCornerPath(x, y, signX, signY) {
  return `M${x} ${y + signY * BRACKET_LENGTH}V${y + signY * RADIUS}Q${x} ${y} ${x + signX * RADIUS} ${y}H${x + signX * BRACKET_LENGTH}`;
}

function createPaths({ x, y, width, height }, area) {
  const [right, bottom] = [x + width, y + height];
  const opening = `M${x} ${y + RADIUS}Q${x} ${y} ${x + RADIUS} ${y}H${right - RADIUS}Q${right} ${y} ${right} ${y + RADIUS}V${bottom - RADIUS}Q${right} ${bottom} ${right - RADIUS} ${bottom}H${x + RADIUS}Q${x} ${bottom} ${x} ${bottom - RADIUS}Z`;
  return {
    scrim: `M0 0H${area.width}V${area.height}H0Z${opening}`,
    brackets: [
      createCornerPath(x, y, 1, 1),
      createCornerPath(right, y, -1, 1),
      createCornerPath(right, bottom, -1, -1),
      createCornerPath(x, bottom, 1, -1),
    ].join(''),
  };
}

/** A card-shaped frame that helps to aim. It does not crop: edges are detected in the photo. */
const CardGuide = ({ minZoomFactor, hint }) => {
  const { colors } = useTheme();
  const [area, onAreaLayout] = useLayoutSize();
  const frame = getGuideFrame(area, minZoomFactor);
  const { width, height } = frame;
  const { scrim, brackets } = createPaths(frame, area);

  return (
    <View className="absolute inset-0" onLayout={onAreaLayout}>
      {width > 0 && (
        <Svg width={area.width} height={area.height} aria-hidden>
          <Path d={scrim} fill={colors.backdrop} fillOpacity={0.45} fillRule="evenodd" />
          <Rect {...frame} rx={RADIUS} fill="none" stroke={colors.onDark} strokeOpacity={0.6} />
          <Path
            d={brackets}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        </Svg>
      )}
      {hint && width > 0 && (
        <View className="absolute inset-x-0" style={{ top: frame.y + height + HINT_GAP }}>
          <HintPill text={hint} />
        </View>
      )}
    </View>
  );
};

export default CardGuide;
