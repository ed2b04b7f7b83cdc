import AsyncStorage from '@react-native-async-storage/async-storage';

/** multiSet and multiRemove reject with an array of errors. */
const throwFirstError = (errors) => {
  throw Array.isArray(errors) ? errors[0] : errors;
};

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItems: (keys) => AsyncStorage.multiGet(keys),
  // multiSet rejects an empty list.
  setItems: async (entries) => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(throwFirstError);
  },
  removeItems: (keys) => AsyncStorage.multiRemove(keys).catch(throwFirstError),
};
