import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import LinkButton from '../components/LinkButton';
import PersonTextField from './PersonTextField';

/** Any number of phones or emails, each in a `Field`. The list always shows at least one row. */
const ValueListField = ({
  name,
  label,
  kind,
  emptyRow = { value: '' },
  Field = PersonTextField,
}) => {
  const { fields: rows, append, remove } = useFieldArray({ name });
  const addButton = (
    <LinkButton
      label={`Add ${label.toLowerCase()}`}
      onPress={() => append(emptyRow, { focusName: `${name}.${rows.length}.value` })}
      className="-my-[13px]"
    />
  );
  return (
    <View className="gap-2">
      {rows.map((row, index) => (
        <Field
          key={row.id}
          name={`${name}.${index}.value`}
          kind={kind}
          label={index === 0 ? label : undefined}
          accessibleName={index === 0 ? label : `${label} ${index + 1}`}
          labelAccessory={index === 0 && addButton}
          onRemove={rows.length > 1 ? () => remove(index) : undefined}
        />
      ))}
    </View>
  );
};

export default ValueListField;
