import { createProjection, invertMatrix } from './geometry';
import { UnreadableImageError } from './UnreadableImageError';

// Values of Skia's enums. Importing them would load React Native.
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_NEAREST = 1;
const COLOR_TYPE_RGBA_8888 = 4;
const ALPHA_TYPE_UNPREMULTIPLIED = 3;
const IMAGE_FORMAT_JPEG = 3;

const WHITE = Float32Array.of(1, 1, 1, 1);
const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** Calls `operation(resource)` and then disposes of the Skia `resource`. */
function withResource(resource, operation) {
  try {
    return operation(resource);
  } finally {
    resource.dispose();
  }
}

function createSurface(skia, width, height) {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} pixels`);
  return surface;
}

/** Returns a copy of `encodedImage` that holds its own pixels. */
const rasterizeImage = (skia, encodedImage) =>
  withResource(createSurface(skia, encodedImage.width(), encodedImage.height()), (surface) => {
    surface.getCanvas().drawImage(encodedImage, 0, 0);
    return surface.makeImageSnapshot();
  });

function createImage(skia, skiaImage) {
  function drawRegion({ corners, width, height, keepsAlpha }, readSurface) {
    return withResource(createSurface(skia, width, height), (surface) => {
      const canvas = surface.getCanvas();
      canvas.clear(keepsAlpha ? TRANSPARENT : WHITE);
      canvas.concat(invertMatrix(createProjection({ width, height }, corners)));
      canvas.drawImageOptions(skiaImage, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_NEAREST);
      return readSurface(surface);
    });
  }

  function readPixels(region) {
    const { width, height } = region;
    const format = { colorType: COLOR_TYPE_RGBA_8888, alphaType: ALPHA_TYPE_UNPREMULTIPLIED };
    const data = drawRegion(region, (surface) =>
      surface.getCanvas().readPixels(0, 0, { width, height, ...format }),
    );
    return { data, width, height };
  }

  const encodeJpeg = (region, qualityPercent) =>
    drawRegion(region, (surface) =>
      withResource(surface.makeImageSnapshot(), (snapshot) =>
        snapshot.encodeToBytes(IMAGE_FORMAT_JPEG, qualityPercent),
      ),
    );

  return {
    width: skiaImage.width(),
    height: skiaImage.height(),
    readPixels,
    encodeJpeg,
    dispose: () => skiaImage.dispose(),
  };
}

/**
 * `decodeImage(bytes)` resolves to an image, with its EXIF orientation applied, that the caller
 * disposes of. The image's `readPixels` (RGBA) and `encodeJpeg` take a region,
 * {corners, width, height}: a quadrilateral of the image and the size that it is stretched to.
 * Transparent pixels and those outside the image are white, unless the region `keepsAlpha`.
 * Pass `isLarge` for an image that exceeds
 * Skia's cache, which would otherwise decode it again for every region.
 */
export function createImageProcessor({ skia }) {
  return {
    async decodeImage(bytes, { isLarge = false } = {}) {
      const skiaImage = withResource(skia.Data.fromBytes(bytes), (data) =>
        skia.Image.MakeImageFromEncoded(data),
      );
      if (!skiaImage) throw new UnreadableImageError();
      if (!isLarge) return createImage(skia, skiaImage);
      return createImage(
        skia,
        withResource(skiaImage, () => rasterizeImage(skia, skiaImage)),
      );
    },
  };
}
