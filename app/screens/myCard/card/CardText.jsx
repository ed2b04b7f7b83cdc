import { Text } from 'react-native';

import { hasJoinedScript } from '../layout/wrapCardText';

/**
 * One line of text on a card face. It is not SVG text, which react-native-svg draws one character
 * at a time on Android, without script shaping.
 * The face is artwork of a fixed size, so the system font scale does not apply.
 */
const CardText = ({ text, style, children }) => (
  <Text
    allowFontScaling={false}
    numberOfLines={1}
    selectable={false}
    style={[
      // The padding keeps the overhang of italic letters inside the clipping rectangle.
      { fontVariant: ['lining-nums'], paddingHorizontal: 1 },
      style,
      hasJoinedScript(text) && { letterSpacing: 0 },
    ]}
  >
    {text}
    {children}
  </Text>
);

export default CardText;
