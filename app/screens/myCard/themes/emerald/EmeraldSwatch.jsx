import EmeraldBackground from './EmeraldBackground';
import EmeraldTiles from './EmeraldTiles';

const EmeraldSwatch = ({ size }) => (
  <>
    <EmeraldBackground width={size} height={size} />
    <EmeraldTiles width={size} height={size} />
  </>
);

export default EmeraldSwatch;
