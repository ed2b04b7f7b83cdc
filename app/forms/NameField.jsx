import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../components/AppText';
import FieldRow from '../components/form/FieldRow';
import TextField from '../components/form/TextField';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { formatNameParts, splitPersonName } from '../contacts/personName';
import { collapseWhitespace } from '../utils/text';
import PersonTextField from './PersonTextField';

/** The full name, and below it the given and family name, which open for correction. */
const NameField = () => {
  const fullName = useWatch({ name: 'fullName' });
  const { field: suppliedName } = useController({ name: 'suppliedName' });
  const [isOpen, setIsOpen] = useState(false);
  const isSupplied =
    suppliedName.value &&
    collapseWhitespace(suppliedName.value.text) === collapseWhitespace(fullName);
  const parts = isSupplied ? suppliedName.value.parts : splitPersonName(fullName);
  const hasName = fullName.trim() !== '';
  const mayHaveMiddleName = Boolean(parts.middleName) || fullName.trim().split(/\s+/).length > 2;
  const summary = formatNameParts(parts) || 'Given and family name';

  const renderPart = (name, label) => (
    <TextField
      label={label}
      kind="name"
      value={parts[name]}
      onChangeText={(text) =>
        suppliedName.onChange({ text: fullName, parts: { ...parts, [name]: text } })
      }
    />
  );

  return (
    <View>
      <PersonTextField name="fullName" label="Full name" kind="name" />
      {hasName && !isOpen && (
        <Touchable
          label={`Correct the name parts: ${summary}`}
          onPress={() => setIsOpen(true)}
          className="-mb-3 min-h-11 flex-row items-center gap-1.5 pb-2"
        >
          <AppText variant="label" color="secondary" numberOfLines={2} className="shrink">
            {summary}
          </AppText>
          <Icon name="pencil-outline" size={16} color="accent" />
        </Touchable>
      )}
      {hasName && isOpen && (
        <View className="mt-3 gap-3">
          <FieldRow>
            {renderPart('givenName', 'Given name')}
            {renderPart('familyName', 'Family name')}
          </FieldRow>
          {mayHaveMiddleName && renderPart('middleName', 'Middle name')}
        </View>
      )}
    </View>
  );
};

export default NameField;
