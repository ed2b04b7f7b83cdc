/** Convolves `values` with a Gaussian along the axis whose neighbors are `stride` apart. */
const blurAxis = (values, sigma, stride) => {
  const radius = Math.ceil(2.5 * sigma);
  const kernel = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const kernelSum = kernel.reduce((sum, weight) => sum + weight);
  const blurred = new Float32Array(values.length);
  kernel.forEach((weight, kernelIndex) => {
    const shift = (kernelIndex - radius) * stride;
    const end = Math.min(values.length, values.length - shift);
    for (let index = Math.max(0, -shift); index < end; index += 1) {
      blurred[index] += (weight / kernelSum) * values[index + shift];
    }
  });
  return blurred;
};

/** Turns RGBA pixels whose alpha is the ink coverage into a blurred, shaded and noisy photo. */
export const simulatePhoto = (random, { data, width, height }, conditions) => {
  const { blurPx, inkColor, paperColor, noiseLevel, shadowOpacity, inkGamma } = conditions;
  const sharpCoverage = new Float32Array(width * height).map((_, index) => data[4 * index + 3]);
  const coverage = blurAxis(blurAxis(sharpCoverage, blurPx[0], 1), blurPx[1], width);
  const inkByCoverage = Float32Array.from({ length: 256 }, (_, level) => (level / 255) ** inkGamma);
  const shadowStart = random.getNumber(0, width);
  const shadowLength = random.getNumber(-0.6, 0.6) * width;
  const photo = new Uint8ClampedArray(data.length).fill(255);
  for (let index = 0; index < coverage.length; index += 1) {
    const shade = Math.max(0, Math.min(1, ((index % width) - shadowStart) / shadowLength));
    const ink = inkByCoverage[Math.round(coverage[index])];
    const noise = random.getNumber(-noiseLevel, noiseLevel);
    for (let channel = 0; channel < 3; channel += 1) {
      const level = paperColor[channel] + ink * (inkColor[channel] - paperColor[channel]);
      photo[4 * index + channel] = level * (1 - shadowOpacity * shade) + noise;
    }
  }
  return { data: new Uint8Array(photo.buffer), width, height };
};
