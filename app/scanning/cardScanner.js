import pLimit from 'p-limit';
import { detectCardCorners } from './edges/detectCardCorners';
import { classifyLines } from './fields/classifyLines';
import { fitSize, getFullFrameCorners, getSize, shiftCorners } from './geometry';
import { createImageView } from './imageView';
import { findTopLeftIndex, layOutLines } from './layOutLines';
import { UnreadableImageError } from './UnreadableImageError';

const PHOTO_MAX_SIDE_PX = 2560;
const PHOTO_QUALITY = 0.92;
const CARD_MAX_SIDE_PX = 1200;
const CARD_QUALITY_PERCENT = 82;

export function createCardScanner({
  files,
  imageManipulator,
  imageProcessor,
  textRecognizer,
  device,
}) {
  const serialize = pLimit(1);

  async function withImage(uri, operation) {
    const image = await imageProcessor.decodeImage(await files.readBytes(uri));
    try {
      return await operation(image);
    } finally {
      image.dispose();
    }
  }

  async function preparePhoto(sourceUri) {
    const { uri, width, height } = await imageManipulator
      .transformImage(sourceUri, { maxSide: PHOTO_MAX_SIDE_PX, quality: PHOTO_QUALITY })
      .catch((cause) => {
        throw new UnreadableImageError({ cause });
      });
    const frame = getFullFrameCorners({ width, height });
    const corners = await withImage(uri, (image) =>
      detectCardCorners({
        width,
        height,
        readPixels: (maxSide) => image.readPixels({ corners: frame, ...fitSize(image, maxSide) }),
      }),
    );
    return {
      imageUri: uri,
      width,
      height,
      corners: corners ?? frame,
      hasDetectedEdges: corners !== null,
    };
  }

  async function rotatePhoto(photo) {
    const { uri, width, height } = await imageManipulator.transformImage(photo.imageUri, {
      rotation: 90,
      quality: PHOTO_QUALITY,
    });
    const corners = shiftCorners(photo.corners, 3).map(([x, y]) => [photo.height - y, x]);
    return { ...photo, imageUri: uri, width, height, corners };
  }

  const readCard = ({ imageUri, corners }) =>
    withImage(imageUri, async (image) => {
      const view = createImageView(image, { corners, ...getSize(corners) });
      const recognizedLines = await textRecognizer.recognize(view);
      const topLeftIndex = findTopLeftIndex(recognizedLines);
      const uprightCorners = shiftCorners(corners, topLeftIndex);
      const cardSize = fitSize(getSize(uprightCorners), CARD_MAX_SIDE_PX);
      const lines = layOutLines(recognizedLines, { sourceSize: view, topLeftIndex, cardSize });
      const uri = files.getCacheUri(`temporary/${device.createUuid()}.jpg`);
      await files.writeBytes(
        uri,
        image.encodeJpeg({ corners: uprightCorners, ...cardSize }, CARD_QUALITY_PERCENT),
      );
      return { cardImage: { uri, ...cardSize }, lines, ...classifyLines(lines) };
    });

  return { preparePhoto, rotatePhoto, readCard: (photo) => serialize(() => readCard(photo)) };
}
