import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import ApplicationArtwork from './illustrations/ApplicationArtwork';
import CameraArtwork from './illustrations/CameraArtwork';
import ContactsArtwork from './illustrations/ContactsArtwork';
import ResumeArtwork from './illustrations/ResumeArtwork';

const ARTWORKS = {
  application: ApplicationArtwork,
  camera: CameraArtwork,
  contacts: ContactsArtwork,
  resume: ResumeArtwork,
};
const FULL_WIDTH = 280;
const FULL_HEIGHT = 220;
const MAX_WINDOW_FRACTION = 0.27;
const SPARKLES = 'M260 76q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8ZM20 134q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6Z';

const Illustration = ({ name }) => {
  const { colors } = useTheme();
  const scale = Math.min(1, (useWindowDimensions().height * MAX_WINDOW_FRACTION) / FULL_HEIGHT);
  const Artwork = ARTWORKS[name];
  return (
    <View aria-hidden>
      <Svg
        width={FULL_WIDTH * scale}
        height={FULL_HEIGHT * scale}
        viewBox={`0 0 ${FULL_WIDTH} ${FULL_HEIGHT}`}
      >
        <Circle cx={140} cy={110} r={104} fill={colors.accentSoft} />
        <Artwork colors={colors} />
        <Path d={SPARKLES} fill={colors.primaryPressed} />
      </Svg>
    </View>
  );
};

export default Illustration;
