import { fitSize } from '../app/scanning/geometry';
import { SKIA_ENUMS } from './skiaEnums';

const DEFAULT_QUALITY = 0.9;

const drawTransformedImage = (skia, image, { format, rotation = 0, maxSide = Infinity }) => {
  const size = { width: image.width(), height: image.height() };
  const { width: scaledWidth, height: scaledHeight } = fitSize(size, maxSide);
  const isSideways = rotation % 180 !== 0;
  const surface = skia.Surface.Make(
    isSideways ? scaledHeight : scaledWidth,
    isSideways ? scaledWidth : scaledHeight,
  );
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(format === 'png' ? 'transparent' : 'white'));
  canvas.translate(surface.width() / 2, surface.height() / 2);
  canvas.rotate(rotation, 0, 0);
  canvas.drawImageRectOptions(
    image,
    skia.XYWHRect(0, 0, size.width, size.height),
    skia.XYWHRect(-scaledWidth / 2, -scaledHeight / 2, scaledWidth, scaledHeight),
    SKIA_ENUMS.filterLinear,
    SKIA_ENUMS.mipmapNearest,
  );
  return surface;
};

/** Stands in for expo-image-manipulator in Node and in the browser, using CanvasKit. */
export const createSkiaImageManipulator = ({ loadSkia, files, createUuid }) => ({
  transformImage: async (sourceUri, options = {}) => {
    const skia = await loadSkia();
    const data = skia.Data.fromBytes(await files.readBytes(sourceUri));
    const image = skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new Error(`Cannot decode the image at ${sourceUri}`);

    const surface = drawTransformedImage(skia, image, options);
    const snapshot = surface.makeImageSnapshot();
    try {
      const isPng = options.format === 'png';
      const encoding = isPng ? SKIA_ENUMS.formatPng : SKIA_ENUMS.formatJpeg;
      const uri = files.getCacheUri(`temporary/${createUuid()}.${isPng ? 'png' : 'jpg'}`);
      const quality = Math.round((options.quality ?? DEFAULT_QUALITY) * 100);
      await files.writeBytes(uri, snapshot.encodeToBytes(encoding, quality));
      return { uri, width: snapshot.width(), height: snapshot.height() };
    } finally {
      [snapshot, surface, image].forEach((resource) => resource.dispose());
    }
  },
});
