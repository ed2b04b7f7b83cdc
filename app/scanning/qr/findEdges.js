/** Brightness is red plus green, from 0 to 510. */
const MIN_CONTRAST = 36;
/** Compression and sharpening leave ripples of up to this share of an edge, this near to it. */
const MAX_RIPPLE_SHARE = 0.25;
const RIPPLE_DISTANCE_PX = 32;

/** Returns the position between two extremes at which the brightness crosses `level`. */
function findCrossing(data, start, stride, fromIndex, level) {
  let offset = start + fromIndex * stride;
  let previous = data[offset] + data[offset + 1] - level;
  for (let index = fromIndex; ; index += 1) {
    offset += stride;
    const current = data[offset] + data[offset + 1] - level;
    if (previous * current <= 0) return index + previous / (previous - current);
    previous = current;
  }
}

/** Returns the positions of the edges among `count` pixels from the byte offset `start`. */
export function findEdges(data, start, stride, count) {
  const edges = [];
  let isRising = true;
  let extreme = data[start] + data[start + 1];
  let extremeIndex = 0;
  let previousExtreme = extreme;
  let previousIndex = 0;
  for (let index = 1, offset = start + stride; index < count; index += 1, offset += stride) {
    const value = data[offset] + data[offset + 1];
    const retreat = isRising ? extreme - value : value - extreme;
    if (retreat > MIN_CONTRAST) {
      const swing = Math.abs(extreme - previousExtreme);
      if (retreat < MAX_RIPPLE_SHARE * swing && index - extremeIndex < RIPPLE_DISTANCE_PX) continue;
      if (swing > MIN_CONTRAST) {
        edges.push(
          findCrossing(data, start, stride, previousIndex, (extreme + previousExtreme) / 2),
        );
      }
      previousExtreme = extreme;
      previousIndex = extremeIndex;
      isRising = !isRising;
    } else if (retreat >= 0) {
      continue;
    }
    extreme = value;
    extremeIndex = index;
  }
  if (Math.abs(extreme - previousExtreme) > MIN_CONTRAST) {
    edges.push(findCrossing(data, start, stride, previousIndex, (extreme + previousExtreme) / 2));
  }
  return edges;
}
