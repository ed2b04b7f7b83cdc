import { createNodeServices } from '../node/createNodeServices';
import { scanAllCards, scanFile } from '../node/scanFile';

const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Undoes the downscaling of a large photo. */
async function getSourceCorners({ files, imageProcessor }, file, photo) {
  const source = await imageProcessor.decodeImage(await files.readBytes(file));
  source.dispose();
  return photo.corners.map(([x, y]) => [
    roundToTenth((x * source.width) / photo.width),
    roundToTenth((y * source.height) / photo.height),
  ]);
}

async function scanImage(services, file, isAll) {
  if ((await services.files.getSize(file)) === null) throw new Error('No such file');
  return isAll ? scanAllCards(services, file) : [await scanFile(services, file)];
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
    await services.textRecognizer.load();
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
