import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { listInkLuminances } from './logoPlacement';

const SAMPLE_SIZE = { width: 64, height: 24 };
// A logo that cannot be analyzed is still shown whole, in a box of the usual shape.
const UNKNOWN_INK = { aspectRatio: 4, luminances: [] };
// An image file is never rewritten, so its URI identifies its content.
const inksByUri = new Map();

async function analyzeLogo({ files, imageProcessor }, uri) {
  const image = await imageProcessor.decodeImage(await files.readBytes(uri));
  try {
    const { width, height } = image;
    const corners = [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
    ];
    const { data } = image.readPixels({ corners, ...SAMPLE_SIZE, keepsAlpha: true });
    return { aspectRatio: width / height, luminances: listInkLuminances(data) };
  } finally {
    image.dispose();
  }
}

/**
 * Returns the logo in the file `uri` as { source, ink }, or null without a `uri`. `ink` is a
 * LogoInk, and undefined until the file has been analyzed.
 */
export function useLogo(uri) {
  const services = useServices();
  const [analyzed, setAnalyzed] = useState(null);
  const ink = analyzed?.uri === uri ? analyzed?.ink : inksByUri.get(uri);

  useEffect(() => {
    if (!uri || ink) return;
    analyzeLogo(services, uri)
      .catch(() => UNKNOWN_INK)
      .then((newInk) => {
        inksByUri.set(uri, newInk);
        setAnalyzed({ uri, ink: newInk });
      });
  }, [services, uri, ink]);

  return useMemo(
    () => (uri ? { source: services.files.getImageSource(uri), ink } : null),
    [services, uri, ink],
  );
}
