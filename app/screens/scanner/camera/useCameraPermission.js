import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';

/** Asks for the camera on mount, and checks again whenever the user returns, as from Settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const { showError } = useOverlays();
  const [permission, setPermission] = useState('undetermined');

  useEffect(() => {
    camera.requestPermission().then(setPermission, showError);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.getPermission().then(setPermission, showError);
    });
    return () => subscription.remove();
  }, [camera, showError]);

  return permission;
}
