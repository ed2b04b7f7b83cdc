import { useId } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { joinNonEmpty } from '../../../../utils/text';
import Artwork from '../../card/Artwork';
import CardName from '../../card/CardName';
import CardPhoto from '../../card/CardPhoto';
import CardText from '../../card/CardText';
import FittedText from '../../card/FittedText';
import FitToWidth from '../../card/FitToWidth';
import Gradient from '../../card/Gradient';
import { BRONZE, styles } from './styles';

const TEXT_WIDTH = 188;
const MAX_SINGLE_LINE_ROLE_LENGTH = 42;
const BEAD_RING_RADIUS = 39;
const BEAD_SPACING = (2 * Math.PI * BEAD_RING_RADIUS) / 72;

const IvoryFront = ({ content, photoSource }) => {
  const id = useId();
  const { nameLines, monogram, jobTitle, company, phone, email, website } = content;
  const role = joinNonEmpty([jobTitle, company], ', ');
  const roleLines = role.length > MAX_SINGLE_LINE_ROLE_LENGTH ? [jobTitle, company] : [role];

  return (
    <>
      <Artwork>
        <Gradient id={id} colors={['#EBE2CC', '#FBF7EB']} x2="1" y2="1" />
        <Circle cx={74.5} cy={100.8} r={43} fill="none" stroke="#FFFFFF" strokeWidth={1.6} />
        <Circle cx={74} cy={100} r={43} fill={`url(#${id})`} stroke="#D5C8A9" strokeWidth={0.7} />
        <Circle
          cx={74}
          cy={100}
          r={BEAD_RING_RADIUS}
          fill="none"
          stroke={BRONZE}
          strokeLinecap="round"
          strokeDasharray={[0.1, BEAD_SPACING - 0.1]}
        />
        <Circle cx={74} cy={100} r={35} fill="none" stroke={BRONZE} strokeWidth={0.6} />
      </Artwork>
      <View className="absolute inset-y-0 left-[39px] w-[70px] items-center justify-center">
        {photoSource ? (
          <CardPhoto source={photoSource} size={68} />
        ) : (
          <FittedText text={monogram} width={54} align="center" style={styles.monogram} />
        )}
      </View>
      <View className="absolute inset-y-0 left-[141px] justify-center pb-0.5">
        <CardName lines={nameLines} width={TEXT_WIDTH} style={styles.name} />
        <FitToWidth width={TEXT_WIDTH} style={{ marginTop: nameLines.length > 1 ? 1 : -3 }}>
          {roleLines.map((line, index) => (
            <CardText key={index} text={line} style={styles.role} />
          ))}
        </FitToWidth>
        <View className="my-[9px] ml-px h-[0.7px] w-[22px]" style={{ backgroundColor: BRONZE }} />
        <FitToWidth width={TEXT_WIDTH}>
          <CardText text={phone} style={styles.detail} />
          <CardText text={email} style={styles.detail} />
          <CardText text={website} style={styles.detail} />
        </FitToWidth>
      </View>
    </>
  );
};

export default IvoryFront;
