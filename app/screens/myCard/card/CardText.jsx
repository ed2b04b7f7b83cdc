/** @jsxImportSource react */
import { useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { hasJoinedScript } from '../layout/wrapCardText';
import { CARD_WIDTH, FRONT_HEIGHT } from './dimensions';
import Oversampled, { OversamplingContext } from './Oversampled';

const LENGTH_PROPERTIES = [
  'fontSize',
  'height',
  'letterSpacing',
  'lineHeight',
  'paddingHorizontal',
];
const LINE_PROPS = { allowFontScaling: false, numberOfLines: 1, selectable: false };

const styles = StyleSheet.create({
  // The padding keeps the overhang of italic letters inside the clipping rectangle.
  line: { fontVariant: ['lining-nums'], paddingHorizontal: 1 },
  joinedScript: { letterSpacing: 0 },
  placeholder: { opacity: 0 },
});

function scaleLengths(style, factor) {
  const names = LENGTH_PROPERTIES.filter((name) => style[name] !== undefined);
  return { ...style, ...Object.fromEntries(names.map((name) => [name, style[name] * factor])) };
}

/**
 * One line of text on a card face. It is not SVG text, which react-native-svg draws one character
 * at a time on Android, without script shaping.
 * The face is artwork of a fixed size, so the system font scale does not apply.
 */
const CardText = ({ text, style, children }) => {
  const factor = useContext(OversamplingContext);
  const lineStyle = [styles.line, style, hasJoinedScript(text) && styles.joinedScript];
  const renderLine = (textStyle) => (
    <Text {...LINE_PROPS} style={textStyle}>
      {text}
      {children}
    </Text>
  );
  if (!factor) return renderLine(lineStyle);
  return (
    <View>
      {renderLine([lineStyle, styles.placeholder])}
      <Oversampled width={2 * CARD_WIDTH} height={FRONT_HEIGHT}>
        {renderLine(scaleLengths(StyleSheet.flatten(lineStyle), factor))}
      </Oversampled>
    </View>
  );
};

export default CardText;
