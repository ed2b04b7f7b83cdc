import { View } from 'react-native';

import CardText from './CardText';
import FitToWidth from './FitToWidth';

const TWO_LINE_FONT_SCALE = 0.68;
const LINE_HEIGHT_RATIO = 1.3;
const MIN_NAME_SCALE = 0.4;

/** The owner's name on one or two `lines`. `Line` draws a line; `suffix` follows the last one. */
const CardName = ({ lines, width, align, style, Line = CardText, suffix }) => {
  const fontScale = lines.length > 1 ? TWO_LINE_FONT_SCALE : 1;
  const fontSize = style.fontSize * fontScale;
  const lineStyle = {
    ...style,
    fontSize,
    letterSpacing: (style.letterSpacing ?? 0) * fontScale,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };

  return (
    <FitToWidth width={width} align={align} minScale={MIN_NAME_SCALE}>
      {lines.map((line, index) => (
        <View key={index} className={index === 0 ? 'max-w-full' : '-mt-[3px] max-w-full'}>
          <Line text={line} style={lineStyle}>
            {index === lines.length - 1 && suffix}
          </Line>
        </View>
      ))}
    </FitToWidth>
  );
};

export default CardName;
