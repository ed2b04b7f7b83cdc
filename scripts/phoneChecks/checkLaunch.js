import { exportBundles, PLATFORMS, readExportedFile, readExportedJson } from './exportBundles';
import { launchBundle } from './launchBundle';

const FIRST_SCREEN_TEXT = 'No contacts yet';

async function checkLaunch() {
  exportBundles(['--no-bytecode']);
  for (const platform of PLATFORMS) {
    const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
    const code = readExportedFile(bundle).toString();
    await launchBundle({ code, platform, expectedText: FIRST_SCREEN_TEXT });
    console.log(`The ${platform} bundle renders its first screen`);
  }
}

// Node exits with 1 on a rejection, also on one that the bundle leaves unhandled.
checkLaunch();
