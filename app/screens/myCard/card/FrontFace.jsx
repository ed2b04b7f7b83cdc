import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

/** `layout` is the result of `layOutFace` for `theme`. */
const FrontFace = ({ theme, layout }) => {
  const { Background, Front } = theme;
  // The same element skips rendering the artwork again on each keystroke in the form.
  const background = useMemo(
    () => <Background width={CARD_WIDTH} height={FRONT_HEIGHT} />,
    [Background],
  );
  return (
    <View style={{ width: CARD_WIDTH, height: FRONT_HEIGHT }}>
      {background}
      <Front layout={layout} />
    </View>
  );
};

export default memo(FrontFace);
