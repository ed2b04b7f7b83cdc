import { useIsFocused } from '@react-navigation/native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useBrightScreen } from './useBrightScreen';

/**
 * Brightens the screen, and gives Android's back button to `onFlipBack`, while its screen has
 * focus. As a component of its own, it avoids a render of the card at each change of focus.
 */
const QrSideEffects = ({ onFlipBack }) => {
  const isFocused = useIsFocused();
  useAndroidBack(onFlipBack, isFocused);
  useBrightScreen(isFocused);
  return null;
};

export default QrSideEffects;
