import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../components/Chip';
import { getPhoneLabelTitle, isKnownPhoneLabel, PHONE_LABEL_TITLES } from '../contacts/person';
import { useTheme } from '../theme/useTheme';

/**
 * Returns the controls for the label of the phone number field `name`: a `chip`, and the `choices`
 * that it opens. Typing the number does not render the chip again.
 */
export function usePhoneLabel(name, accessibleName) {
  const { colors } = useTheme();
  const { value: label, onChange } = useController({ name: name.replace(/value$/, 'label') }).field;
  const [isOpen, setIsOpen] = useState(false);

  const chip = useMemo(() => {
    const title = isKnownPhoneLabel(label) ? getPhoneLabelTitle(label) : null;
    return (
      <Chip
        text={title ?? 'Label'}
        label={`Label of ${accessibleName.toLowerCase()}, ${title ?? 'not set'}`}
        aria-expanded={isOpen}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
    );
  }, [label, accessibleName, isOpen]);
  if (!isOpen) return { chip };

  const selectLabel = (value) => {
    onChange(value === label ? '' : value);
    setIsOpen(false);
  };
  const choices = (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {Object.entries(PHONE_LABEL_TITLES).map(([value, text]) => (
        <Chip
          key={value}
          text={text}
          role="radio"
          aria-checked={value === label}
          icon={value === label ? 'check' : undefined}
          palette={value === label ? { fill: colors.ink, text: colors.surface } : undefined}
          onPress={() => selectLabel(value)}
        />
      ))}
    </View>
  );
  return { chip, choices };
}
