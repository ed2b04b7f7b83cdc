import { View } from 'react-native';

import FontLoader from '../../../../components/FontLoader';
import Monogram from '../../card/Monogram';
import { BRONZE, styles } from './styles';

const SWATCH_COLOR = '#FAF5E9';
const MONOGRAM_STYLE = { ...styles.monogram, fontSize: 13, lineHeight: 18, letterSpacing: 0 };

const IvorySwatch = ({ size, monogram }) => (
  <View
    className="items-center justify-center"
    style={{ width: size, height: size, backgroundColor: SWATCH_COLOR }}
  >
    <View
      className="h-8 w-8 items-center justify-center rounded-full border"
      style={{ borderColor: BRONZE }}
    >
      <FontLoader textStyles={[MONOGRAM_STYLE]}>
        <Monogram text={monogram} width={24} style={MONOGRAM_STYLE} />
      </FontLoader>
    </View>
  </View>
);

export default IvorySwatch;
