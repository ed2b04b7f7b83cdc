import Button from '../../../components/Button';
import { omitExcludedDetails } from '../../../contacts/sharedDetails';
import { buildVCard, VCARD_MIME_TYPE } from '../../../contacts/vCard';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { useFileExport } from '../../../modals/useFileExport';
import { createSharedFileUri } from '../../../utils/cacheDirectories';
import { createFileName } from '../../../utils/fileNames';
import ShareDialog from './ShareDialog';

/** Shares `card` as a .vcf file or an image. The file also has what a full QR code omits. */
const ShareButton = ({ card, face, payload }) => {
  const services = useServices();
  const { showDialog } = useOverlays();
  const { shareFile, shareText } = useFileExport();

  const shareContactFile = () =>
    shareText({
      fileName: createFileName(card.fullName, 'vcf'),
      text: buildVCard(omitExcludedDetails(card)),
      mimeType: VCARD_MIME_TYPE,
    });

  async function shareImage({ imageUri, nameSuffix }) {
    const uri = createSharedFileUri(services, createFileName(card.fullName, 'png', nameSuffix));
    await services.files.move(imageUri, uri);
    await shareFile(uri, { mimeType: 'image/png' });
  }

  async function shareCard() {
    const answer = await showDialog(ShareDialog, { card, face, payload });
    if (answer) await (answer.imageUri ? shareImage(answer) : shareContactFile());
  }

  return (
    <Button
      label="Share"
      aria-label="Share card"
      icon="export-variant"
      variant="secondary"
      onPress={shareCard}
    />
  );
};

export default ShareButton;
