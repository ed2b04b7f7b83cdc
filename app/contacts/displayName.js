/** Returns the name under which a contact is listed. A restored contact may have neither value. */
export function getDisplayName({ fullName, company }) {
  return fullName || company || 'Unnamed contact';
}
