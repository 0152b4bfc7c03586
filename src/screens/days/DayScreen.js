// One day's drinks, to add to, edit and delete.
import { useState } from 'react';
import { DrinkList } from '../../components/days/DrinkList';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { AppText } from '../../components/ui/text/AppText';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { inTimeOrder } from '../../journal/drinks/drinks';
import { measuresOf } from '../../journal/drinks/measures';
import { joinWithDots, pluralise } from '../../journal/format';
import { totalsByCurrency } from '../../journal/money/spend';
import { dayLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';
import { AddDrink } from './AddDrink';
import { DeleteDrink } from './DeleteDrink';
import { EditDrink } from './EditDrink';

/** Amounts are as logged, so a day needs no exchange rate. */
function summaryOf(drinks, settings) {
  if (drinks.length === 0) return null;
  const paid = totalsByCurrency(drinks).filter((total) => total.minor > 0);
  const amounts = paid.map(({ minor, currency }) => format.money(minor, currency));
  return joinWithDots(
    pluralise(drinks.length, 'drink'),
    ...amounts,
    format.alcohol(measuresOf(drinks), settings),
  );
}

export function DayScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { journal, today } = useJournal();
  const drinks = inTimeOrder(drinksOn(journal.days, dayKey));

  const [isAdding, setAdding] = useState(false);
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);

  const header = (
    <TitleBar
      title={dayLabel(dayKey, today)}
      subtitle={summaryOf(drinks, journal.settings)}
      onBack={navigation.goBack}
    />
  );
  const footer =
    dayKey > today ? (
      <AppText kind="note" color="tertiaryLabel" centred>
        This day is still ahead where you are, so nothing can be added to it yet.
      </AppText>
    ) : (
      <ActionButton
        testID="add-drink"
        icon="add"
        label="Add a drink"
        onPress={() => setAdding(true)}
      />
    );

  return (
    <ScreenFrame header={header}>
      <DrinkList
        drinks={drinks}
        unit={journal.settings.volumeUnit}
        footer={footer}
        onEdit={setEditing}
        onDelete={setDeleting}
      />
      {isAdding && <AddDrink journal={journal} dayKey={dayKey} onClose={() => setAdding(false)} />}
      {editing && (
        <EditDrink
          journal={journal}
          drink={editing}
          onDelete={() => setDeleting(editing)}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting && (
        <DeleteDrink
          drink={deleting}
          unit={journal.settings.volumeUnit}
          onDeleted={() => setEditing(null)}
          onClose={() => setDeleting(null)}
        />
      )}
    </ScreenFrame>
  );
}
