import AsyncStorage from '@react-native-async-storage/async-storage';

// multiGet removes duplicate keys in quadratic time, and merges calls that are made together.
const READ_BATCH_KEY_COUNT = 500;

/** multiSet and multiRemove reject with an array of errors. */
const throwFirstError = (errors) => {
  throw Array.isArray(errors) ? errors[0] : errors;
};

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItems: async (keys) => {
    const entries = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_KEY_COUNT) {
      const batch = keys.slice(index, index + READ_BATCH_KEY_COUNT);
      entries.push(...(await AsyncStorage.multiGet(batch)));
    }
    return entries;
  },
  // multiSet rejects an empty list.
  setItems: async (entries) => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(throwFirstError);
  },
  removeItems: (keys) => AsyncStorage.multiRemove(keys).catch(throwFirstError),
};
