import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../components/Chip';
import LinkButton from '../components/LinkButton';
import { getPhoneLabelTitle, isKnownPhoneLabel, PHONE_LABEL_TITLES } from '../contacts/person';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useTheme } from '../theme/useTheme';
import PersonTextField from './PersonTextField';
import { useFieldAssist } from './useFieldAssist';

/** The row `name` of the phone list. Its chip opens the labels below the number. */
const PhoneField = ({ name, accessibleName, onRemove, ...fieldProps }) => {
  const { colors } = useTheme();
  const { field: label } = useController({ name: name.replace(/value$/, 'label') });
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  // The input has room for two buttons, so beside the line chooser Remove moves below the labels.
  const isInputFull = Boolean(useFieldAssist()?.chooseLine) && !isNarrow;
  const hasLabel = isKnownPhoneLabel(label.value);
  const title = getPhoneLabelTitle(label.value);

  const selectLabel = (value) => {
    label.onChange(value === label.value ? '' : value);
    setIsOpen(false);
  };

  const labelChip = (
    <Chip
      text={hasLabel ? title : 'Label'}
      label={`Label of ${accessibleName.toLowerCase()}, ${hasLabel ? title : 'not set'}`}
      aria-expanded={isOpen}
      trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
      onPress={() => setIsOpen(!isOpen)}
    />
  );

  return (
    <View>
      <PersonTextField
        name={name}
        accessibleName={accessibleName}
        onRemove={isInputFull ? undefined : onRemove}
        inputAccessory={!isNarrow && <View className="-my-0.5 -ml-2 mr-1.5">{labelChip}</View>}
        {...fieldProps}
      />
      {isNarrow && !isOpen && <View className="flex-row">{labelChip}</View>}
      {isOpen && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {Object.entries(PHONE_LABEL_TITLES).map(([value, text]) => {
            const isSelected = value === label.value;
            return (
              <Chip
                key={value}
                text={text}
                role="radio"
                aria-checked={isSelected}
                icon={isSelected ? 'check' : undefined}
                palette={isSelected ? { fill: colors.ink, text: colors.surface } : undefined}
                onPress={() => selectLabel(value)}
              />
            );
          })}
        </View>
      )}
      {isOpen && isInputFull && onRemove && (
        <LinkButton
          icon="close"
          label={`Remove ${accessibleName.toLowerCase()}`}
          onPress={onRemove}
        />
      )}
    </View>
  );
};

export default PhoneField;
