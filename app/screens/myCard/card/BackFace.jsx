import { memo } from 'react';
import { View } from 'react-native';

import FontLoader from '../../../components/FontLoader';
import { layOutFace } from '../layout/layOutFace';
import { scaleTextStyle } from '../layout/wrapCardText';
import BlockColumn from './BlockColumn';
import CardText from './CardText';
import { BACK_HEIGHT, CARD_WIDTH } from './dimensions';
import QrTile from './QrTile';

const HEADER_STYLE = { height: 92, paddingTop: 16 };
const NAME_SCALE = 0.88;
// A name that needs a smaller font size for one line wraps.
const MIN_NAME_FONT_SIZE = 15;

const BackFace = ({ theme, content, payload }) => {
  const captionStyle = { ...theme.styles.caption, fontSize: 12 };
  const nameStyle = scaleTextStyle(theme.styles.name, NAME_SCALE);
  const arrangeHeader = ({ name, jobTitle, company }) => ({
    width: 290,
    height: 64,
    blocks: [
      {
        key: 'name',
        texts: [name],
        style: nameStyle,
        minScale: MIN_NAME_FONT_SIZE / nameStyle.fontSize,
        leading: 1.2,
      },
      { key: 'role', texts: [jobTitle, company], separator: ' · ', style: captionStyle, gap: 2 },
    ],
  });

  return (
    <View className="items-center" style={{ width: CARD_WIDTH, height: BACK_HEIGHT }}>
      <theme.Background width={CARD_WIDTH} height={BACK_HEIGHT} />
      <FontLoader textStyles={[nameStyle, captionStyle]}>
        <BlockColumn
          blocks={layOutFace(arrangeHeader, content).blocks}
          align="center"
          NameLine={theme.NameLine}
          style={HEADER_STYLE}
        />
        <QrTile text={payload.text} byteCount={payload.byteCount} />
        <View className="flex-1 justify-center pb-3">
          <CardText text="Scan to save my contact" style={[captionStyle, { lineHeight: 17 }]} />
        </View>
      </FontLoader>
    </View>
  );
};

export default memo(BackFace);
