// The switch that makes a drink shared, on Today and in the drink form.
import { SHARED_LABEL } from '../../journal/format';
import { ToggleChip } from '../ui/buttons/ToggleChip';

export function SharedChip(props) {
  return <ToggleChip {...props} role="switch" icon="people" label={SHARED_LABEL} />;
}
