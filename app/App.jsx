import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoreContext } from './hooks/useAppStore';
import { ServicesContext } from './hooks/useServices';
import OverlayProvider from './modals/OverlayProvider';
import AppearanceProvider from './navigation/AppearanceProvider';
import Startup from './navigation/Startup';
import CrashScreen from './screens/CrashScreen';
import { createAppStore } from './store';

const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreContext value={store}>
              <AppearanceProvider>
                <ErrorBoundary FallbackComponent={CrashScreen} onError={services.splashScreen.hide}>
                  <OverlayProvider>
                    <Startup />
                  </OverlayProvider>
                </ErrorBoundary>
              </AppearanceProvider>
            </StoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
