// The small forms of Settings. Each one's result holds the settings that it changes.
import { number, object } from 'yup';
import { INTENTION } from '../limits';
import { countField, ignoredAs } from './fields';

export const intentionForm = ({ settings: { weeklyIntention } }, { format }) => ({
  defaultValues: { isOn: weeklyIntention !== null, intention: String(weeklyIntention ?? '') },
  schema: object({
    intention: number().when('isOn', ([isOn]) =>
      isOn ? countField(INTENTION, format) : ignoredAs(null),
    ),
  }),
  toResult: ({ intention }) => ({ weeklyIntention: intention }),
});

/** A form for settings that are only chosen, and so cannot be wrong. */
export const choicesForm =
  (...names) =>
  ({ settings }) => ({
    defaultValues: Object.fromEntries(names.map((name) => [name, settings[name]])),
    schema: object(),
    toResult: (values) => values,
  });
