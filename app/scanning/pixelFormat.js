// The layout of the RGBA data that `readPixels` returns.

export const BYTES_PER_PIXEL = 4;
export const GREEN_OFFSET = 1;
