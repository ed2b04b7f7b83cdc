import { moveToTemporaryDirectory } from './temporaryFiles';

export const viewCapture = {
  /** Resolves to the URI of a temporary PNG file of the mounted `view`, in the screen's pixels. */
  capturePng: async (view) => {
    // The import waits for the first capture.
    const { captureRef } = require('react-native-view-shot');
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path without a scheme.
    return moveToTemporaryDirectory(location.replace(/^\//, 'file:///'));
  },
};
