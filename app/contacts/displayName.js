/** Returns the name under which a contact is listed. An imported one may have only a detail. */
export function getDisplayName({ fullName, company, emails, phones }) {
  return fullName || company || emails?.[0] || phones?.[0] || 'Unnamed contact';
}
