// One day's drinks, to add to, edit and delete.
import { useState } from 'react';
import { DrinkList } from '../../components/days/DrinkList';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { AppText } from '../../components/ui/text/AppText';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { inTimeOrder } from '../../journal/drinks/drinks';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { joinWithDots, pluralise } from '../../journal/format';
import { dayRange } from '../../journal/time/calendar';
import { dayLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';
import { AddDrink } from './AddDrink';
import { DeleteDrink } from './DeleteDrink';
import { EditDrink } from './EditDrink';

/** Amounts are as logged, so a day needs no exchange rate. */
function summaryOf(figures, settings) {
  if (figures.count === 0) return null;
  const paid = figures.spend.totals.filter((total) => total.minor > 0);
  const amounts = paid.map(({ minor, currency }) => format.money(minor, currency));
  return joinWithDots(
    pluralise(figures.count, 'drink'),
    ...amounts,
    format.alcohol(figures, settings),
  );
}

export function DayScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { journal, today } = useJournal();
  const unit = journal.settings.volumeUnit;

  const [isAdding, setAdding] = useState(false);
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);

  const header = (
    <TitleBar
      title={dayLabel(dayKey, today)}
      subtitle={summaryOf(rangeFigures(journal, dayRange(dayKey), today), journal.settings)}
      onBack={navigation.goBack}
    />
  );
  const footer =
    dayKey > today ? (
      <AppText kind="note" color="tertiaryLabel" centred>
        {`Your day is still ${dayLabel(today, today)}, so nothing can be added to this one yet.`}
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
    <ScreenFrame header={header} footer={footer}>
      <DrinkList
        drinks={inTimeOrder(drinksOn(journal.days, dayKey))}
        unit={unit}
        onEdit={setEditing}
        onDelete={setDeleting}
      />
      {isAdding && <AddDrink dayKey={dayKey} onClose={() => setAdding(false)} />}
      {editing && (
        <EditDrink
          drink={editing}
          onDelete={() => setDeleting(editing)}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting && (
        <DeleteDrink
          drink={deleting}
          unit={unit}
          onDeleted={() => setEditing(null)}
          onClose={() => setDeleting(null)}
        />
      )}
    </ScreenFrame>
  );
}
