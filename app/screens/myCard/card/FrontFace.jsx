import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

/** `layout` is the result of `layOutFace` for `theme`. */
const FrontFace = ({ theme, layout }) => {
  // The same element skips rendering the artwork again on each keystroke in the form.
  const background = useMemo(
    () => <theme.Background width={CARD_WIDTH} height={FRONT_HEIGHT} />,
    [theme],
  );
  return (
    <View style={{ width: CARD_WIDTH, height: FRONT_HEIGHT }}>
      {background}
      <theme.Front layout={layout} />
    </View>
  );
};

export default memo(FrontFace);
