import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the current screen. A second call does not leave the next one. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
