// The region, with the size that a tap would then log.
import { useWatch } from 'react-hook-form';
import { REGIONS } from '../../journal/settings/regions';
import { format } from '../../lib/locale';
import { Dropdown } from '../ui/inputs/Dropdown';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { OPTIONS } from './options';

export function RegionField({ form, onRegion }) {
  const { region, defaultVolumeMl, volumeUnit } = useWatch({ control: form.control });
  return (
    <FieldFrame label="Region" hint={`A tap logs ${format.volume(defaultVolumeMl, volumeUnit)}.`}>
      <Dropdown
        testID="setup-region"
        label="Region"
        text={REGIONS[region].label}
        listOptions={() => OPTIONS.region}
        value={region}
        onChange={onRegion}
      />
    </FieldFrame>
  );
}
