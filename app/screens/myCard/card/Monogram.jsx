import { getFittingScale, scaleTextStyle } from '../layout/wrapCardText';
import CardText from './CardText';

/** The initials `text`, reduced to `width` if necessary. */
const Monogram = ({ text, width, style }) => (
  <CardText text={text} style={scaleTextStyle(style, getFittingScale([text], style, width))} />
);

export default Monogram;
