import { useServices } from './useServices';

/** Returns a function that writes `text` to a temporary file and opens the share sheet for it. */
export function useTextFileSharing() {
  const { device, files, sharing } = useServices();

  return async ({ fileName, text, mimeType }) => {
    // The receiving app may read the file later, so each share has its own directory.
    const uri = files.getCacheUri(`shared/${device.createUuid()}/${fileName}`);
    await files.writeText(uri, text);
    await sharing.shareFile(uri, { mimeType, title: fileName });
  };
}
