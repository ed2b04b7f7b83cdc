import { memo } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs } from '../../../theme/tokens';
import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

const FADE_IN = FadeIn.duration(durationsMs.transition);

const FrontFace = ({ theme, content, photoSource }) => (
  <View style={{ width: CARD_WIDTH, height: FRONT_HEIGHT }}>
    <theme.Background width={CARD_WIDTH} height={FRONT_HEIGHT} />
    <Animated.View key={theme.label} entering={FADE_IN} style={{ flex: 1 }}>
      <theme.Front content={content} photoSource={photoSource} />
    </Animated.View>
  </View>
);

export default memo(FrontFace);
