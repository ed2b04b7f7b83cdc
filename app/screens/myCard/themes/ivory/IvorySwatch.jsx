import { View } from 'react-native';

import FontLoader from '../../card/FontLoader';
import Monogram from '../../card/Monogram';
import IvoryBackground from './IvoryBackground';
import { BRONZE, styles } from './styles';

const MONOGRAM_STYLE = { ...styles.monogram, fontSize: 13, lineHeight: 18, letterSpacing: 0 };

const IvorySwatch = ({ size, monogram }) => (
  <>
    <IvoryBackground width={size} height={size} />
    <View
      className="h-8 w-8 items-center justify-center rounded-full border"
      style={{ borderColor: BRONZE }}
    >
      <FontLoader textStyles={[MONOGRAM_STYLE]}>
        <Monogram text={monogram} width={24} style={MONOGRAM_STYLE} />
      </FontLoader>
    </View>
  </>
);

export default IvorySwatch;
