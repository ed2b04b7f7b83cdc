import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleFont(Component, fontScale) {
  const { render } = Component;
  Component.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    if (!fontSize || props.allowFontScaling === false) return render(props, ref);
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/** Applies a phone's text size setting, which react-native-web lacks. Call it before rendering. */
export function simulateFontScale(fontScale) {
  scaleFont(Text, fontScale);
  scaleFont(TextInput, fontScale);
  const { get } = Dimensions;
  Dimensions.get = (name) => Object.assign(get(name), { fontScale });
}
