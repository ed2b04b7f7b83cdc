/** Color difference across two pixels, in 8-bit levels per channel, below which there is no edge. */
const MIN_EDGE_STRENGTH = 4;
export const CHANNEL_COUNT = 3;
export const BYTES_PER_PIXEL = 4;

/**
 * Returns each pixel's squared color gradient, and the index step that crosses an edge there. The
 * three channels are unrolled because this loop is the detector's largest cost.
 */
function computeGradientEnergies({ data, width, height }) {
  const energies = new Int32Array(width * height);
  const crossSteps = new Int16Array(width * height);
  const stride = width * BYTES_PER_PIXEL;
  for (let y = 1; y < height - 1; y += 1) {
    const rowEnd = (y + 1) * width - 1;
    for (let index = y * width + 1; index < rowEnd; index += 1) {
      const offset = index * BYTES_PER_PIXEL;
      const above = offset - stride;
      const below = offset + stride;
      const redX = data[offset + 4] - data[offset - 4];
      const greenX = data[offset + 5] - data[offset - 3];
      const blueX = data[offset + 6] - data[offset - 2];
      const redY = data[below] - data[above];
      const greenY = data[below + 1] - data[above + 1];
      const blueY = data[below + 2] - data[above + 2];
      const energyX = redX * redX + greenX * greenX + blueX * blueX;
      const energyY = redY * redY + greenY * greenY + blueY * blueY;
      energies[index] = energyX + energyY;
      crossSteps[index] = energyX > energyY ? 1 : width;
    }
  }
  return { energies, crossSteps };
}

/** Stores the orientation of the Sobel color structure tensor at `index`. */
function storeOrientation({ data, width, cosines, sines }, index) {
  const stride = width * BYTES_PER_PIXEL;
  const start = index * BYTES_PER_PIXEL;
  let cosine = 0;
  let sine = 0;
  for (let offset = start; offset < start + CHANNEL_COUNT; offset += 1) {
    const above = offset - stride;
    const below = offset + stride;
    const falling = data[below + 4] - data[above - 4];
    const rising = data[above + 4] - data[below - 4];
    const gradientX = falling + rising + 2 * (data[offset + 4] - data[offset - 4]);
    const gradientY = falling - rising + 2 * (data[below] - data[above]);
    cosine += gradientY * gradientY - gradientX * gradientX;
    sine -= 2 * gradientX * gradientY;
  }
  const norm = Math.sqrt(cosine * cosine + sine * sine) || 1;
  cosines[index] = cosine / norm;
  sines[index] = sine / norm;
}

/**
 * Finds the one-pixel-wide color edges of an RGBA image.
 *
 * `indices` lists the edge pixels, and `strengths` is 0 elsewhere. `cosines` and `sines` describe
 * twice the angle of the edge, so that opposite directions are equal and a dot product compares two
 * orientations.
 */
export function computeEdgeMap(pixels) {
  const { data, width, height } = pixels;
  const pixelCount = width * height;
  const { energies, crossSteps } = computeGradientEnergies(pixels);
  const minEnergy = CHANNEL_COUNT * MIN_EDGE_STRENGTH ** 2;
  const edgeMap = {
    data,
    width,
    height,
    indices: [],
    strengths: new Uint16Array(pixelCount),
    cosines: new Float32Array(pixelCount),
    sines: new Float32Array(pixelCount),
  };
  for (let index = width; index < pixelCount - width; index += 1) {
    const energy = energies[index];
    if (energy < minEnergy) continue;
    const step = crossSteps[index];
    if (energy <= energies[index - step] || energy < energies[index + step]) continue;
    edgeMap.indices.push(index);
    edgeMap.strengths[index] = Math.sqrt(energy / CHANNEL_COUNT);
    storeOrientation(edgeMap, index);
  }
  return edgeMap;
}

/** The least dot product of two orientations of an edge map that differ by at most `degrees`. */
export const getMinAlignment = (degrees) => Math.cos((2 * degrees * Math.PI) / 180);

/** Maps a strength or contrast to the range from 0 to 1, and `halfValue` to 0.5. */
export const saturateValue = (value, halfValue) => value / (value + halfValue);
