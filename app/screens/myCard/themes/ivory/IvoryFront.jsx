import { View } from 'react-native';

import BlockColumn from '../../card/BlockColumn';
import CardLogo from '../../card/CardLogo';
import IvoryBadge from './IvoryBadge';
import { BRONZE, IVORY } from './styles';

const RULE = <View style={{ width: 22, height: 0.7, marginLeft: 1, backgroundColor: BRONZE }} />;

const IvoryFront = ({ layout: { content, blocks, badge, left, width } }) => (
  <>
    <IvoryBadge {...badge} monogram={content.monogram} photo={content.photo} />
    <BlockColumn
      blocks={blocks}
      artwork={{
        rule: RULE,
        logo: (
          <CardLogo logo={content.logo} slotHeight={blocks[0].height} backgroundColor={IVORY} />
        ),
      }}
      style={{ flex: 1, width, marginLeft: left }}
    />
  </>
);

export default IvoryFront;
