import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Chip from '../../../components/Chip';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { useTheme } from '../../../theme/useTheme';
import { joinNonEmpty } from '../../../utils/text';
import { describeEntry } from '../sectionForms';

const listOptions = ({ hidden }) => [
  { value: 'edit', label: 'Edit', icon: 'pencil-outline' },
  hidden
    ? { value: 'toggle', label: 'Show', icon: 'eye-outline' }
    : { value: 'toggle', label: 'Hide', icon: 'eye-off-outline' },
  { value: 'remove', label: 'Remove', icon: 'trash-can-outline' },
];

const SkillChip = ({ entry }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { showDialog } = useOverlays();
  const saveResumeEntry = useAppStore((state) => state.saveResumeEntry);
  const deleteResumeEntry = useAppStore((state) => state.deleteResumeEntry);
  const { title } = describeEntry(entry);
  const text = joinNonEmpty([title, entry.level], ' · ');

  const openMenu = async () => {
    const { id: entryId, resumeId } = entry;
    const choice = await showDialog(OptionDialog, { title, options: listOptions(entry) });
    if (choice === 'edit')
      navigation.navigate('ResumeEntry', { resumeId, sectionId: 'skill', entryId });
    if (choice === 'toggle') await saveResumeEntry({ ...entry, hidden: !entry.hidden });
    if (choice === 'remove') await deleteResumeEntry(entryId);
  };

  return (
    <Chip
      text={text}
      label={entry.hidden ? `${text}, hidden` : text}
      icon={entry.hidden ? 'eye-off-outline' : undefined}
      palette={
        entry.hidden
          ? { fill: colors.surface, text: colors.muted, border: colors.outline }
          : { fill: colors.background, text: colors.ink }
      }
      onPress={openMenu}
    />
  );
};

export default memo(SkillChip);
