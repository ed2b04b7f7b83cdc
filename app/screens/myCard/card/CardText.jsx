import { Text } from 'react-native';

// Arabic through Myanmar: letter spacing would separate the joined letters of these scripts.
const JOINED_SCRIPT_PATTERN = /[\u0600-\u109f]/;

/**
 * One line of text on a card face, or nothing when `text` is empty. It is not SVG text, which
 * react-native-svg draws one character at a time on Android, without script shaping.
 * The face is artwork of a fixed size, so the system font scale does not apply.
 */
const CardText = ({ text, style, children }) => {
  if (!text) return null;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      selectable={false}
      style={[
        // The padding keeps the overhang of italic letters inside the clipping rectangle.
        { fontVariant: ['lining-nums'], paddingHorizontal: 1 },
        style,
        JOINED_SCRIPT_PATTERN.test(text) && { letterSpacing: 0 },
      ]}
    >
      {text}
      {children}
    </Text>
  );
};

export default CardText;
