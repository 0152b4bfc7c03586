// Runs one of the journal's forms on react-hook-form. `createForm` is called once, on opening, and
// returns `{ defaultValues, schema, toResult, followChange }`.
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

export function useJournalForm(createForm) {
  const [{ defaultValues, schema, toResult, followChange }] = useState(createForm);
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: yupResolver(schema),
  });
  const { isDirty, isSubmitted, isSubmitting } = formState;

  return {
    control,
    schema,
    isDirty,
    isSubmitting,
    submitTo: (save) => handleSubmit((values) => save(toResult(values))),

    /** Sets some values and those that follow from them. One can settle another's error. */
    change(changes) {
      Object.entries(followChange?.(getValues(), changes) ?? changes).forEach(([name, value]) =>
        setValue(name, value, { shouldDirty: true }),
      );
      if (isSubmitted) trigger();
    },
  };
}
