import { createProjection, getFullFrameCorners, getSize, invertMatrix } from './geometry';
import { UnreadableImageError } from './UnreadableImageError';

// Values of Skia's enums. Importing them would load React Native.
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_NONE = 0;
const COLOR_TYPE_RGBA_8888 = 4;
const ALPHA_TYPE_PREMULTIPLIED = 2;
const IMAGE_FORMAT_JPEG = 3;

const WHITE = Float32Array.of(1, 1, 1, 1);

/** Calls `operation(resource)` and then disposes of the Skia `resource`. */
function withResource(resource, operation) {
  try {
    return operation(resource);
  } finally {
    resource.dispose();
  }
}

/**
 * Decodes, scales and warps images with Skia. All methods are synchronous.
 *
 * A region is {corners, width, height}: a quadrilateral of the image and the size of the rectangle
 * that it is stretched to.
 */
export function createImageProcessor({ skia }) {
  function drawRegion(skiaImage, { corners, width, height }, readSurface) {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Cannot allocate a ${width} × ${height} surface`);
    return withResource(surface, () => {
      const canvas = surface.getCanvas();
      canvas.clear(WHITE);
      canvas.concat(invertMatrix(createProjection({ width, height }, corners)));
      canvas.drawImageOptions(skiaImage, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE);
      return readSurface(surface);
    });
  }

  function createImage(skiaImage) {
    const size = { width: skiaImage.width(), height: skiaImage.height() };
    const levels = [skiaImage];

    function getLevel(levelIndex) {
      while (levels.length <= levelIndex) {
        const previous = levels[levels.length - 1];
        const previousSize = { width: previous.width(), height: previous.height() };
        const region = {
          corners: getFullFrameCorners(previousSize),
          width: Math.ceil(previousSize.width / 2),
          height: Math.ceil(previousSize.height / 2),
        };
        levels.push(drawRegion(previous, region, (surface) => surface.makeImageSnapshot()));
      }
      return levels[levelIndex];
    }

    function sampleRegion(region, readSurface) {
      const sourceSize = getSize(region.corners);
      const reduction = Math.min(
        sourceSize.width / region.width,
        sourceSize.height / region.height,
      );
      const level = getLevel(Math.max(0, Math.floor(Math.log2(reduction))));
      const corners = region.corners.map(([x, y]) => [
        (x * level.width()) / size.width,
        (y * level.height()) / size.height,
      ]);
      return drawRegion(level, { ...region, corners }, readSurface);
    }

    return {
      ...size,
      readPixels: ({ corners, width, height }) =>
        sampleRegion({ corners, width, height }, (surface) => {
          const data = surface.getCanvas().readPixels(0, 0, {
            width,
            height,
            colorType: COLOR_TYPE_RGBA_8888,
            alphaType: ALPHA_TYPE_PREMULTIPLIED,
          });
          return { data, width, height };
        }),
      encodeJpeg: (region, quality) =>
        sampleRegion(region, (surface) =>
          withResource(surface.makeImageSnapshot(), (snapshot) =>
            snapshot.encodeToBytes(IMAGE_FORMAT_JPEG, quality),
          ),
        ),
      dispose: () => levels.splice(0).forEach((level) => level.dispose()),
    };
  }

  return {
    async decodeImage(bytes) {
      const skiaImage = withResource(skia.Data.fromBytes(bytes), (data) =>
        skia.Image.MakeImageFromEncoded(data),
      );
      if (!skiaImage) throw new UnreadableImageError();
      return createImage(skiaImage);
    },
  };
}
