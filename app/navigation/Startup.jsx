import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import LoadErrorScreen from '../screens/LoadErrorScreen';
import RecoveredImagesScreen from '../screens/RecoveredImagesScreen';
import CaptureQueueRunner from '../screens/scanner/batch/CaptureQueueRunner';
import { FONT_SOURCES } from '../theme/fonts';
import RootNavigator from './RootNavigator';

/** Keeps the splash screen up until fonts and records are loaded. */
const Startup = () => {
  const { splashScreen } = useServices();
  const status = useAppStore((state) => state.status);
  const load = useAppStore((state) => state.load);
  const hasRecoveredImages = useAppStore((state) => state.recoveredImagePaths.length > 0);
  const [isRecoveryPostponed, setIsRecoveryPostponed] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app is still usable in the system font.
  const isSettled = (areFontsLoaded || Boolean(fontError)) && status !== 'loading';

  useEffect(() => {
    load();
  }, [load]);

  useEffect(() => {
    if (isSettled) splashScreen.hide();
  }, [isSettled, splashScreen]);

  if (!isSettled) return null;
  if (status === 'failed') return <LoadErrorScreen />;
  if (hasRecoveredImages && !isRecoveryPostponed) {
    return <RecoveredImagesScreen onPostpone={() => setIsRecoveryPostponed(true)} />;
  }
  return (
    <CaptureQueueRunner>
      <RootNavigator />
    </CaptureQueueRunner>
  );
};

export default Startup;
