import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import TagPickerDialog from '../../../modals/TagPickerDialog';
import { describeContacts } from '../describeContacts';
import { useAddressBookExport } from '../useAddressBookExport';
import { useContactDeletion } from '../useContactDeletion';
import { useContactFileExport } from '../useContactFileExport';

const SelectionActions = ({ selection }) => {
  const { showDialog, showSuccess } = useOverlays();
  const updateContacts = useAppStore((state) => state.updateContacts);
  const { addToPhone } = useAddressBookExport();
  const exportContacts = useContactFileExport();
  const deleteContacts = useContactDeletion();
  const isDisabled = selection.contacts.length === 0;

  const addTag = async (contacts) => {
    const tag = await showDialog(TagPickerDialog);
    if (!tag) return false;
    const untaggedIds = contacts
      .filter(({ tagIds }) => !tagIds.includes(tag.id))
      .map(({ id }) => id);
    await updateContacts(untaggedIds, ({ tagIds }) => ({ tagIds: [...tagIds, tag.id] }));
    showSuccess(`Tagged ${describeContacts(contacts)} “${tag.name}”`);
    return true;
  };

  const runAction = async (action) => {
    if (await action(selection.contacts)) selection.exitSelection();
  };

  const buttons = [
    { label: 'Add tag', icon: 'tag-plus-outline', action: addTag },
    { label: 'Add to phone', icon: 'account-plus-outline', action: addToPhone },
    { label: 'Export', icon: 'export-variant', action: exportContacts },
    { label: 'Delete', icon: 'trash-can-outline', action: deleteContacts, color: 'dangerText' },
  ];

  return (
    <View className="flex-row border-t border-divider bg-accent-faint px-2">
      {buttons.map(({ label, icon, action, color = 'accentStrong' }) => (
        <Touchable
          key={label}
          label={label}
          isDisabled={isDisabled}
          onPress={() => runAction(action)}
          className="min-h-14 flex-1 items-center justify-center gap-0.5"
        >
          <Icon name={icon} color={isDisabled ? 'muted' : color} />
          <AppText
            variant="tab"
            weight="semibold"
            color={isDisabled ? 'muted' : color}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default SelectionActions;
