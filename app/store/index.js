import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createEmptyRecords } from '../records/collections';
import { RECORD_ACTIONS } from './actions';
import { createBackupActions } from './backupActions';
import { createDatabase } from './database';

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/**
 * Creates the app's one store. Its actions run one at a time, write to storage before they update
 * the state, and reject with a DataError and nothing changed. `load` reports through `status`.
 */
export function createAppStore(services) {
  return createStore((setState, getState) => {
    const database = createDatabase(services, { getState, setState });
    const bindTransaction =
      (action) =>
      (...actionArguments) =>
        database.runTransaction((transaction) => action(transaction, ...actionArguments));
    const enqueue = pLimit(1);
    const serializeAction =
      (action) =>
      (...actionArguments) =>
        enqueue(action, ...actionArguments);

    const backupActions = createBackupActions(services, database, getState);
    // Loading removes unreferenced images, which a staged backup would still need.
    const discardStagedBackupBefore =
      (action) =>
      async (...actionArguments) => {
        await backupActions.discardStagedBackup();
        return action(...actionArguments);
      };

    const actions = {
      ...backupActions,
      load: discardStagedBackupBefore(database.load),
      replaceRecords: discardStagedBackupBefore(database.replaceRecords),
      deleteUnreadableRecords: database.deleteUnreadableRecords,
      ...mapValues(RECORD_ACTIONS, bindTransaction),
    };

    return {
      status: 'loading',
      loadError: null,
      unreadableRecordCount: 0,
      ...createEmptyRecords(),
      ...mapValues(actions, serializeAction),
    };
  });
}
