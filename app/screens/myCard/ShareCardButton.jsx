import IconButton from '../../components/IconButton';
import { buildVCard, VCARD_MIME_TYPE } from '../../contacts/vCard';
import { useFileExport } from '../../modals/useFileExport';
import { createFileName } from '../../utils/fileNames';

/** Shares the whole profile as a .vcf file, including fields that the QR code omits. */
const ShareCardButton = ({ profile }) => {
  const { shareText } = useFileExport();
  const shareCard = () =>
    shareText({
      fileName: createFileName(profile.fullName, 'vcf'),
      text: buildVCard(profile),
      mimeType: VCARD_MIME_TYPE,
    });

  return (
    <IconButton
      icon="share-variant-outline"
      label="Share card"
      color="ink"
      size={24}
      onPress={shareCard}
      className="-mr-2"
    />
  );
};

export default ShareCardButton;
