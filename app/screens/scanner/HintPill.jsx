import { View } from 'react-native';
import AppText from '../../components/AppText';

/** A short instruction over a photo. */
const HintPill = ({ text }) => (
  <View
    className="max-w-[92%] self-center rounded-full bg-scrim-strong px-3.5 py-1.5"
    style={{ pointerEvents: 'none' }}
  >
    <AppText
      variant="subtitle"
      weight="medium"
      color="onDark"
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      {text}
    </AppText>
  </View>
);

export default HintPill;
