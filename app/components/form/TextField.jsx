import { clsx } from 'clsx';
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { textStyles } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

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

function getBoxState({ isInvalid, isFocused, needsReview, isBorderless }) {
  if (isInvalid) return 'invalid';
  if (isFocused) return 'focused';
  if (needsReview) return 'flagged';
  return isBorderless ? 'borderless' : 'idle';
}

/** `kind` selects the keyboard. `lineCount` above 1 makes a multiline field of that minimum height. */
const TextField = ({
  label,
  labelAccessory,
  errorText,
  isInvalid = Boolean(errorText),
  needsReview = false,
  isBorderless = false,
  kind = 'text',
  lineCount = 1,
  leading,
  trailing,
  className,
  onBlur,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lineCount > 1;
  // iOS draws the caret in this color and lightens it for a selection. Android uses it unchanged.
  const selectionColor = Platform.select({ ios: colors.focus, default: colors.pressOverlay });
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame
      label={label}
      labelAccessory={labelAccessory}
      errorText={errorText}
      className={className}
    >
      <InputBox state={getBoxState({ isInvalid, isFocused, needsReview, isBorderless })}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          multiline={isMultiline}
          scrollEnabled={isMultiline ? false : undefined}
          textAlignVertical={isMultiline ? 'top' : 'center'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.focus}
          selectionColor={selectionColor}
          selectionHandleColor={colors.focus}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          className={clsx('-my-0.5 min-w-0 flex-1 px-3', isMultiline ? 'py-3' : 'py-0')}
          style={[INPUT_STYLE, { color: colors.ink, minHeight: 44 + 20 * (lineCount - 1) }]}
          {...KEYBOARD_PROPS[kind]}
          {...inputProps}
        />
        {isInvalid && (
          <View className="pr-2.5">
            <Icon name="alert-circle" size={20} color="dangerOutline" />
          </View>
        )}
        {trailing}
      </InputBox>
    </FieldFrame>
  );
};

export default TextField;
