import { useMemo } from 'react';

import { useServices } from '../../../hooks/useServices';
import { layOutFace } from '../layout/layOutFace';
import { THEME_OPTIONS } from '../themes';
import { getCardContent } from './cardContent';
import { useLogo } from './useLogo';

/**
 * Returns what the faces draw for the own `card`: { theme, content, frontLayout }. `imageUris`
 * holds the file URIs { photo, logo } to show, by default those of the card's stored images.
 */
export function useCardFace(card, imageUris) {
  const { files } = useServices();
  const resolvePath = (path) => path && files.getDocumentUri(path);
  const photoUri = imageUris ? imageUris.photo : resolvePath(card.photoUri);
  const logo = useLogo(imageUris ? imageUris.logo : resolvePath(card.logoUri));
  const photo = useMemo(() => photoUri && files.getImageSource(photoUri), [files, photoUri]);

  return useMemo(() => {
    const theme = THEME_OPTIONS[card.theme].getTheme();
    const content = { ...getCardContent(card), photo, logo };
    return { theme, content, frontLayout: layOutFace(theme.arrange, content) };
  }, [card, photo, logo]);
}
