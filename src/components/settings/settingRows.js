// Each row of Settings that opens a sheet: what it shows, its form and its fields.
import { usualDetails } from '../../journal/drinks/drinks';
import { joinWithDots } from '../../journal/format';
import { choicesForm, intentionForm } from '../../journal/forms/settingsForms';
import { setupForm } from '../../journal/forms/setupForm';
import { format } from '../../lib/locale';
import { ChoiceField } from '../forms/ChoiceField';
import { DayEndField } from './DayEndField';
import { IntentionFields } from './IntentionFields';
import { MEASURES, OPTIONS, WEEK_STARTS } from './options';
import { UsualDrinkFields } from './SetupForm';
import { UnitFields } from './UnitFields';

const USUAL_DRINK = {
  title: 'Your usual',
  createForm: setupForm,
  renderFields: (form, journal) => <UsualDrinkFields form={form} journal={journal} />,
};

export const USUAL_ROWS = [
  {
    ...USUAL_DRINK,
    id: 'price',
    icon: 'cash-outline',
    label: 'Usual price',
    value: (settings) => format.price(usualDetails(settings)),
  },
  {
    ...USUAL_DRINK,
    id: 'size',
    icon: 'resize-outline',
    label: 'Size and strength',
    value: (settings) => format.sizeAndAbv(usualDetails(settings), settings.volumeUnit),
  },
];

export const FIGURE_ROWS = [
  {
    id: 'units',
    icon: 'flask-outline',
    label: 'Units',
    value: ({ volumeUnit, alcoholMeasure }) =>
      joinWithDots(volumeUnit, MEASURES[alcoholMeasure].toLowerCase()),
    createForm: choicesForm('volumeUnit', 'alcoholMeasure'),
    renderFields: (form) => <UnitFields form={form} />,
  },
  {
    id: 'intention',
    icon: 'flag-outline',
    label: 'Weekly intention',
    value: ({ weeklyIntention }) => String(weeklyIntention ?? 'Off'),
    createForm: intentionForm,
    renderFields: (form) => <IntentionFields form={form} />,
  },
  {
    id: 'week',
    icon: 'calendar-outline',
    label: 'Week starts',
    value: ({ weekStart }) => WEEK_STARTS[weekStart],
    createForm: choicesForm('weekStart'),
    renderFields: (form) => (
      <ChoiceField form={form} name="weekStart" label="First day" options={OPTIONS.weekStart} />
    ),
  },
  {
    id: 'day-end',
    icon: 'moon-outline',
    label: 'Day ends at',
    value: ({ dayEndsAt }) => OPTIONS.dayEndsAt[dayEndsAt].label,
    createForm: choicesForm('dayEndsAt'),
    renderFields: (form, journal, now) => <DayEndField form={form} journal={journal} now={now} />,
  },
];
