import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import PersonTextField from './PersonTextField';
import { usePhoneLabel } from './usePhoneLabel';

/** The row `name` of the phone list. Its chip opens the labels below the number. */
const PhoneField = ({ name, accessibleName, ...fieldProps }) => {
  const { chip, choices } = usePhoneLabel(name, accessibleName);
  const isNarrow = useIsNarrow();

  return (
    <View>
      <PersonTextField
        name={name}
        accessibleName={accessibleName}
        inputAccessory={!isNarrow && <View className="-my-0.5 -ml-2 mr-1.5">{chip}</View>}
        {...fieldProps}
      />
      {isNarrow && <View className="flex-row">{chip}</View>}
      {choices}
    </View>
  );
};

export default PhoneField;
