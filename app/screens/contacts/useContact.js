import { useMemo } from 'react';
import { useAppStore } from '../../hooks/useAppStore';

/** Returns the contact with the id `contactId`, or undefined. */
export function useContact(contactId) {
  const contacts = useAppStore((state) => state.contacts);
  return useMemo(() => contacts.find((contact) => contact.id === contactId), [contacts, contactId]);
}
