import { getDisplayName } from '../../contacts/displayName';
import { formatCount } from '../../utils/text';

/** Returns the name of a single contact, or "12 contacts". */
export function describeContacts(contacts) {
  return contacts.length === 1
    ? getDisplayName(contacts[0])
    : formatCount(contacts.length, 'contact');
}
