// The options of each setting that is a choice.
import { DAY_END_HOUR } from '../../journal/limits';
import { REGIONS } from '../../journal/settings/regions';
import { clockText } from '../../journal/time/timestamps';
import { format } from '../../lib/locale';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const VOLUME_UNITS = { ml: 'Millilitres', oz: 'Ounces' };
export const MEASURES = { units: 'Units', standard: 'Standard drinks' };
export const WEEK_STARTS = { mon: 'Monday', sun: 'Sunday' };

export const OPTIONS = {
  region: Object.entries(REGIONS).map(([value, { label }]) => ({ value, label })),
  volumeUnit: optionsOf(VOLUME_UNITS),
  alcoholMeasure: optionsOf(MEASURES),
  weekStart: optionsOf(WEEK_STARTS),
  dayEndsAt: Array.from({ length: DAY_END_HOUR.max + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? 'Midnight' : format.clockTime(clockText(hour * 60)),
  })),
};
