import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CONTACT_ROUTES } from './contactRoutes';
import { MY_CARD_ROUTES } from './myCardRoutes';
import { RESUME_ROUTES } from './resumeRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Contacts', label: 'Contacts', icon: 'account-multiple', routes: CONTACT_ROUTES },
  { name: 'MyCard', label: 'My Card', icon: 'card-account-details', routes: MY_CARD_ROUTES },
  { name: 'Resumes', label: 'Resumes', icon: 'file-document', routes: RESUME_ROUTES },
  { name: 'Settings', label: 'Settings', icon: 'cog', routes: SETTINGS_ROUTES },
];

const TabNavigator = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar tabs={TABS} {...props} />}
  >
    {TABS.map(({ name, routes }) => (
      <Tab.Screen key={name} name={name} component={routes.tabScreen} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
