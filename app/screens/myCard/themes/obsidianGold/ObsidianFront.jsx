import { View } from 'react-native';
import { Path } from 'react-native-svg';

import BlockColumn from '../../card/BlockColumn';
import CardLogo from '../../card/CardLogo';
import CardPhoto from '../../card/CardPhoto';
import CardSvg from '../../card/CardSvg';
import FoilText from './FoilText';
import { DARK_GOLD, GOLD, OBSIDIAN } from './styles';

const RAY_COUNT = 13;
const SUNBURST_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (Math.PI * index) / (RAY_COUNT - 1);
  const formatPoint = (radius) =>
    `${(26 + radius * Math.cos(angle)).toFixed(2)} ${(26 - radius * Math.sin(angle)).toFixed(2)}`;
  return `M${formatPoint(8)}L${formatPoint(index % 2 === 0 ? 25 : 19)}`;
}).join('');

const SUNBURST = (
  <CardSvg width={52} height={27}>
    <Path d={SUNBURST_PATH} stroke={DARK_GOLD} strokeWidth={0.7} />
    <Path d="M21 26a5 5 0 0 1 10 0Z" fill={GOLD} />
  </CardSvg>
);
const DIVIDER = (
  <CardSvg width={106} height={6}>
    <Path d="M0 3h45M61 3h45" stroke={DARK_GOLD} strokeWidth={0.5} />
    <Path d="m53 0 3 3-3 3-3-3Z" fill={GOLD} />
  </CardSvg>
);

const ObsidianFront = ({ layout: { content, blocks } }) => {
  const { logo, photo } = content;
  const slotHeight = blocks[0].height;
  const images = (
    <View className="flex-row items-center gap-2.5">
      {photo && <CardPhoto source={photo} size={slotHeight} ringColor={GOLD} ringWidth={1} />}
      {Boolean(logo) && <CardLogo logo={logo} slotHeight={slotHeight} backgroundColor={OBSIDIAN} />}
    </View>
  );
  return (
    <BlockColumn
      blocks={blocks}
      align="center"
      artwork={{ emblem: logo || photo ? images : SUNBURST, divider: DIVIDER }}
      NameLine={FoilText}
      style={{ flex: 1 }}
    />
  );
};

export default ObsidianFront;
