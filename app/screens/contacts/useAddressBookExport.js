import { useState } from 'react';
import { buildAddressBookRecord } from '../../contacts/addressBookRecord';
import { getDisplayName } from '../../contacts/displayName';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useProgressDialog } from '../../modals/useProgressDialog';
import { formatCount, formatNumber } from '../../utils/text';
import { describeContacts } from './describeContacts';

function describeResult(addedCount, requestedCount, skippedCount) {
  if (addedCount < requestedCount) {
    return `Stopped after ${formatNumber(addedCount)} of ${formatCount(requestedCount, 'contact')}`;
  }
  if (addedCount === 1 && skippedCount === 0) return 'Added to phone contacts';
  const skippedText = skippedCount > 0 ? ` (${skippedCount} already there)` : '';
  return `Added ${formatCount(addedCount, 'contact')} to your phone${skippedText}`;
}

/** Returns `addToPhone(contacts)`, which resolves to true when all are added, and `isAdding`. */
export function useAddressBookExport() {
  const { addressBook, haptics, linking } = useServices();
  const { confirm, showSuccess } = useOverlays();
  const updateContacts = useAppStore((state) => state.updateContacts);
  const { runWithProgress } = useProgressDialog();
  const [isAdding, setIsAdding] = useState(false);

  const confirmRepeat = (contacts) =>
    confirm({
      icon: 'account-check-outline',
      title: 'Already added — add again?',
      message: `This makes a second entry for ${describeContacts(contacts)} in your phone contacts.`,
      confirmLabel: 'Add again',
    });

  async function obtainPermission(contacts) {
    if ((await addressBook.requestPermission()) === 'granted') return true;
    const shouldOpenSettings = await confirm({
      icon: 'account-lock-outline',
      title: 'Contacts access is off',
      message: `Deckle needs it to save ${describeContacts(contacts)} to your phone contacts.`,
      cancelLabel: 'Not now',
      confirmLabel: 'Settings',
    });
    if (shouldOpenSettings) await linking.openSettings();
    return false;
  }

  // The store's own message would say that nothing was changed, but the address book was.
  const markAsExported = (ids) =>
    updateContacts(ids, () => ({ exportedToDevice: true })).catch((cause) => {
      throw new Error(
        `Added ${formatCount(ids.length, 'contact')} to your phone, but Deckle couldn’t note that. Adding again would make a second entry.`,
        { cause },
      );
    });

  /** Resolves to the number of contacts added. */
  async function writeContacts(contacts, { onProgress, signal } = {}) {
    const addedIds = [];
    setIsAdding(true);
    try {
      for (const contact of contacts) {
        if (signal?.aborted) break;
        onProgress?.(addedIds.length / contacts.length);
        await addressBook.addContact(buildAddressBookRecord(contact)).catch((cause) => {
          throw new Error(
            `${getDisplayName(contact)} couldn’t be added to your phone contacts: ${cause.message}`,
            { cause },
          );
        });
        addedIds.push(contact.id);
      }
    } finally {
      setIsAdding(false);
      if (addedIds.length > 0) await markAsExported(addedIds);
    }
    return addedIds.length;
  }

  function writeContactsWithProgress(contacts) {
    if (contacts.length === 1) return writeContacts(contacts);
    return runWithProgress(
      'Adding to phone contacts…',
      (options) => writeContacts(contacts, options),
      { icon: 'account-plus-outline', cancelLabel: 'Stop' },
    );
  }

  async function addToPhone(contacts) {
    const newContacts = contacts.filter((contact) => !contact.exportedToDevice);
    const isRepeat = newContacts.length === 0;
    if (isRepeat && !(await confirmRepeat(contacts))) return false;
    const contactsToAdd = isRepeat ? contacts : newContacts;
    if (!(await obtainPermission(contactsToAdd))) return false;
    const addedCount = await writeContactsWithProgress(contactsToAdd);
    haptics.signalSuccess();
    showSuccess(
      describeResult(addedCount, contactsToAdd.length, contacts.length - contactsToAdd.length),
    );
    return addedCount === contactsToAdd.length;
  }

  return { addToPhone, isAdding };
}
