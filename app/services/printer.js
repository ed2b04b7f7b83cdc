import { printAsync, printToFileAsync } from 'expo-print';

import { moveToTemporaryDirectory } from './temporaryFiles';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';
// Without it, Android applies the system font scale to the document.
const TEXT_ZOOM_PERCENT = 100;

export const printer = {
  renderPdf: async ({ html, width, height }) => {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    return { uri: await moveToTemporaryDirectory(uri) };
  },
  /** Android resolves at once and reads the file later, so the caller must keep the file. */
  printPdf: async (uri) => {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== IOS_CANCELLATION_CODE) throw error;
    }
  },
};
