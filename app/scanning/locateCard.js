import { detectCardCorners } from './edges/detectCardCorners';
import { fitSize, getFullFrameCorners, isConvex } from './geometry';

const clampValue = (value, maximum) => Math.min(Math.max(value, 0), maximum);

/** Returns the card's `corners` inside `image`: the full frame unless `hasDetectedEdges`. */
export function locateCard(image) {
  const { width, height } = image;
  const frameCorners = getFullFrameCorners(image);
  const corners = detectCardCorners({
    width,
    height,
    readPixels: (maxSide) =>
      image.readPixels({ corners: frameCorners, ...fitSize(image, maxSide) }),
  })?.map(([x, y]) => [clampValue(x, width), clampValue(y, height)]);
  const hasDetectedEdges = corners !== undefined && isConvex(corners);
  return { corners: hasDetectedEdges ? corners : frameCorners, hasDetectedEdges };
}
