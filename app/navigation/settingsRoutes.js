import SettingsScreen from '../screens/settings/SettingsScreen';

export const SETTINGS_ROUTES = { tabScreen: SettingsScreen, stackScreens: {} };
