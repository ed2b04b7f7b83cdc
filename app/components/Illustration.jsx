import { Image } from 'expo-image';
import { useWindowDimensions } from 'react-native';
import camera from '../../assets/illustrations/camera.png';
import contacts from '../../assets/illustrations/contacts.png';
import resume from '../../assets/illustrations/resume.png';

const SOURCES = { camera, contacts, resume };
const FULL_HEIGHT = 220;
const ASPECT_RATIO = 280 / 220;
const MAX_WINDOW_FRACTION = 0.27;

const Illustration = ({ name }) => {
  const height = Math.min(FULL_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  return (
    <Image
      source={SOURCES[name]}
      alt=""
      aria-hidden
      style={{ height, width: height * ASPECT_RATIO }}
    />
  );
};

export default Illustration;
