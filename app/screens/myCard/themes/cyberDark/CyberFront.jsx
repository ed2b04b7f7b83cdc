import { Text, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import Artwork from '../../card/Artwork';
import CardName from '../../card/CardName';
import CardPhoto from '../../card/CardPhoto';
import CardText from '../../card/CardText';
import FittedText from '../../card/FittedText';
import { CYAN, styles } from './styles';

const TEXT_WIDTH = 296;
// The job title and details end before the traces or the photo.
const JOB_TITLE_WIDTH = 262;
const DETAIL_WIDTH = 168;
const TRACE_COLOR = '#C280F9';
const TRACES_PATH =
  'M340 104H304l-16 16H252M340 116H310l-18 18H272M340 128H316l-20 20H240M340 140H322l-22 22H264';
const TRACE_PADS = [
  [249.5, 120],
  [269.5, 134],
  [237.5, 148],
  [261.5, 162],
];

const CyberFront = ({ content, photoSource }) => {
  const { nameLines, jobTitle, company, phone, email, website } = content;
  const details = Object.entries({ TEL: phone, MAIL: email, WEB: website }).filter(
    ([, value]) => value,
  );

  return (
    <>
      {photoSource ? (
        <CardPhoto
          source={photoSource}
          size={66}
          ringColor={TRACE_COLOR}
          ringWidth={1.5}
          style={{ position: 'absolute', left: 258, top: 108 }}
        />
      ) : (
        <Artwork>
          <G fill="none" stroke={TRACE_COLOR} strokeWidth={0.8}>
            <Path d={TRACES_PATH} />
            {TRACE_PADS.map(([x, y]) => (
              <Circle key={y} cx={x} cy={y} r={2.5} />
            ))}
          </G>
        </Artwork>
      )}
      <View className="absolute left-[27px] top-6 h-[86px] justify-center">
        <View className={nameLines.length > 1 ? 'mb-0.5' : 'mb-1.5'}>
          <FittedText text={company && `// ${company}`} width={TEXT_WIDTH} style={styles.company} />
        </View>
        <CardName
          lines={nameLines}
          width={TEXT_WIDTH}
          style={styles.name}
          suffix={<Text style={{ color: CYAN }}>_</Text>}
        />
        <FittedText
          text={jobTitle && `> ${jobTitle}`}
          width={JOB_TITLE_WIDTH}
          style={styles.jobTitle}
        />
      </View>
      <View className="absolute bottom-[31px] left-[27px]">
        {details.map(([label, value]) => (
          <View key={label} className="flex-row">
            <CardText text={label} style={[styles.detailLabel, { width: 36 }]} />
            <FittedText text={value} width={DETAIL_WIDTH} style={styles.detail} />
          </View>
        ))}
      </View>
    </>
  );
};

export default CyberFront;
