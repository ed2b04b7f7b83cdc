import { Image } from 'expo-image';

/** An image of the user's. It skips the disk cache, which would keep a copy after a deletion. */
const Photo = ({ label, ...imageProps }) => (
  <Image
    cachePolicy="memory"
    accessible={Boolean(label)}
    aria-hidden={!label}
    accessibilityLabel={label ?? ''}
    {...imageProps}
  />
);

export default Photo;
