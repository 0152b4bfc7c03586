// The options of each setting that is a choice.
import { REGIONS } from '../../journal/settings/regions';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const VOLUME_UNITS = { ml: 'Millilitres', oz: 'Ounces' };
export const MEASURES = { units: 'Units', standard: 'Standard drinks' };
export const WEEK_STARTS = { mon: 'Monday', sun: 'Sunday' };

export const OPTIONS = {
  region: Object.entries(REGIONS).map(([value, { label }]) => ({ value, label })),
  volumeUnit: optionsOf(VOLUME_UNITS),
  alcoholMeasure: optionsOf(MEASURES),
  weekStart: optionsOf(WEEK_STARTS),
  isOn: [
    { value: false, label: 'Off', testID: 'intention-off' },
    { value: true, label: 'On', testID: 'intention-on' },
  ],
};
