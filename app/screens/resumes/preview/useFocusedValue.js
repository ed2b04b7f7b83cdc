import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as it was when the screen last had the focus. */
export function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
