import { createCardScanner } from '../../app/scanning/cardScanner';
import { createNodeServices } from '../node/createNodeServices';

export async function runCommand(imagePaths) {
  const services = await createNodeServices();
  try {
    await services.textRecognizer.load();
    const scanner = createCardScanner(services);
    for (const file of imagePaths) {
      const startTime = performance.now();
      const photo = await scanner.preparePhoto(file);
      const { lines, fields } = await scanner.readCard(photo);
      const durationMs = Math.round(performance.now() - startTime);
      console.log(JSON.stringify({ file, corners: photo.corners, lines, fields, durationMs }));
    }
  } finally {
    await services.dispose();
  }
}
