// Each row of Settings that opens a sheet: what it shows, its form and its fields.
import { joinWithDots } from '../../journal/format';
import {
  choicesForm,
  intentionForm,
  setupForm,
  usualSizeForm,
} from '../../journal/forms/settingsForms';
import { REGIONS } from '../../journal/settings/regions';
import { format } from '../../lib/locale';
import { ChoiceField } from '../forms/ChoiceField';
import { DropdownField } from '../forms/DropdownField';
import { SizeFields } from '../forms/SizeFields';
import { IntentionFields } from './IntentionFields';
import { MEASURES, OPTIONS, WEEK_STARTS } from './options';
import { SetupFields } from './SetupFields';
import { UnitFields } from './UnitFields';

export const USUAL_ROWS = [
  {
    id: 'region',
    icon: 'globe-outline',
    label: 'Region',
    value: ({ region }) => REGIONS[region].label,
    createForm: setupForm,
    renderFields: (form, journal) => (
      <SetupFields form={form} journal={journal} extras={['region', 'units']} />
    ),
  },
  {
    id: 'price',
    icon: 'cash-outline',
    label: 'Usual price',
    value: ({ usualPriceMinor, logCurrency }) => format.money(usualPriceMinor, logCurrency),
    createForm: setupForm,
    renderFields: (form, journal) => <SetupFields form={form} journal={journal} extras={[]} />,
  },
  {
    id: 'size',
    icon: 'resize-outline',
    label: 'Size and strength',
    value: ({ defaultVolumeMl, volumeUnit, defaultAbvPct }) =>
      format.sizeAndAbv({ volumeMl: defaultVolumeMl, abvPct: defaultAbvPct }, volumeUnit),
    createForm: usualSizeForm,
    renderFields: (form, { settings }) => (
      <SizeFields form={form} settings={settings} testIDPrefix="usual" />
    ),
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
    renderFields: (form) => (
      <DropdownField
        testID="day-end"
        form={form}
        name="dayEndsAt"
        label="Hour"
        options={OPTIONS.dayEndsAt}
        hint="A drink before this hour counts towards the evening before. Drinks already logged stay where they are."
      />
    ),
  },
];
