import IconButton from '../../components/IconButton';
import { buildVCard, VCARD_MIME_TYPE } from '../../contacts/vCard';
import { useServices } from '../../hooks/useServices';
import { createFileName } from '../../utils/fileNames';

/** Shares the whole profile as a .vcf file, including fields that the QR code omits. */
const ShareCardButton = ({ profile }) => {
  const { files, sharing } = useServices();

  const shareCard = async () => {
    const uri = files.getCacheUri(`shared/${createFileName(profile.fullName, 'vcf')}`);
    await files.writeText(uri, buildVCard(profile));
    await sharing.shareFile(uri, { mimeType: VCARD_MIME_TYPE, title: 'Share your card' });
  };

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
