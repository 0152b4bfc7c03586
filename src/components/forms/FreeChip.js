// The switch that makes a drink shared, on Today and in the drink form.
import { SHARED_LABEL } from '../../journal/format';
import { Pill } from '../ui/Pill';

export function FreeChip(props) {
  return <Pill {...props} role="switch" icon="people" label={SHARED_LABEL} />;
}
