import { useController } from 'react-hook-form';
import TextField from './TextField';

/**
 * A TextField bound to the field `name` of the surrounding FormProvider, or of `control`.
 * A change also revalidates the fields in `dependentNames`.
 */
const FormTextField = ({ name, control, dependentNames, ...fieldProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid, error },
  } = useController({ name, control, rules: { deps: dependentNames } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      isInvalid={invalid}
      errorText={error?.message}
      {...fieldProps}
    />
  );
};

export default FormTextField;
