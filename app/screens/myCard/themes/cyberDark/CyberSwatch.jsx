import { Text } from 'react-native';

import CardText from '../../card/CardText';
import CyberGrid from './CyberGrid';
import { CYAN, MAGENTA, styles } from './styles';

const PROMPT_STYLE = {
  ...styles.name,
  fontSize: 22,
  lineHeight: 30,
  letterSpacing: 0,
  color: CYAN,
};

const CyberSwatch = ({ size }) => (
  <>
    <CyberGrid width={size} height={size} />
    <CardText text=">" style={PROMPT_STYLE}>
      <Text style={{ color: MAGENTA }}>_</Text>
    </CardText>
  </>
);

export default CyberSwatch;
