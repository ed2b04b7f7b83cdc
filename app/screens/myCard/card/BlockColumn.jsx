/** @jsxImportSource react */
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import CardText from './CardText';

// A system font can be wider than measured, so a line may pass its column by this much uncut.
const OVERFLOW_WIDTH = 60;
// The box of a line holds every ascender and accent. Boxes overlap where the leading is less.
const LINE_BOX_EM = 1.6;

const alignmentStyles = StyleSheet.create({
  left: { alignItems: 'flex-start', justifyContent: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
  right: { alignItems: 'flex-end', justifyContent: 'center' },
});
const overflowStyles = StyleSheet.create({
  left: { marginRight: -OVERFLOW_WIDTH },
  center: { marginHorizontal: -OVERFLOW_WIDTH / 2 },
  right: { marginLeft: -OVERFLOW_WIDTH },
});
const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, alignItems: 'flex-start' },
});

// Compared by value, so that a keystroke in the form renders only the block that it changes.
const TextBlock = memo(function TextBlock({ block, align, Line }) {
  const { lines, style, linePitch, width, height, gap, marker } = block;
  const lineHeight = style.fontSize * LINE_BOX_EM;
  const markerWidth = marker?.width ?? 0;
  return (
    <View
      style={[
        alignmentStyles[align],
        overflowStyles[align],
        { width: markerWidth + width + OVERFLOW_WIDTH, height, marginTop: gap },
      ]}
    >
      {lines.map(({ text, textIndex }, index) => (
        <View
          key={index}
          style={{ marginVertical: (linePitch - lineHeight) / 2, marginLeft: markerWidth }}
        >
          {marker && index === 0 && (
            <View style={[styles.marker, { left: -markerWidth, width: markerWidth }]}>
              <CardText text={marker.text} style={{ ...style, ...marker.style, lineHeight }} />
            </View>
          )}
          <Line
            text={text}
            style={{ ...style, lineHeight }}
            textIndex={textIndex}
            isLast={index === lines.length - 1}
          />
        </View>
      ))}
    </View>
  );
}, isEqual);

/**
 * Draws laid out `blocks` below each other. `artwork` holds the elements of blocks without text, by
 * key. `NameLine` draws each line of the block "name". `style` positions the column.
 */
const BlockColumn = ({ blocks, align = 'left', artwork = {}, NameLine = CardText, style }) => (
  <View style={[alignmentStyles[align], style]}>
    {blocks.map((block) => {
      const { key, lines, gap, height, isFlexible } = block;
      if (isFlexible) return <View key={key} style={{ flex: 1, minHeight: gap + height }} />;
      if (height === 0) return null;
      if (lines.length > 0) {
        const Line = key === 'name' ? NameLine : CardText;
        return <TextBlock key={key} block={block} align={align} Line={Line} />;
      }
      return (
        <View key={key} style={[alignmentStyles[align], { height, marginTop: gap }]}>
          {artwork[key]}
        </View>
      );
    })}
  </View>
);

export default BlockColumn;
