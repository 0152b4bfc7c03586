// The exchange rates that the person has entered. None is ever fetched.
import { useState } from 'react';
import { RateRow } from '../../components/rates/RateRow';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { CardList } from '../../components/ui/lists/CardList';
import { ratePairs } from '../../journal/money/rateRows';
import { pairOf } from '../../journal/money/rates';
import { useJournal } from '../../store/hooks';
import { RateSheet } from './RateSheet';

export function RatesScreen({ navigation }) {
  const { journal, today } = useJournal();
  const [openRow, setOpenRow] = useState(null);
  const { displayCurrency } = journal.settings;

  function renderRow(pair) {
    const against = pair.displayCurrency === displayCurrency ? '' : `-${pair.displayCurrency}`;
    return (
      <RateRow
        testID={`rate-row-${pair.currency}${against}`}
        journal={journal}
        pair={pair}
        today={today}
        onOpen={setOpenRow}
      />
    );
  }

  const header = (
    <TitleBar
      title="Exchange rates"
      subtitle={`Totals are shown in ${displayCurrency}`}
      onBack={navigation.goBack}
    />
  );

  return (
    <ScreenFrame header={header}>
      <CardList
        data={ratePairs(journal)}
        keyExtractor={pairOf}
        renderRow={renderRow}
        emptyText="No rates are needed. A currency appears here once you log a drink in it."
        note="The app never goes online, so rates are the ones that you enter. One rate covers every drink in its currency, past ones too."
      />
      {openRow && <RateSheet row={openRow} onClose={() => setOpenRow(null)} />}
    </ScreenFrame>
  );
}
