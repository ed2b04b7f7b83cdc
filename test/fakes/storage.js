import { Buffer } from 'node:buffer';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { createWriteFaults } from './writeFaults';

/** Android writes a larger value, then fails to read it. */
export const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage with the weaknesses of both platforms. Each key of a batch is one write, and a
 * batch continues after a failed key, as on iOS. Tests can inspect and edit the `items` Map.
 */
export const createFakeStorage = ({ items = new Map(), faults = createWriteFaults() } = {}) => {
  const memoryStorage = createMemoryStorage(items);
  let areReadsFailing = false;

  const assertReadable = (keys) => {
    if (areReadsFailing) throw new Error('Database read failed');
    if (keys.some((key) => Buffer.byteLength(items.get(key) ?? '') > MAX_READABLE_VALUE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
  };

  const setItem = async ([key, value]) => {
    if (typeof value !== 'string') throw new TypeError(`The value of ${key} is not a string`);
    faults.registerWrite(key);
    items.set(key, value);
  };

  const removeItem = async (key) => {
    faults.registerWrite(key);
    items.delete(key);
  };

  return {
    items,
    faults,
    setReadsFailing: (isFailing) => {
      areReadsFailing = isFailing;
    },
    getAllKeys: async () => {
      assertReadable([]);
      return memoryStorage.getAllKeys();
    },
    getItems: async (keys) => {
      assertReadable(keys);
      return memoryStorage.getItems(keys);
    },
    setItems: async (entries) => {
      await Promise.all(entries.map(setItem));
    },
    removeItems: async (keys) => {
      await Promise.all(keys.map(removeItem));
    },
  };
};
