import { useIsFocused } from '@react-navigation/native';
import { useAndroidBack } from '../../hooks/useAndroidBack';

/** Makes Android's back button call `onBack`, for a step that shares its route with others. */
export function useStepBack(onBack) {
  useAndroidBack(onBack, useIsFocused() && Boolean(onBack));
}
