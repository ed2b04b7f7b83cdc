import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import ThemeProvider from '../theme/ThemeProvider';
import { useTheme } from '../theme/useTheme';

const SCHEMES = ['light', 'dark'];

/** Layout effects, so that the native views have their colors before the splash screen hides. */
const NativeAppearance = ({ chosenScheme }) => {
  const { appearance } = useServices();
  const { background } = useTheme().colors;
  const isLoaded = useAppStore((state) => state.status === 'ready');
  useLayoutEffect(() => {
    appearance.overrideScheme(chosenScheme);
  }, [appearance, chosenScheme]);
  useLayoutEffect(() => {
    appearance.setRootBackground(background);
  }, [appearance, background]);
  useEffect(() => {
    // A refusal affects only the color of the splash screen.
    if (isLoaded) Promise.allSettled([appearance.setLaunchScheme(chosenScheme)]);
  }, [appearance, chosenScheme, isLoaded]);
  return null;
};

/** Applies the scheme that Settings names, or else the system's, to `children` and native views. */
const AppearanceProvider = ({ children }) => {
  const setting = useAppStore((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const chosenScheme = SCHEMES.includes(setting) ? setting : null;
  return (
    <ThemeProvider scheme={chosenScheme ?? systemScheme}>
      <NativeAppearance chosenScheme={chosenScheme} />
      {children}
    </ThemeProvider>
  );
};

export default AppearanceProvider;
