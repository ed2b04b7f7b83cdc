/** Color difference across two pixels, in 8-bit levels per channel, below which there is no edge. */
const MIN_EDGE_STRENGTH = 4;
export const CHANNEL_COUNT = 3;

const MIN_EDGE_ENERGY = CHANNEL_COUNT * MIN_EDGE_STRENGTH ** 2;
/** Two packed colors that agree in these bits differ by less than MIN_EDGE_STRENGTH in each channel. */
const SIGNIFICANT_COLOR_BITS = 0xfcfcfc;

/**
 * Returns the `indices` of the pixels whose squared color gradient reaches MIN_EDGE_ENERGY, and by
 * pixel their `energies` and the index step that crosses the edge. This loop visits every pixel, so
 * it reads packed colors and unrolls the three channels.
 */
function findGradients(colors, width, height) {
  const indices = [];
  const energies = new Int32Array(width * height);
  const crossSteps = new Int16Array(width * height);
  for (let y = 1; y < height - 1; y += 1) {
    const rowEnd = (y + 1) * width - 1;
    for (let index = y * width + 1; index < rowEnd; index += 1) {
      const left = colors[index - 1];
      const right = colors[index + 1];
      const above = colors[index - width];
      const below = colors[index + width];
      if ((((left ^ right) | (above ^ below)) & SIGNIFICANT_COLOR_BITS) === 0) continue;
      const redX = (right & 0xff) - (left & 0xff);
      const greenX = ((right >> 8) & 0xff) - ((left >> 8) & 0xff);
      const blueX = ((right >> 16) & 0xff) - ((left >> 16) & 0xff);
      const redY = (below & 0xff) - (above & 0xff);
      const greenY = ((below >> 8) & 0xff) - ((above >> 8) & 0xff);
      const blueY = ((below >> 16) & 0xff) - ((above >> 16) & 0xff);
      const energyX = redX * redX + greenX * greenX + blueX * blueX;
      const energyY = redY * redY + greenY * greenY + blueY * blueY;
      if (energyX + energyY < MIN_EDGE_ENERGY) continue;
      indices.push(index);
      energies[index] = energyX + energyY;
      crossSteps[index] = energyX > energyY ? 1 : width;
    }
  }
  return { indices, energies, crossSteps };
}

/** Stores the orientation of the Sobel color structure tensor at each of the `indices` of `edgeMap`. */
function storeOrientations({ width, indices, cosines, sines }, colors) {
  for (let member = 0; member < indices.length; member += 1) {
    const index = indices[member];
    const aboveLeft = colors[index - width - 1];
    const above = colors[index - width];
    const aboveRight = colors[index - width + 1];
    const left = colors[index - 1];
    const right = colors[index + 1];
    const belowLeft = colors[index + width - 1];
    const below = colors[index + width];
    const belowRight = colors[index + width + 1];
    let cosine = 0;
    let sine = 0;
    for (let shift = 0; shift < 24; shift += 8) {
      const mask = 0xff << shift;
      const falling = (belowRight & mask) - (aboveLeft & mask);
      const rising = (aboveRight & mask) - (belowLeft & mask);
      const gradientX = (falling + rising + 2 * ((right & mask) - (left & mask))) >> shift;
      const gradientY = (falling - rising + 2 * ((below & mask) - (above & mask))) >> shift;
      cosine += gradientY * gradientY - gradientX * gradientX;
      sine -= 2 * gradientX * gradientY;
    }
    const norm = Math.sqrt(cosine * cosine + sine * sine) || 1;
    cosines[index] = cosine / norm;
    sines[index] = sine / norm;
  }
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
  const colors = new Int32Array(data.buffer, data.byteOffset, pixelCount);
  const { indices: gradientIndices, energies, crossSteps } = findGradients(colors, width, height);
  const indices = [];
  const strengths = new Uint16Array(pixelCount);
  for (let member = 0; member < gradientIndices.length; member += 1) {
    const index = gradientIndices[member];
    const energy = energies[index];
    const step = crossSteps[index];
    if (energy <= energies[index - step] || energy < energies[index + step]) continue;
    indices.push(index);
    strengths[index] = Math.floor(Math.sqrt(energy / CHANNEL_COUNT));
  }
  const [cosines, sines] = [new Float32Array(pixelCount), new Float32Array(pixelCount)];
  const edgeMap = { data, width, height, indices, strengths, cosines, sines };
  storeOrientations(edgeMap, colors);
  return edgeMap;
}

/** The least dot product of two orientations of an edge map that differ by at most `degrees`. */
export const getMinAlignment = (degrees) => Math.cos((2 * degrees * Math.PI) / 180);

/** Maps a strength or contrast to the range from 0 to 1, and `halfValue` to 0.5. */
export const saturateValue = (value, halfValue) => value / (value + halfValue);
