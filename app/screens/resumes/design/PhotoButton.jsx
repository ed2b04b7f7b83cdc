import Chip from '../../../components/Chip';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useServices } from '../../../hooks/useServices';
import OptionDialog from '../../../modals/OptionDialog';

const OPTIONS = [
  { value: 'replace', label: 'Choose another photo', icon: 'image-outline' },
  { value: 'remove', label: 'Remove photo', icon: 'trash-can-outline' },
];

const PhotoButton = ({ resume }) => {
  const { files } = useServices();
  const { showDialog } = useOverlays();
  const { pickPhoto, isLoading } = usePhotoPicker();
  const setResumePhoto = useAppStore((state) => state.setResumePhoto);

  const choosePhoto = async () => {
    const imageUri = await pickPhoto();
    if (!imageUri) return;
    try {
      await setResumePhoto(resume.id, imageUri);
    } finally {
      await files.remove(imageUri);
    }
  };

  const changePhoto = async () => {
    const action = await showDialog(OptionDialog, { title: 'Photo', options: OPTIONS });
    if (action === 'replace') await choosePhoto();
    if (action === 'remove') await setResumePhoto(resume.id, null);
  };

  return (
    <Chip
      text="Photo"
      label={resume.photoUri ? 'Change photo' : 'Add photo'}
      icon={resume.photoUri ? 'account-circle' : 'plus'}
      aria-busy={isLoading}
      onPress={resume.photoUri ? changePhoto : choosePhoto}
    />
  );
};

export default PhotoButton;
