import { View } from 'react-native';

import BlockColumn from '../../card/BlockColumn';
import CardLogo from '../../card/CardLogo';
import CardPhoto from '../../card/CardPhoto';
import CardText from '../../card/CardText';
import { CARD_WIDTH, FRONT_HEIGHT } from '../../card/dimensions';
import Monogram from '../../card/Monogram';
import EmeraldTiles from './EmeraldTiles';
import { DARK_GREEN, EMERALD, styles } from './styles';

const TILES = <EmeraldTiles width={CARD_WIDTH} height={FRONT_HEIGHT} />;

// The light family name is narrower than the bold face in which it was measured.
const TwoWeightLine = ({ text, style, textIndex }) => (
  <CardText text={text} style={[style, textIndex > 0 && styles.familyName]} />
);

const EmeraldFront = ({ layout: { content, blocks, width, height } }) => (
  <>
    {TILES}
    <View
      className="absolute right-3 top-3 h-[76px] w-[76px] items-center justify-center rounded-full"
      style={{ backgroundColor: DARK_GREEN }}
    >
      {content.photo ? (
        <CardPhoto source={content.photo} size={80} ringColor="#D1FAE5" ringWidth={2} />
      ) : (
        <Monogram text={content.monogram} width={56} style={styles.monogram} />
      )}
    </View>
    <BlockColumn
      blocks={blocks}
      artwork={{
        logo: (
          <CardLogo logo={content.logo} slotHeight={blocks[0].height} backgroundColor={EMERALD} />
        ),
      }}
      NameLine={TwoWeightLine}
      style={{ width, height, marginLeft: 22, marginTop: (FRONT_HEIGHT - height) / 2 }}
    />
  </>
);

export default EmeraldFront;
