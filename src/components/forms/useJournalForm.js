// Runs one of the journal's forms on react-hook-form. `createForm` is called once, on opening, and
// returns `{ defaultValues, schema, toResult, followChange }`. The form that it gives never changes, so
// whatever shows its values or its state asks for them, and only that renders again.
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

export function useJournalForm(createForm) {
  const [{ defaultValues, schema, toResult, followChange }] = useState(createForm);
  const { control, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: yupResolver(schema),
  });
  const wasRefused = useRef(false);

  return {
    control,
    schema,
    submitTo: (save) =>
      handleSubmit(
        (values) => save(toResult(values)),
        () => (wasRefused.current = true),
      ),

    /** Sets some values and those that follow from them. One can settle another's error. */
    change(changes) {
      Object.entries(followChange?.(getValues(), changes) ?? changes).forEach(([name, value]) =>
        setValue(name, value, { shouldDirty: true }),
      );
      if (wasRefused.current) trigger();
    },
  };
}
