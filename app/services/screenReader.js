import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  moveFocus: (hostView) => AccessibilityInfo.sendAccessibilityEvent(hostView, 'focus'),
};
