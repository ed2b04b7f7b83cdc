import { useState } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useAppStore } from '../../../hooks/useAppStore';

const HINTS = [
  { gesture: 'tilt', icon: 'gesture-swipe', text: 'Drag to tilt' },
  { gesture: 'flip', icon: 'gesture-tap', text: 'Tap to flip' },
];
const REDUCED_MOTION_HINTS = [{ gesture: 'flip', icon: 'gesture-tap', text: 'Tap for QR code' }];

/** A hint for each gesture that the user has not used yet. */
const GestureHints = ({ isReduceMotionOn }) => {
  const learnedGestures = useAppStore((state) => state.settings.learnedGestures);
  const hints = (isReduceMotionOn ? REDUCED_MOTION_HINTS : HINTS).filter(
    ({ gesture }) => !learnedGestures.includes(gesture),
  );
  // The row stays until the next launch, so that the card does not move under the user's finger.
  const [hadHints] = useState(hints.length > 0);
  if (!hadHints && hints.length === 0) return null;

  return (
    <View className="min-h-5 flex-row flex-wrap justify-center gap-x-4">
      {hints.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-1.5">
          <Icon name={icon} size={18} />
          <AppText variant="subtitle" color="secondary">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default GestureHints;
