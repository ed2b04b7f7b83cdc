import { memo } from 'react';
import { View } from 'react-native';

import { joinNonEmpty } from '../../../utils/text';
import CardName from './CardName';
import CardText from './CardText';
import { BACK_HEIGHT, CARD_WIDTH } from './dimensions';
import FittedText from './FittedText';
import QrTile from './QrTile';

const TEXT_WIDTH = 290;
const MAX_ROLE_LENGTH = 56;
const NAME_FONT_SCALE = 0.88;

const BackFace = ({ theme, content, payload }) => {
  const { name, caption } = theme.styles;
  const { nameLines, jobTitle, company } = content;
  const role = joinNonEmpty([jobTitle, company], ' · ');
  const captionStyle = { ...caption, fontSize: 12, lineHeight: 17 };

  return (
    <View className="items-center" style={{ width: CARD_WIDTH, height: BACK_HEIGHT }}>
      <theme.Background width={CARD_WIDTH} height={BACK_HEIGHT} />
      <View className="h-[92px] justify-center pt-3">
        <CardName
          lines={nameLines}
          width={TEXT_WIDTH}
          align="center"
          style={{ ...name, fontSize: name.fontSize * NAME_FONT_SCALE }}
          Line={theme.NameLine}
        />
        <FittedText
          text={role.length > MAX_ROLE_LENGTH ? company || jobTitle : role}
          width={TEXT_WIDTH}
          align="center"
          style={captionStyle}
        />
      </View>
      <QrTile text={payload.text} byteCount={payload.byteCount} />
      <View className="flex-1 justify-center pb-3">
        <CardText text="Scan to save my contact" style={captionStyle} />
      </View>
    </View>
  );
};

export default memo(BackFace);
