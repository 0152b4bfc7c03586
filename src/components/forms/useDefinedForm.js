// Runs one of the journal's form definitions on react-hook-form. `define` is called once, on opening.
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

export function useDefinedForm(define) {
  const [{ initial, readers, schema, resultOf }] = useState(define);
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues: initial,
    resolver: yupResolver(schema),
  });
  const { isDirty, isSubmitted, isSubmitting } = formState;

  return {
    control,
    readers,
    initial,
    getValues,
    isDirty,
    isSubmitting,
    submitTo: (save) => handleSubmit((values) => save(resultOf(values))),

    /** Sets several values. One can settle another's error, so all are checked again. */
    change(values) {
      Object.entries(values).forEach(([name, value]) =>
        setValue(name, value, { shouldDirty: true }),
      );
      if (isSubmitted) trigger();
    },
  };
}
