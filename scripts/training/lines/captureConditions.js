// Capture conditions describe how a line is printed, photographed and cropped. Lengths are in em
// unless their names end in Px; margins are fractions of the ink height.

const pickColors = (random, minContrast) => {
  const contrast = random.getNumber(minContrast, 230);
  const darkLevel = random.getNumber(0, 255 - contrast);
  const createColor = (level) => {
    const saturation = random.pickItem([4, 12, 45]);
    const offsets = [0, 1, 2].map(() => random.getNumber(-saturation, saturation));
    const meanOffset = 0.3 * offsets[0] + 0.59 * offsets[1] + 0.11 * offsets[2];
    return offsets.map((offset) => Math.max(0, Math.min(255, level + offset - meanOffset)));
  };
  const [dark, light] = [createColor(darkLevel), createColor(darkLevel + contrast)];
  const [inkColor, paperColor] = random.getBoolean(0.25) ? [light, dark] : [dark, light];
  return { inkColor, paperColor, contrast };
};

/** A sharp, well-lit photo or a scan. */
export const pickClearConditions = (random) => {
  const { contrast, ...colors } = pickColors(random, 110);
  return {
    ...colors,
    fontSizePx: random.getNumber(22, 44),
    blurPx: [random.getNumber(0.2, 0.8), random.getNumber(0.2, 0.8)],
    noiseLevel: contrast * random.getNumber(0, 0.04),
    shadowOpacity: 0,
    inkGamma: 1,
    jpegQuality: random.getInteger(70, 95),
    margins: {
      top: random.getNumber(0.08, 0.35),
      bottom: random.getNumber(0.05, 0.35),
      left: random.getNumber(0.03, 0.45),
      right: random.getNumber(0.03, 0.45),
    },
    horizontalScale: random.getNumber(0.8, 1.1),
    baselineDrift: 0,
    shear: 0,
    neighborDistances: [],
    ruleDistances: [],
    speckCount: 0,
  };
};

/** A handheld photo: small or blurred text, low contrast, shadows and an imprecise crop. */
export const pickPoorConditions = (random) => {
  const { contrast, ...colors } = pickColors(random, 40);
  const fontSizePx = 11 * 3.6 ** random.getNumber(0, 1);
  const pickBlur = () => random.getNumber(0.2, 0.055 * fontSizePx);
  const pickMargin = (min, max) => min + (max - min) * random.getNumber(0, 1) ** 1.6;
  const pickSide = (probability, min, max) =>
    random.getBoolean(probability) ? [random.getNumber(min, max)] : [];
  return {
    ...colors,
    fontSizePx,
    blurPx: [pickBlur(), pickBlur()],
    noiseLevel: contrast * random.getNumber(0, 0.13),
    shadowOpacity: random.getBoolean(0.4) ? random.getNumber(0, 0.5) : 0,
    inkGamma: random.getNumber(0.55, 1.15),
    jpegQuality: random.getInteger(35, 92),
    margins: {
      top: pickMargin(0.02, 0.6),
      bottom: pickMargin(-0.02, 0.6),
      left: pickMargin(-0.02, 0.9),
      right: pickMargin(-0.02, 0.9),
    },
    horizontalScale: random.getNumber(0.65, 1.15),
    baselineDrift: random.getNumber(-0.15, 0.15),
    shear: random.getNumber(-0.1, 0.1),
    neighborDistances: [...pickSide(0.4, -1.45, -1.08), ...pickSide(0.4, 1.08, 1.45)],
    ruleDistances: [...pickSide(0.03, -1.2, -0.95), ...pickSide(0.06, 0.12, 0.4)],
    speckCount: random.getBoolean(0.2) ? random.getInteger(5, 80) : 0,
  };
};

export const pickTrainingConditions = (random, clearShare) =>
  random.getBoolean(clearShare) ? pickClearConditions(random) : pickPoorConditions(random);
