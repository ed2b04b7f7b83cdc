import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

/** The actions in the menu of the app's icon on the home screen. */
export function createShortcuts() {
  let pendingId = initial?.id;
  let currentListener = null;
  addListener(({ id }) => {
    if (currentListener) currentListener(id);
    else pendingId = id;
  });

  return {
    /** `items` holds { id, title, symbolName }, where the last names an SF Symbol for iOS. */
    setItems: (items) =>
      setItems(
        items.map(({ id, title, symbolName }) => ({
          id,
          title,
          icon: Platform.OS === 'ios' ? `symbol:${symbolName}` : 'ic_launcher',
        })),
      ),
    /**
     * Calls `listener(id)` for each chosen shortcut, first for one that was chosen while there was
     * no listener. Returns the function that ends the subscription.
     */
    subscribe(listener) {
      currentListener = listener;
      if (pendingId) listener(pendingId);
      pendingId = undefined;
      return () => {
        currentListener = null;
      };
    },
  };
}
