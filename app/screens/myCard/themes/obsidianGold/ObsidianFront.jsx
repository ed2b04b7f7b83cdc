import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { joinNonEmpty } from '../../../../utils/text';
import CardName from '../../card/CardName';
import CardPhoto from '../../card/CardPhoto';
import FittedText from '../../card/FittedText';
import FoilText from './FoilText';
import { DARK_GOLD, GOLD, styles } from './styles';

const TEXT_WIDTH = 296;
const RAY_COUNT = 13;
const SUNBURST_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (Math.PI * index) / (RAY_COUNT - 1);
  const formatPoint = (radius) =>
    `${(26 + radius * Math.cos(angle)).toFixed(2)} ${(26 - radius * Math.sin(angle)).toFixed(2)}`;
  return `M${formatPoint(8)}L${formatPoint(index % 2 === 0 ? 25 : 19)}`;
}).join('');

const ObsidianFront = ({ content, photoSource }) => {
  const { nameLines, jobTitle, company, phone, email, website } = content;
  const hasTwoNameLines = nameLines.length > 1;

  return (
    <View className="flex-1 items-center justify-center">
      {photoSource ? (
        <CardPhoto
          source={photoSource}
          size={hasTwoNameLines ? 38 : 46}
          ringColor={GOLD}
          ringWidth={1}
          style={{ marginBottom: 2 }}
        />
      ) : (
        <View className={hasTwoNameLines ? 'mb-1.5' : 'mb-[11px] mt-1'}>
          <Svg width={52} height={27}>
            <Path d={SUNBURST_PATH} stroke={DARK_GOLD} strokeWidth={0.7} />
            <Path d="M21 26a5 5 0 0 1 10 0Z" fill={GOLD} />
          </Svg>
        </View>
      )}
      <CardName
        lines={nameLines}
        width={TEXT_WIDTH}
        align="center"
        style={styles.name}
        Line={FoilText}
      />
      <FittedText text={jobTitle} width={TEXT_WIDTH} align="center" style={styles.jobTitle} />
      <View className="mb-1 mt-2">
        <Svg width={106} height={6}>
          <Path d="M0 3h45M61 3h45" stroke={DARK_GOLD} strokeWidth={0.5} />
          <Path d="m53 0 3 3-3 3-3-3Z" fill={GOLD} />
        </Svg>
      </View>
      <FittedText text={company} width={TEXT_WIDTH} align="center" style={styles.company} />
      <View className="mt-[3px]">
        <FittedText
          text={joinNonEmpty([phone, email, website], '\u2002·\u2002')}
          width={TEXT_WIDTH}
          align="center"
          style={styles.detail}
        />
      </View>
    </View>
  );
};

export default ObsidianFront;
