import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useOpenedFiles } from '../screens/contacts/importing/useOpenedFiles';
import { useTheme } from '../theme/useTheme';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import TabBar from './TabBar';
import { useShortcuts } from './useShortcuts';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const DOCUMENT_TITLE = { enabled: false };
// By default, iOS 26 goes back on a swipe that starts anywhere, such as on a crop handle.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        primary: colors.primary,
      },
    }),
    [scheme, colors],
  );
}

const TabNavigator = () => {
  useOpenedFiles();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TAB_ROUTES} {...props} />}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

/** One stack above the tabs, so that every pushed screen covers the tab bar. */
const RootNavigator = () => {
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useShortcuts(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
