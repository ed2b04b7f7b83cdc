import { View } from 'react-native';
import AppText from '../../components/AppText';

/** A short instruction over a photo. */
const HintPill = ({ text }) => (
  <View
    className="max-w-[92%] self-center rounded-full bg-ink-strong/80 px-3.5 py-1.5"
    style={{ pointerEvents: 'none' }}
  >
    <AppText
      variant="subtitle"
      weight="medium"
      color="surface"
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      {text}
    </AppText>
  </View>
);

export default HintPill;
