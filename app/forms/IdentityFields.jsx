import { useFormState } from 'react-hook-form';
import { useFieldAssist } from './useFieldAssist';
import FieldRow from '../components/form/FieldRow';
import PersonTextField from './PersonTextField';

/** Name, title and company of the surrounding FormProvider. */
const IdentityFields = () => {
  const isInReview = Boolean(useFieldAssist());
  // The only error on the name is "Add a name or a company", which concerns both fields.
  const isUnnamed = Boolean(useFormState({ name: 'fullName' }).errors.fullName);
  return (
    <>
      <PersonTextField name="fullName" label="Full name" kind="name" />
      <FieldRow isStacked={isInReview}>
        <PersonTextField name="jobTitle" label="Job title" kind="name" />
        <PersonTextField
          name="company"
          label="Company"
          kind="name"
          isInvalid={isUnnamed}
          dependentNames={['fullName']}
        />
      </FieldRow>
    </>
  );
};

export default IdentityFields;
