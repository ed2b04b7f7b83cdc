import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import OptionDialog from '../../../modals/OptionDialog';
import { useTheme } from '../../../theme/useTheme';
import { formatCount } from '../../../utils/text';
import NameDialog from '../NameDialog';
import SkillChip from './SkillChip';

const MENU_OPTIONS = [
  { value: 'rename', label: 'Rename group', icon: 'rename-outline' },
  { value: 'delete', label: 'Delete group', icon: 'trash-can-outline' },
];

/** One group of `groupSkills`. It shows `children` while `isAdding`, and otherwise an Add chip. */
const SkillGroup = ({
  resumeId,
  group: { name, entries },
  isAdding,
  onStartAdding,
  onRename,
  children,
}) => {
  const { colors } = useTheme();
  const { showDialog, confirm } = useOverlays();
  const renameSkillGroup = useAppStore((state) => state.renameSkillGroup);
  const deleteSkillGroup = useAppStore((state) => state.deleteSkillGroup);
  const title = name || 'No group';

  const renameGroup = () =>
    showDialog(NameDialog, {
      title: 'Rename group',
      label: 'Name',
      name,
      placeholder: 'No group',
      onSave: async (newName) => {
        await renameSkillGroup(resumeId, name, newName);
        onRename(newName);
      },
    });

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${formatCount(entries.length, 'skill')}?`,
      message: 'This can’t be undone.',
    });
    if (isConfirmed) await deleteSkillGroup(resumeId, name);
  };

  const openMenu = async () => {
    const choice = await showDialog(OptionDialog, { title, options: MENU_OPTIONS });
    if (choice === 'rename') await renameGroup();
    if (choice === 'delete') await confirmDeletion();
  };

  return (
    <Surface className="pb-2 pl-4 pr-2">
      <View className="min-h-11 flex-row items-center">
        <AppText
          variant="rowTitle"
          role="heading"
          color={name ? 'ink' : 'secondary'}
          className="flex-1 py-2"
        >
          {title}
        </AppText>
        {entries.length > 0 && (
          <IconButton icon="dots-horizontal" label={`More for ${title}`} onPress={openMenu} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-1.5 pr-2">
        {entries.map((entry) => (
          <SkillChip key={entry.id} entry={entry} />
        ))}
        {!isAdding && (
          <Chip
            text="Add"
            label={`Add to ${title}`}
            icon="plus"
            palette={{ fill: colors.surface, text: colors.accent, border: colors.outline }}
            onPress={onStartAdding}
          />
        )}
      </View>
      {isAdding && children}
    </Surface>
  );
};

export default SkillGroup;
