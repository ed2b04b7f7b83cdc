/** The storage service over a Map of strings. */
export const createMemoryStorage = (items = new Map()) => ({
  getAllKeys: async () => [...items.keys()],
  getItems: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  setItems: async (entries) => entries.forEach(([key, value]) => items.set(key, value)),
  removeItems: async (keys) => keys.forEach((key) => items.delete(key)),
});
