import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../theme/tokens';
import { CONTACT_ROUTES } from './contactRoutes';
import { MY_CARD_ROUTES } from './myCardRoutes';
import { RESUME_ROUTES } from './resumeRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
};
const DOCUMENT_TITLE = { enabled: false };
// By default, iOS 26 goes back on a swipe that starts anywhere, such as on a crop handle.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const STACK_SCREENS = {
  ...CONTACT_ROUTES.stackScreens,
  ...MY_CARD_ROUTES.stackScreens,
  ...RESUME_ROUTES.stackScreens,
  ...SETTINGS_ROUTES.stackScreens,
};

/** One stack above the tabs, so that every pushed screen covers the tab bar. */
const RootNavigator = () => (
  <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(STACK_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

export default RootNavigator;
