import { FormProvider, useForm } from 'react-hook-form';

/**
 * Mounts the `form` of `useFormControl` and provides it to `children`. `useForm` renders its caller
 * again after the mount and on each submit; here, that leaves `children` as they are.
 */
const FormRoot = ({ form, children }) => {
  useForm({ formControl: form.formControl });
  return <FormProvider {...form}>{children}</FormProvider>;
};

export default FormRoot;
