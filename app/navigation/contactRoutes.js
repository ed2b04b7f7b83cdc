import ContactListScreen from '../screens/contacts/ContactListScreen';

export const CONTACT_ROUTES = { tabScreen: ContactListScreen, stackScreens: {} };
