import { createProjection, transformPoints } from './geometry';

/**
 * Returns `region` of `image` as an image with its own coordinates, without copying pixels.
 * Reads through any number of views resample the decoded photo once, and may exceed the view.
 */
export function createImageView(image, region) {
  const projection = createProjection(region, region.corners);
  const mapToSource = (points) => transformPoints(projection, points);
  return {
    width: region.width,
    height: region.height,
    mapToSource,
    readPixels: ({ corners, width, height }) =>
      image.readPixels({ corners: mapToSource(corners), width, height }),
  };
}
