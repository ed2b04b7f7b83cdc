import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const addressBook = {
  requestPermission: async () => ((await requestPermissionsAsync()).granted ? 'granted' : 'denied'),
  addContact: async (record) => {
    await Contact.create(record);
  },
};
