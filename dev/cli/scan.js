import { createNodeServices } from '../node/createNodeServices';
import { scanFile } from '../node/scanFile';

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

async function createScanRecord(services, file) {
  if ((await services.files.getSize(file)) === null) throw new Error('No such file');
  const { photo, scan, durationMs } = await scanFile(services, file);
  return {
    file,
    corners: await getSourceCorners(services, file, photo),
    lines: scan.lines,
    fields: scan.fields,
    flaggedFields: scan.flaggedFields,
    isReady: scan.isReady,
    durationMs: roundToTenth(durationMs),
  };
}

/** Prints one JSON line per image. Files that fail are reported after the others are scanned. */
export async function runCommand(imagePaths) {
  const services = await createNodeServices();
  const failures = [];
  try {
    await services.textRecognizer.load();
    for (const file of imagePaths) {
      try {
        console.log(JSON.stringify(await createScanRecord(services, file)));
      } catch (error) {
        failures.push(`${file}: ${error.message}`);
      }
    }
  } finally {
    await services.dispose();
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}
