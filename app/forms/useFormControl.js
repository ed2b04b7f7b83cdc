import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { createFormControl } from 'react-hook-form';

/** Returns the methods of `useForm`, without `formState`, for a large form inside a FormRoot. */
export function useFormControl(schema, defaultValues) {
  const [form] = useState(() =>
    createFormControl({ resolver: zodResolver(schema), defaultValues }),
  );
  return form;
}
