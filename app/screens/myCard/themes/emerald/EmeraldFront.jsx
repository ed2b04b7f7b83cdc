import { View } from 'react-native';

import { joinNonEmpty } from '../../../../utils/text';
import CardPhoto from '../../card/CardPhoto';
import CardText from '../../card/CardText';
import { CARD_WIDTH, FRONT_HEIGHT } from '../../card/dimensions';
import FittedText from '../../card/FittedText';
import FitToWidth from '../../card/FitToWidth';
import EmeraldTiles from './EmeraldTiles';
import { DARK_GREEN, styles } from './styles';

const TEXT_WIDTH = 216;
const DETAIL_WIDTH = 236;

const EmeraldFront = ({ content, photoSource }) => {
  const { stackedNameLines, monogram, jobTitle, company, phone, email, website } = content;
  const hasDetails = Boolean(phone || email || website);

  return (
    <>
      <EmeraldTiles width={CARD_WIDTH} height={FRONT_HEIGHT} />
      <View
        className="absolute right-3 top-3 h-[76px] w-[76px] items-center justify-center rounded-full"
        style={{ backgroundColor: DARK_GREEN }}
      >
        {photoSource ? (
          <CardPhoto source={photoSource} size={80} ringColor="#D1FAE5" ringWidth={2} />
        ) : (
          <FittedText text={monogram} width={56} align="center" style={styles.monogram} />
        )}
      </View>
      <View className="flex-1 pb-[19px] pl-[23px] pt-[23px]">
        <FittedText text={company} width={TEXT_WIDTH} style={styles.company} />
        <View className="flex-1 justify-center" style={{ paddingBottom: hasDetails ? 15 : 0 }}>
          <FitToWidth width={TEXT_WIDTH} minScale={0.35} style={{ marginLeft: -1 }}>
            <CardText text={stackedNameLines[0]} style={[styles.name, styles.firstNameLine]} />
            <CardText text={stackedNameLines[1]} style={[styles.name, styles.secondNameLine]} />
          </FitToWidth>
          <FittedText text={jobTitle} width={TEXT_WIDTH} style={styles.jobTitle} />
        </View>
        <FitToWidth width={DETAIL_WIDTH}>
          <CardText text={phone} style={styles.detail} />
          <CardText
            text={joinNonEmpty([email, website], '\u2002 /\u2002 ')}
            style={styles.detail}
          />
        </FitToWidth>
      </View>
    </>
  );
};

export default EmeraldFront;
