import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import LinkButton from '../components/LinkButton';
import NameField from './NameField';
import PersonTextField from './PersonTextField';

const OPTIONAL_FIELDS = {
  department: { label: 'Department', buttonLabel: 'Add department' },
  alternateName: { label: 'Name in another script', buttonLabel: 'Add name in other script' },
};
const OPTIONAL_FIELD_NAMES = Object.keys(OPTIONAL_FIELDS);

/** Names, title, department and company of the surrounding FormProvider. */
const IdentityFields = () => {
  const { getValues } = useFormContext();
  // The only error on the name is "Add a name or a company", which concerns both fields.
  const isUnnamed = Boolean(useFormState({ name: 'fullName' }).errors.fullName);
  const [filledNames] = useState(() => OPTIONAL_FIELD_NAMES.filter((name) => getValues(name)));
  const [addedNames, setAddedNames] = useState([]);
  const hiddenNames = OPTIONAL_FIELD_NAMES.filter(
    (name) => !filledNames.includes(name) && !addedNames.includes(name),
  );

  const renderOptionalField = (name) =>
    !hiddenNames.includes(name) && (
      <PersonTextField
        name={name}
        label={OPTIONAL_FIELDS[name].label}
        kind="name"
        autoFocus={addedNames.includes(name)}
      />
    );

  return (
    <>
      <NameField />
      {renderOptionalField('alternateName')}
      <PersonTextField name="jobTitle" label="Job title" kind="name" />
      {renderOptionalField('department')}
      <PersonTextField
        name="company"
        label="Company"
        kind="name"
        isInvalid={isUnnamed}
        dependentNames={['fullName']}
      />
      {hiddenNames.length > 0 && (
        <View className="-mt-2.5 flex-row flex-wrap gap-x-4">
          {hiddenNames.map((name) => (
            <LinkButton
              key={name}
              label={OPTIONAL_FIELDS[name].buttonLabel}
              onPress={() => setAddedNames([...addedNames, name])}
            />
          ))}
        </View>
      )}
    </>
  );
};

export default IdentityFields;
