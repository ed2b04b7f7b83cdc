export const T = {
  side: 640,
  my: 0.8,
  mx: 0.8,
  sx: 1,
  minc: 0.5,
  ...JSON.parse(globalThis.process?.env?.TUNE ?? '{}'),
};
