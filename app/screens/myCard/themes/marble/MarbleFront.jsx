import { useId } from 'react';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { joinNonEmpty } from '../../../../utils/text';
import Artwork from '../../card/Artwork';
import CardName from '../../card/CardName';
import CardPhoto from '../../card/CardPhoto';
import { CARD_WIDTH } from '../../card/dimensions';
import FittedText from '../../card/FittedText';
import Gradient from '../../card/Gradient';
import { BRASS, styles } from './styles';

const BAND_HEIGHT = 36;
const BAND_COLORS = ['#CDB07A', '#F0E0B8', '#DCC391', '#EBD9AE', '#C9AA72'];

const MarbleFront = ({ content, photoSource }) => {
  const id = useId();
  const { nameLines, jobTitle, company, phone, email, website } = content;
  const textWidth = photoSource ? 212 : 280;

  return (
    <>
      <View className="flex-1 flex-row items-center pl-6 pr-[23px] pt-1">
        {photoSource && (
          <CardPhoto source={photoSource} size={76} ringColor="#C9AA72" ringWidth={1.5} />
        )}
        <View className="flex-1 items-end">
          <FittedText text={company} width={textWidth} align="right" style={styles.company} />
          <View
            className="mb-1.5 mr-px mt-[7px] h-[0.8px] w-7"
            style={{ backgroundColor: BRASS }}
          />
          <CardName lines={nameLines} width={textWidth} align="right" style={styles.name} />
          <FittedText text={jobTitle} width={textWidth} align="right" style={styles.jobTitle} />
        </View>
      </View>
      <View className="items-center justify-center" style={{ height: BAND_HEIGHT }}>
        <Artwork height={BAND_HEIGHT}>
          <Gradient id={id} colors={BAND_COLORS} />
          <Rect width={CARD_WIDTH} height={BAND_HEIGHT} fill={`url(#${id})`} />
          <Path d={`M0 .35H${CARD_WIDTH}`} stroke={BRASS} strokeWidth={0.7} />
          <Path d={`M0 1.2H${CARD_WIDTH}`} stroke="#FFFFFF" strokeOpacity={0.6} strokeWidth={0.6} />
        </Artwork>
        <FittedText
          text={joinNonEmpty([phone, email, website], '\u2002\u2002|\u2002\u2002')}
          width={314}
          align="center"
          style={styles.detail}
        />
      </View>
    </>
  );
};

export default MarbleFront;
