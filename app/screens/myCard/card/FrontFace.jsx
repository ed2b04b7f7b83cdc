/** @jsxImportSource react */
import { memo } from 'react';
import { View } from 'react-native';

import FontLoader from '../../../components/FontLoader';
import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

/** `layout` is the result of `layOutFace` for `theme`. */
const FrontFace = ({ theme, layout }) => (
  <View style={{ width: CARD_WIDTH, height: FRONT_HEIGHT }}>
    <theme.Background width={CARD_WIDTH} height={FRONT_HEIGHT} />
    <FontLoader textStyles={Object.values(theme.styles)}>
      <theme.Front layout={layout} />
    </FontLoader>
  </View>
);

export default memo(FrontFace);
