// The offer to do the same to the rest of a drink's round.
import { useState } from 'react';
import { SwitchRow } from '../../components/ui/inputs/SwitchRow';
import { othersLike } from '../../journal/drinks/repeats';
import { pluralise } from '../../journal/format';
import { useJournalAsOpened } from '../../store/hooks';

/** `otherIds` is empty until `alsoSwitch` is turned on. With no others, there is no switch. */
export function useOthersLike(drink, note) {
  const { journal } = useJournalAsOpened();
  const [isOn, setOn] = useState(false);
  // The same ones after a save that failed part-way, so that it can be tried again.
  const ids = othersLike(drink, journal).map((other) => other.id);

  return {
    otherIds: isOn ? ids : [],
    alsoSwitch: ids.length > 0 && (
      <SwitchRow
        testID="drink-also"
        label={`Also the ${pluralise(ids.length, 'other')} like it`}
        note={note}
        value={isOn}
        onChange={setOn}
      />
    ),
  };
}
