import LinkButton from '../../../components/LinkButton';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import OptionDialog from '../../../modals/OptionDialog';
import { getPaperSize, PAPER_SIZES } from '../../../resumes/paperSizes';

const OPTIONS = [
  { value: 'a4', description: '210 × 297 mm, most countries' },
  { value: 'letter', description: '8.5 × 11 in, North America' },
].map((option) => ({ ...option, label: PAPER_SIZES[option.value].label, icon: 'file-outline' }));

const PaperSizeButton = ({ resume }) => {
  const { device } = useServices();
  const { showDialog } = useOverlays();
  const updateResume = useAppStore((state) => state.updateResume);
  const selectedValue = getPaperSize(resume, device.getRegionCode());
  const { label } = PAPER_SIZES[selectedValue];

  const choosePaperSize = async () => {
    const paperSize = await showDialog(OptionDialog, {
      title: 'Paper size',
      options: OPTIONS,
      selectedValue,
    });
    if (paperSize) await updateResume(resume.id, { paperSize });
  };

  return (
    <LinkButton
      icon="file-outline"
      label={label}
      aria-label={`Paper size, ${label}`}
      onPress={choosePaperSize}
      className="px-2.5"
    />
  );
};

export default PaperSizeButton;
