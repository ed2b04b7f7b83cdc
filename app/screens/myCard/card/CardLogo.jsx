import { memo } from 'react';
import { View } from 'react-native';

import Photo from '../../../components/Photo';
import Graphic from './Graphic';
import { choosePlateColor, getLogoSize } from './logoPlacement';

/** The whole `logo` of `useLogo`, on a plate if it has too little contrast on `backgroundColor`. */
const CardLogo = ({ logo: { source, ink }, slotHeight, backgroundColor }) => {
  if (!ink) return null;
  const plateColor = choosePlateColor(ink.luminances, backgroundColor);
  const { size, padding } = getLogoSize(ink.aspectRatio, slotHeight, Boolean(plateColor));
  return (
    <View testID="card-logo" style={[padding, { borderRadius: 6, backgroundColor: plateColor }]}>
      <Graphic
        {...size}
        render={(factor) => (
          <Photo
            source={source}
            contentFit="contain"
            style={{ width: size.width * factor, height: size.height * factor }}
          />
        )}
      />
    </View>
  );
};

export default memo(CardLogo);
