import LicenseScreen from '../screens/settings/licenses/LicenseScreen';
import LicensesScreen from '../screens/settings/licenses/LicensesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TagsScreen from '../screens/settings/tags/TagsScreen';

export const SETTINGS_ROUTES = {
  tabScreen: SettingsScreen,
  stackScreens: { Tags: TagsScreen, Licenses: LicensesScreen, License: LicenseScreen },
};
