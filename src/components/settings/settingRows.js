// Each row of Settings that opens a sheet: what it shows, its form and its fields.
import { joinWithDots } from '../../journal/format';
import {
  intentionForm,
  setupForm,
  unitsForm,
  usualSizeForm,
  weekStartForm,
} from '../../journal/forms/settingsForms';
import { REGIONS } from '../../journal/settings/regions';
import { format } from '../../lib/locale';
import { ChoiceField } from '../forms/ChoiceField';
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
    define: setupForm,
    fields: (form, journal) => (
      <SetupFields form={form} journal={journal} parts={['region', 'units']} />
    ),
  },
  {
    id: 'price',
    icon: 'cash-outline',
    label: 'Usual price',
    value: ({ usualPriceMinor, logCurrency }) => format.money(usualPriceMinor, logCurrency),
    define: setupForm,
    fields: (form, journal) => <SetupFields form={form} journal={journal} parts={[]} />,
  },
  {
    id: 'size',
    icon: 'resize-outline',
    label: 'Size and strength',
    value: ({ defaultVolumeMl, volumeUnit, defaultAbvPct }) =>
      joinWithDots(format.volume(defaultVolumeMl, volumeUnit), format.abv(defaultAbvPct)),
    define: usualSizeForm,
    fields: (form, { settings }) => (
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
    define: unitsForm,
    fields: (form) => <UnitFields form={form} />,
  },
  {
    id: 'intention',
    icon: 'flag-outline',
    label: 'Weekly intention',
    value: ({ weeklyIntention }) => String(weeklyIntention ?? 'Off'),
    define: intentionForm,
    fields: (form) => <IntentionFields form={form} />,
  },
  {
    id: 'week',
    icon: 'calendar-outline',
    label: 'Week starts',
    value: ({ weekStart }) => WEEK_STARTS[weekStart],
    define: weekStartForm,
    fields: (form) => (
      <ChoiceField form={form} name="weekStart" label="First day" options={OPTIONS.weekStart} />
    ),
  },
];
