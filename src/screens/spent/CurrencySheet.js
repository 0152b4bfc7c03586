// One foreign currency: its rate, and its trips that touch a `range`.
import { useState } from 'react';
import { RateRow } from '../../components/rates/RateRow';
import { TotalRow } from '../../components/spent/TotalRow';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { tripsTouching } from '../../journal/figures/trips';
import { currencyLabel } from '../../journal/money/currencies';
import { rangeLabel } from '../../journal/time/dateLabels';
import { useJournal } from '../../store/hooks';
import { RateSheet } from '../settings/RateSheet';

export function CurrencySheet({ currency, range, onClose }) {
  const { journal, today } = useJournal();
  const [openRow, setOpenRow] = useState(null);
  const { displayCurrency } = journal.settings;

  return (
    <>
      <BottomSheet
        title={currencyLabel(currency)}
        footer={
          <ActionButton testID="sheet-cancel" label="Close" kind="secondary" onPress={onClose} />
        }
        onDismiss={onClose}
      >
        <ListGroup>
          <RateRow
            testID="currency-rate"
            journal={journal}
            pair={{ currency, displayCurrency }}
            today={today}
            onOpen={setOpenRow}
          />
        </ListGroup>
        <ListGroup title="Trips">
          {tripsTouching(journal, currency, range).map((trip) => (
            <TotalRow
              key={trip.from}
              testID="trip-row"
              title={rangeLabel(trip, today)}
              total={trip}
              displayCurrency={displayCurrency}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      {openRow && <RateSheet row={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}
