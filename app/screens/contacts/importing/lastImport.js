import { create } from 'zustand';
import { formatCount, formatNumber } from '../../../utils/text';

// Earlier versions of contacts are not stored, where they would outlive a deleted contact.
const useLastResult = create(() => ({ startedAt: null, updates: [] }));

/** Keeps `result`, from `importContacts`, in memory until the next import. */
export const cacheImportResult = (result) => useLastResult.setState(result);

/** Returns the `updates` of the setting `contactImport`, which are empty after a restart. */
export function useImportUpdates(contactImport) {
  const { startedAt, updates } = useLastResult();
  return startedAt === contactImport.startedAt ? updates : [];
}

export function describeImport({ createdCount, updatedCount }) {
  if (createdCount === 0) return `Updated ${formatCount(updatedCount, 'contact')}`;
  const text = `Imported ${formatCount(createdCount, 'contact')}`;
  return updatedCount > 0 ? `${text}, updated ${formatNumber(updatedCount)}` : text;
}
