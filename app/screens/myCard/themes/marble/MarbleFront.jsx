import { useId, useMemo } from 'react';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import BlockColumn from '../../card/BlockColumn';
import CardLogo from '../../card/CardLogo';
import CardPhoto from '../../card/CardPhoto';
import { CARD_WIDTH } from '../../card/dimensions';
import Gradient from '../../card/Gradient';
import { BRASS, MARBLE } from './styles';

const BAND_COLORS = ['#CDB07A', '#F0E0B8', '#DCC391', '#EBD9AE', '#C9AA72'];
const RULE = <View style={{ width: 28, height: 0.8, marginRight: 1, backgroundColor: BRASS }} />;

const MarbleFront = ({ layout: { content, blocks, photoSize } }) => {
  const id = useId();
  const { logo, photo } = content;
  const band = blocks.at(-1);
  const bandHeight = band.height + band.gap;
  const foil = useMemo(
    () => (
      <Artwork height={bandHeight}>
        <Gradient id={id} colors={BAND_COLORS} />
        <Rect width={CARD_WIDTH} height={bandHeight} fill={`url(#${id})`} />
        <Path d={`M0 .35H${CARD_WIDTH}`} stroke={BRASS} strokeWidth={0.7} />
        <Path d={`M0 1.2H${CARD_WIDTH}`} stroke="#FFFFFF" strokeOpacity={0.6} strokeWidth={0.6} />
      </Artwork>
    ),
    [id, bandHeight],
  );

  return (
    <>
      <View className="flex-1 flex-row items-center pl-6 pr-[23px]">
        {photo && <CardPhoto source={photo} size={photoSize} ringColor="#C9AA72" ringWidth={1.5} />}
        <BlockColumn
          blocks={blocks.slice(0, -1)}
          align="right"
          artwork={{
            rule: RULE,
            logo: <CardLogo logo={logo} slotHeight={blocks[0].height} backgroundColor={MARBLE} />,
          }}
          style={{ flex: 1 }}
        />
      </View>
      <View style={{ height: bandHeight }}>
        {foil}
        <BlockColumn blocks={[{ ...band, gap: 0 }]} align="center" style={{ flex: 1 }} />
      </View>
    </>
  );
};

export default MarbleFront;
