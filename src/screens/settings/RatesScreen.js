// The exchange rates that the person has entered. None is ever fetched.
import { useState } from 'react';
import { RateRow } from '../../components/rates/RateRow';
import { RateSheet } from '../../components/rates/RateSheet';
import { FullScreenMessage } from '../../components/ui/layout/FullScreenMessage';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { rateRows } from '../../journal/money/rateRows';
import { useActions, useJournal } from '../../store/hooks';

export function RatesScreen({ navigation }) {
  const { journal, today } = useJournal();
  const { saveRates, removeRate } = useActions();
  const [openRow, setOpenRow] = useState(null);
  const rows = rateRows(journal);

  const header = (
    <TitleBar
      title="Exchange rates"
      subtitle={`Totals are shown in ${journal.settings.displayCurrency}`}
      onBack={navigation.goBack}
    />
  );

  return (
    <ScreenFrame header={header}>
      <ScrollBody>
        {rows.length === 0 ? (
          <FullScreenMessage
            title="No rates needed"
            text="A currency appears here once you log a drink in it."
          />
        ) : (
          <ListGroup note="The app never goes online, so rates are the ones that you enter. One rate covers every drink in its currency, past ones too.">
            {rows.map((row) => (
              <RateRow key={row.currency} row={row} today={today} onPress={() => setOpenRow(row)} />
            ))}
          </ListGroup>
        )}
      </ScrollBody>
      {openRow && (
        <RateSheet
          row={openRow}
          onSave={saveRates}
          onRemove={removeRate}
          onClose={() => setOpenRow(null)}
        />
      )}
    </ScreenFrame>
  );
}
