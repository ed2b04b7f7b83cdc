import { clsx } from 'clsx';
import { Platform, TextInput } from 'react-native';
import { textStyles } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const { fontFamily, fontSize } = textStyles.body;
const INPUT_STYLE = {
  fontFamily,
  fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KEYBOARD_PROPS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  url: { inputMode: 'url', ...VERBATIM },
  search: { inputMode: 'search', enterKeyHint: 'search', ...VERBATIM },
};

/** An input without a box. `kind` selects the keyboard, and `lineCount` is its minimum height. */
const PlainInput = ({
  kind = 'text',
  lineCount = 1,
  isMultiline = lineCount > 1,
  className,
  ...inputProps
}) => {
  const { colors } = useTheme();
  // iOS draws the caret in this color and lightens it for a selection. Android uses it unchanged.
  const selectionColor = Platform.select({ ios: colors.focus, default: colors.pressOverlay });
  return (
    <TextInput
      multiline={isMultiline}
      scrollEnabled={isMultiline ? false : undefined}
      textAlignVertical={isMultiline ? 'top' : 'center'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.focus}
      selectionColor={selectionColor}
      selectionHandleColor={colors.focus}
      maxFontSizeMultiplier={2}
      className={clsx('-my-0.5 min-w-0 flex-1', isMultiline ? 'py-3' : 'py-0', className)}
      style={[INPUT_STYLE, { color: colors.ink, minHeight: 44 + 20 * (lineCount - 1) }]}
      {...KEYBOARD_PROPS[kind]}
      {...inputProps}
    />
  );
};

export default PlainInput;
