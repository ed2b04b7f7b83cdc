import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createEmptyRecords } from '../records/collections';
import { RECORD_ACTIONS } from './actions';
import { createBackupActions } from './backupActions';
import { createDatabase } from './database';
import { createRecoveredImageActions } from './recoveredImageActions';

function createActions(services, stateAccess) {
  const database = createDatabase(services, stateAccess);
  const backupActions = createBackupActions(services, database, stateAccess.getState);

  const actions = {
    ...backupActions,
    ...createRecoveredImageActions(database, stateAccess),
    deleteUnreadableRecords: database.deleteUnreadableRecords,
  };
  // These load the records, which removes the unreferenced images that a staged backup needs.
  for (const name of ['load', 'undoRestore', 'discardUndoCopy']) {
    actions[name] = () => backupActions.discardStagedBackup().then(database[name]);
  }
  for (const [name, action] of Object.entries(RECORD_ACTIONS)) {
    actions[name] = (...actionArguments) =>
      database.runTransaction((transaction) => action(transaction, ...actionArguments));
  }
  return actions;
}

/**
 * Creates the app's one store. Its actions run one at a time, write to storage before they update
 * the state, and reject with a DataError and nothing changed. `load` reports through `status`.
 */
export function createAppStore(services) {
  return createStore((setState, getState) => {
    const state = {
      status: 'loading',
      loadError: null,
      unreadableRecordCount: 0,
      recoveredImagePaths: [],
      undoCopy: null,
      ...createEmptyRecords(),
    };
    const enqueue = pLimit(1);
    for (const [name, action] of Object.entries(createActions(services, { getState, setState }))) {
      state[name] = (...actionArguments) => enqueue(action, ...actionArguments);
    }
    return state;
  });
}
