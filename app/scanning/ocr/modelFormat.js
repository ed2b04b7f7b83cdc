// What the recognition models' builder and their callers agree on.

/** The height of the recognition model's input. */
export const LINE_HEIGHT_PX = 48;
/**
 * The input reaches these shares of a line's height above and below its box. The detector's box
 * follows the unaccented letters, so it cuts off the marks of capitals.
 */
export const TOP_PADDING = 0.1;
export const BOTTOM_PADDING = 0.04;
/** The input width that one time step of the outputs covers. */
export const STEP_WIDTH_PX = 8;
/** The number of most probable classes that the models output for each time step. */
export const CANDIDATE_COUNT = 4;

/** The CTC blank. */
export const BLANK = '\0';
/**
 * The class of all text outside a head's alphabet. It is never a candidate: the head outputs its
 * probability at each step as `unknownProbabilities`, beside its best reading within the alphabet.
 */
export const UNKNOWN = '\uFFFD';
/** The class of all Han characters and Hangul syllables, which the `cjk` model tells apart. */
export const CJK = '\uE010';

/** Returns the inputs of the models `detection` and `recognition` for RGBA pixels. */
export const createPixelInputs = ({ data, width, height }) => ({
  pixels: { type: 'uint8', data, dims: [1, height, width, 4] },
});
