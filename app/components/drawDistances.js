// How far beyond the screen a long list renders rows, in points. Until it is scrolled, it renders
// only enough for a screen reader to move to the next row, so that it appears quickly.
export const UNSCROLLED_DRAW_DISTANCE = 4;
export const DRAW_DISTANCE = 250;

/** FlashList's `overrideProps`. By default it fills the first screen two rows at a time. */
export const FIRST_DRAW_PROPS = { initialDrawBatchSize: 16 };
