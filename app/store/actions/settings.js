export function updateSettings(transaction, changes) {
  return transaction.putRecord('settings', { ...transaction.records.settings, ...changes });
}
