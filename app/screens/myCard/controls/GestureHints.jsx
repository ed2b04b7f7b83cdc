import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

const HINTS = [
  { icon: 'gesture-swipe', text: 'Drag to tilt' },
  { icon: 'gesture-tap', text: 'Tap to flip' },
];
const REDUCED_MOTION_HINTS = [{ icon: 'gesture-tap', text: 'Tap for QR code' }];

const GestureHints = ({ isReduceMotionOn }) => (
  <View className="flex-row flex-wrap justify-center gap-x-4">
    {(isReduceMotionOn ? REDUCED_MOTION_HINTS : HINTS).map(({ icon, text }) => (
      <View key={text} className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} />
        <AppText variant="subtitle" color="secondary">
          {text}
        </AppText>
      </View>
    ))}
  </View>
);

export default GestureHints;
