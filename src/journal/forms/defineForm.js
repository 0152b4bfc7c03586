// Declares a form once, for its validation, its hints and its result.
import { object, string } from 'yup';

/**
 * `initial` holds the fields' opening values. `readers` has, for each typed field, a function from
 * all the values to `{ value }` or `{ error }`. `toResult` gets the values with typed text read.
 */
export function defineForm({ initial, readers = {}, toResult = (values) => values }) {
  const mapReaders = (each) =>
    Object.fromEntries(Object.entries(readers).map(([name, read]) => [name, each(read)]));

  const ruleOf = (read) =>
    string().test((_, { parent, createError }) => {
      const { error } = read(parent);
      return !error || createError({ message: error });
    });

  return {
    initial,
    readers,
    schema: object(mapReaders(ruleOf)),
    resultOf: (values) => toResult({ ...values, ...mapReaders((read) => read(values).value) }),
  };
}
