import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** The storage service on IndexedDB, which has no 5 MB limit as localStorage does. */
export const createPreviewStorage = () => {
  const database = createStore('deckle-storage', 'items');

  return {
    getAllKeys: () => keys(database),
    getItems: async (itemKeys) => {
      const values = await getMany(itemKeys, database);
      return itemKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItems: (entries) => setMany(entries, database),
    removeItems: (itemKeys) => delMany(itemKeys, database),
  };
};
