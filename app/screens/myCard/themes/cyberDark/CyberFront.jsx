import { Text, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import BlockColumn from '../../card/BlockColumn';
import CardLogo from '../../card/CardLogo';
import CardPhoto from '../../card/CardPhoto';
import CardText from '../../card/CardText';
import { HEADER_GAP } from './arrangeCyber';
import { CYAN, NAVY } from './styles';

const TRACE_COLOR = '#C280F9';
const TRACES_PATH =
  'M340 104H304l-16 16H252M340 116H310l-18 18H272M340 128H316l-20 20H240M340 140H322l-22 22H264';
const TRACE_PADS = [
  [249.5, 120],
  [269.5, 134],
  [237.5, 148],
  [261.5, 162],
];
const TRACES = (
  <Artwork>
    <G fill="none" stroke={TRACE_COLOR} strokeWidth={0.8}>
      <Path d={TRACES_PATH} />
      {TRACE_PADS.map(([x, y]) => (
        <Circle key={y} cx={x} cy={y} r={2.5} />
      ))}
    </G>
  </Artwork>
);

const CursorLine = ({ text, style, isLast }) => (
  <CardText text={text} style={style}>
    {isLast && <Text style={{ color: CYAN }}>_</Text>}
  </CardText>
);

const CyberFront = ({ layout: { content, blocks, isCompact, slotHeight, top, width, height } }) => {
  const { logo, photo } = content;
  const renderPhoto = (size, style) => (
    <CardPhoto source={photo} size={size} ringColor={TRACE_COLOR} ringWidth={1.5} style={style} />
  );
  return (
    <>
      {!isCompact &&
        (photo ? renderPhoto(66, { position: 'absolute', left: 258, top: 108 }) : TRACES)}
      <View
        className="absolute right-[23px] flex-row items-center"
        style={{ top, height: slotHeight, gap: HEADER_GAP }}
      >
        {Boolean(logo) && <CardLogo logo={logo} slotHeight={slotHeight} backgroundColor={NAVY} />}
        {isCompact && photo && renderPhoto(slotHeight)}
      </View>
      <BlockColumn
        blocks={blocks}
        NameLine={CursorLine}
        style={{ width, height, marginLeft: 26, marginTop: top }}
      />
    </>
  );
};

export default CyberFront;
