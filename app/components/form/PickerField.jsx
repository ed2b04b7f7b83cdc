import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/** Looks like a text field and opens a picker. With `onClear`, a set value can be removed. */
const PickerField = ({
  label,
  accessibleName = label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isInvalid = false,
  onPress,
  onClear,
  className,
}) => {
  const isClearable = Boolean(onClear && valueText);
  return (
    <FieldFrame label={label} className={className}>
      <InputBox state={isInvalid ? 'invalid' : 'idle'}>
        <Touchable
          label={`${accessibleName}, ${valueText || 'not set'}`}
          aria-invalid={isInvalid}
          onPress={onPress}
          className="-my-0.5 min-h-11 flex-1 flex-row items-center pl-3"
        >
          <AppText color={valueText ? 'ink' : 'muted'} className="flex-1 py-1">
            {valueText || placeholder}
          </AppText>
          {(isInvalid || !isClearable) && (
            <View className="px-2">
              <Icon
                name={isInvalid ? 'alert-circle' : icon}
                size={20}
                color={isInvalid ? 'dangerOutline' : 'muted'}
              />
            </View>
          )}
        </Touchable>
        {isClearable && !isInvalid && (
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={`Clear ${accessibleName.toLowerCase()}`}
            onPress={onClear}
            className="-my-0.5 -mx-1"
          />
        )}
      </InputBox>
    </FieldFrame>
  );
};

export default PickerField;
