import { View } from 'react-native';

import CardText from './CardText';

// A system font can be wider than measured, so a line may pass its column by this much uncut.
const OVERFLOW_WIDTH = 60;
// The box of a line holds every ascender and accent. Boxes overlap where the leading is less.
const LINE_BOX_EM = 1.6;
const ALIGNMENTS = {
  left: { alignItems: 'flex-start', marginRight: -OVERFLOW_WIDTH },
  center: { alignItems: 'center', marginHorizontal: -OVERFLOW_WIDTH / 2 },
  right: { alignItems: 'flex-end', marginLeft: -OVERFLOW_WIDTH },
};

function renderLines({ lines, style, linePitch, width, marker }, align, Line) {
  const lineHeight = style.fontSize * LINE_BOX_EM;
  const marginVertical = (linePitch - lineHeight) / 2;
  return (
    <View style={{ flexDirection: 'row' }}>
      {marker && (
        <View style={{ width: marker.width, marginVertical, alignItems: 'flex-start' }}>
          <CardText text={marker.text} style={{ ...style, ...marker.style, lineHeight }} />
        </View>
      )}
      <View style={[{ width: width + OVERFLOW_WIDTH }, ALIGNMENTS[align]]}>
        {lines.map(({ text, textIndex }, index) => (
          <View key={index} style={{ marginVertical }}>
            <Line
              text={text}
              style={{ ...style, lineHeight }}
              textIndex={textIndex}
              isLast={index === lines.length - 1}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

/**
 * Draws laid out `blocks` below each other. `artwork` holds the elements of blocks without text, by
 * key. `NameLine` draws each line of the block "name". `style` positions the column.
 */
const BlockColumn = ({ blocks, align = 'left', artwork = {}, NameLine = CardText, style }) => {
  const { alignItems } = ALIGNMENTS[align];
  return (
    <View style={[{ alignItems, justifyContent: 'center' }, style]}>
      {blocks.map((block) => {
        const { key, lines, gap, height, isFlexible } = block;
        if (isFlexible) return <View key={key} style={{ flex: 1, minHeight: gap + height }} />;
        if (height === 0) return null;
        return (
          <View key={key} style={{ height, marginTop: gap, alignItems, justifyContent: 'center' }}>
            {lines.length > 0
              ? renderLines(block, align, key === 'name' ? NameLine : CardText)
              : artwork[key]}
          </View>
        );
      })}
    </View>
  );
};

export default BlockColumn;
