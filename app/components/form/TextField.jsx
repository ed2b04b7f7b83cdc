import { memo, useState } from 'react';
import { View } from 'react-native';
import Icon from '../Icon';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import PlainInput from './PlainInput';

function getBoxState({ isInvalid, isFocused, isBorderless }) {
  if (isInvalid) return 'invalid';
  if (isFocused) return 'focused';
  return isBorderless ? 'borderless' : 'idle';
}

/** A PlainInput in its box, with a label and an error message. */
const TextField = ({
  label,
  labelAccessory,
  errorText,
  isInvalid = Boolean(errorText),
  isBorderless = false,
  leading,
  trailing,
  className,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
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
      <InputBox state={getBoxState({ isInvalid, isFocused, isBorderless })}>
        {leading}
        <PlainInput
          aria-label={label}
          aria-invalid={isInvalid}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          className="px-3"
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

export default memo(TextField);
