import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';

const SHORTCUTS = [
  {
    id: 'showQrCode',
    title: 'Show my QR code',
    symbolName: 'qrcode',
    getRoute: () => ['Tabs', { screen: 'MyCard', params: { qrRequestId: Date.now() } }],
  },
  {
    id: 'scanCard',
    title: 'Scan a card',
    symbolName: 'camera',
    getRoute: () => ['Scanner', undefined],
  },
];

/** Offers the home-screen shortcuts, and opens the chosen one once `isNavigationReady`. */
export function useShortcuts(navigationRef, isNavigationReady) {
  const { shortcuts } = useServices();

  useEffect(() => {
    if (!isNavigationReady) return undefined;
    // A launcher without shortcuts may refuse them, and the app works without them.
    Promise.allSettled([shortcuts.setItems(SHORTCUTS)]);
    return shortcuts.subscribe((chosenId) => {
      const shortcut = SHORTCUTS.find(({ id }) => id === chosenId);
      // `pop` returns to an open screen, so a form above it asks about its unsaved changes.
      if (shortcut) navigationRef.navigate(...shortcut.getRoute(), { pop: true });
    });
  }, [shortcuts, navigationRef, isNavigationReady]);
}
