import CardText from './CardText';
import FitToWidth from './FitToWidth';

/** One line that shrinks to `width`, or nothing when `text` is empty. */
const FittedText = ({ text, width, align, style }) => {
  if (!text) return null;
  return (
    <FitToWidth width={width} align={align}>
      <CardText text={text} style={style} />
    </FitToWidth>
  );
};

export default FittedText;
