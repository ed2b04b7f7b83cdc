import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';

/**
 * Makes Android's back button call `onBack`, for a step that shares its route with others. The iOS
 * back swipe is off: it would leave every step at once, and it starts where the crop handles are.
 */
export function useStepBack(onBack) {
  const navigation = useNavigation();
  useAndroidBack(onBack, useIsFocused());

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
