import { loadVocabulary } from '../../app/scanning/fields/classifyLines';
import { inspectJpeg } from '../../app/scanning/inspectJpeg';
import { yieldToEventLoop } from '../../app/utils/timeSlices';
import { createNodeServices } from '../node/createNodeServices';
import { scanAllCards, scanFile } from '../node/scanFile';

const roundToTenth = (value) => Math.round(value * 10) / 10;

async function readImageSize({ files, imageProcessor }, file) {
  const bytes = await files.readBytes(file);
  const jpeg = inspectJpeg(bytes);
  if (jpeg) return jpeg;
  const image = await imageProcessor.decodeImage(bytes);
  image.dispose();
  return image;
}

// Unlike the width, it does not depend on the EXIF orientation.
const getLongerSide = ({ width, height }) => Math.max(width, height);

/** Undoes the downscaling of a large photo. */
async function getSourceCorners(services, file, photo) {
  const scale = getLongerSide(await readImageSize(services, file)) / getLongerSide(photo);
  return photo.corners.map((corner) => corner.map((value) => roundToTenth(value * scale)));
}

async function scanImage(services, file, isAll) {
  if ((await services.files.getSize(file)) === null) throw new Error('No such file');
  const options = { skipsCardImage: true };
  return isAll ? scanAllCards(services, file, options) : [await scanFile(services, file, options)];
}

async function createScanRecord(services, file, { photo, scan, durationMs }) {
  return {
    file,
    corners: await getSourceCorners(services, file, photo),
    lines: scan.lines,
    qrCodes: scan.qrCodes,
    fields: scan.fields,
    flaggedFields: scan.flaggedFields,
    isReady: scan.isReady,
    durationMs: roundToTenth(durationMs),
  };
}

/**
 * Prints one JSON line per image, or with `--all` per card. Files that fail are reported after the
 * others are scanned.
 */
export async function runCommand(commandArguments) {
  const isAll = commandArguments.includes('--all');
  const imagePaths = commandArguments.filter((argument) => argument !== '--all');
  if (imagePaths.length === 0) throw new Error('Usage: scan [--all] IMAGE…');
  const services = await createNodeServices();
  const failures = [];
  try {
    // The word lists are indexed while the inference threads load the models.
    await Promise.all([services.textRecognizer.load(), yieldToEventLoop().then(loadVocabulary)]);
    for (const file of imagePaths) {
      try {
        for (const result of await scanImage(services, file, isAll)) {
          console.log(JSON.stringify(await createScanRecord(services, file, result)));
        }
      } catch (error) {
        failures.push(`${file}: ${error.message}`);
      }
    }
  } finally {
    await services.dispose();
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}
