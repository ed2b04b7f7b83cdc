import { memo } from 'react';
import { View } from 'react-native';

import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

const FrontFace = ({ theme, content, photoSource }) => (
  <View style={{ width: CARD_WIDTH, height: FRONT_HEIGHT }}>
    <theme.Background width={CARD_WIDTH} height={FRONT_HEIGHT} />
    <theme.Front content={content} photoSource={photoSource} />
  </View>
);

export default memo(FrontFace);
