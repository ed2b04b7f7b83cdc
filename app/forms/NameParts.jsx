import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import FieldRow from '../components/form/FieldRow';
import TextField from '../components/form/TextField';
import { formatNameParts, splitPersonName } from '../contacts/personName';
import { collapseWhitespace } from '../utils/text';

/** The parts of the form's full name: as fields if `isOpen`, or else `renderSummary(text)`. */
const NameParts = ({ isOpen, renderSummary }) => {
  const fullName = useWatch({ name: 'fullName' });
  const { field: suppliedName } = useController({ name: 'suppliedName' });
  if (fullName.trim() === '') return null;

  const isSupplied =
    suppliedName.value &&
    collapseWhitespace(suppliedName.value.text) === collapseWhitespace(fullName);
  const parts = isSupplied ? suppliedName.value.parts : splitPersonName(fullName);
  if (!isOpen) return renderSummary(formatNameParts(parts) || 'Given and family name');

  const mayHaveMiddleName = Boolean(parts.middleName) || fullName.trim().split(/\s+/).length > 2;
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
    <View className="mt-3 gap-3">
      <FieldRow>
        {renderPart('givenName', 'Given name')}
        {renderPart('familyName', 'Family name')}
      </FieldRow>
      {mayHaveMiddleName && renderPart('middleName', 'Middle name')}
    </View>
  );
};

export default NameParts;
