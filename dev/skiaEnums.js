// Values of Skia's enums, whose module does not load under Node.
export const SKIA_ENUMS = {
  clipIntersect: 1,
  filterLinear: 1,
  formatJpeg: 3,
  formatPng: 4,
  mipmapLinear: 2,
  mipmapNearest: 1,
  styleStroke: 1,
  tileClamp: 0,
};
