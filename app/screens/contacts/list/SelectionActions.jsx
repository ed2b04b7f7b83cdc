import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useOverlays } from '../../../hooks/useOverlays';
import { useSnackbarClearance } from '../../../hooks/useSnackbarClearance';
import OptionDialog from '../../../modals/OptionDialog';
import { describeContacts } from '../describeContacts';
import { useNextStepEditing } from '../nextStep/useNextStepEditing';
import { useAddressBookExport } from '../useAddressBookExport';
import { useContactDeletion } from '../useContactDeletion';
import { useContactFileExport } from '../useContactFileExport';
import { useFollowUpEmails } from '../useFollowUpEmails';
import { useContactMerge } from './useContactMerge';
import { useTagging } from './useTagging';

/** Each action takes the selected contacts, and resolves to true if the selection should end. */
const SelectionActions = ({ selection }) => {
  const { showDialog } = useOverlays();
  const changeTags = useTagging();
  const editNextStep = useNextStepEditing();
  const sendFollowUps = useFollowUpEmails();
  const exportContacts = useContactFileExport();
  const mergeContacts = useContactMerge();
  const { addToPhone } = useAddressBookExport();
  const deleteContacts = useContactDeletion();
  const isDisabled = selection.contacts.length === 0;

  const chooseOtherAction = async (contacts) => {
    const actions = { merge: mergeContacts, addToPhone, delete: deleteContacts };
    const choice = await showDialog(OptionDialog, {
      title: describeContacts(contacts),
      options: [
        contacts.length === 2 && { value: 'merge', label: 'Merge', icon: 'merge' },
        { value: 'addToPhone', label: 'Add to phone', icon: 'account-plus-outline' },
        { value: 'delete', label: 'Delete', icon: 'trash-can-outline' },
      ].filter(Boolean),
    });
    return choice && actions[choice](contacts);
  };

  const handleLayout = useSnackbarClearance();
  const runAction = async (action) => {
    if (await action(selection.contacts)) selection.exitSelection();
  };

  const buttons = [
    { label: 'Tags', icon: 'tag-outline', action: changeTags },
    { label: 'Next step', icon: 'flag-outline', action: editNextStep },
    { label: 'Email', icon: 'email-outline', action: sendFollowUps },
    { label: 'Export', icon: 'export-variant', action: exportContacts },
    { label: 'More', icon: 'dots-horizontal', action: chooseOtherAction },
  ];

  return (
    <View className="flex-row border-t border-divider bg-accent-faint px-2" onLayout={handleLayout}>
      {buttons.map(({ label, icon, action }) => (
        <Touchable
          key={label}
          label={label}
          isDisabled={isDisabled}
          onPress={() => runAction(action)}
          className="min-h-14 flex-1 items-center justify-center gap-0.5"
        >
          <Icon name={icon} color={isDisabled ? 'muted' : 'accentStrong'} />
          <AppText
            variant="tab"
            weight="semibold"
            color={isDisabled ? 'muted' : 'accentStrong'}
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
