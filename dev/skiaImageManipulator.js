import { fitSize } from '../app/scanning/geometry';

const JPEG_FORMAT = 3;
const LINEAR_FILTER = 1;
const LINEAR_MIPMAP = 2;
const DEFAULT_QUALITY = 0.9;

const drawTransformedImage = (skia, image, { crop, rotation = 0, maxSide = Infinity }) => {
  const region = crop ?? { x: 0, y: 0, width: image.width(), height: image.height() };
  const { width: scaledWidth, height: scaledHeight } = fitSize(region, maxSide);
  const isSideways = rotation % 180 !== 0;
  const surface = skia.Surface.Make(
    isSideways ? scaledHeight : scaledWidth,
    isSideways ? scaledWidth : scaledHeight,
  );
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('white'));
  canvas.translate(surface.width() / 2, surface.height() / 2);
  canvas.rotate(rotation, 0, 0);
  canvas.drawImageRectOptions(
    image,
    skia.XYWHRect(region.x, region.y, region.width, region.height),
    skia.XYWHRect(-scaledWidth / 2, -scaledHeight / 2, scaledWidth, scaledHeight),
    LINEAR_FILTER,
    LINEAR_MIPMAP,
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
      const uri = files.getCacheUri(`temporary/${createUuid()}.jpg`);
      const quality = Math.round((options.quality ?? DEFAULT_QUALITY) * 100);
      await files.writeBytes(uri, snapshot.encodeToBytes(JPEG_FORMAT, quality));
      return { uri, width: snapshot.width(), height: snapshot.height() };
    } finally {
      [snapshot, surface, image].forEach((resource) => resource.dispose());
    }
  },
});
