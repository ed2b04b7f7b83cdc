import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up until `hide`. Call it before the first render. */
export const createSplashScreen = () => {
  preventAutoHideAsync();
  return { hide: () => hideAsync() };
};
