// How volume and alcohol are shown.
import { ChoiceField } from '../forms/ChoiceField';
import { OPTIONS } from './options';

export function UnitFields({ form }) {
  return (
    <>
      <ChoiceField form={form} name="volumeUnit" label="Volume" options={OPTIONS.volumeUnit} />
      <ChoiceField
        form={form}
        name="alcoholMeasure"
        label="Alcohol"
        options={OPTIONS.alcoholMeasure}
      />
    </>
  );
}
