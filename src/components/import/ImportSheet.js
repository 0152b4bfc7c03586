// Shows what importing a spreadsheet would store, and asks what the file leaves open.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinWithDots, pluralise } from '../../journal/format';
import { isAnswered, isOpen } from '../../journal/spreadsheet/importPlan';
import { datesText, importNotes, spendText } from '../../journal/spreadsheet/importText';
import { dateLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { SheetButtons } from '../ui/overlays/SheetButtons';
import { AppText } from '../ui/text/AppText';
import { ImportQuestions } from './ImportQuestions';

const DRINKS_SHOWN = 3;

/** A figure that hangs on an open question is not shown. */
const knownIn =
  ({ sheet, answers }) =>
  (question, text) =>
    !isOpen(sheet, answers, question) && text;

function Summary({ offer, heading }) {
  const [{ drinks }, known] = [offer.plan, knownIn(offer)];
  return (
    <View testID="import-summary" style={styles.summary}>
      {heading}
      {drinks.length > 0 && (
        <AppText color="secondaryLabel" centred maxFontSizeMultiplier={1.5}>
          {joinWithDots(
            known('dateOrder', datesText(drinks)),
            known('priceFor', spendText(drinks, format)),
          ) || 'Answer below to see them'}
        </AppText>
      )}
    </View>
  );
}

function FirstDrinks({ offer, unit }) {
  const [{ drinks }, known] = [offer.plan, knownIn(offer)];
  return (
    <ListGroup title={drinks.length > DRINKS_SHOWN ? 'The first three' : 'To be added'}>
      {drinks.slice(0, DRINKS_SHOWN).map((drink, index) => (
        <ListRow
          key={index}
          testID="import-drink"
          label={joinWithDots(
            known('dateOrder', dateLabel(drink.dayKey)),
            format.time(drink.loggedAt),
          )}
          note={joinWithDots(
            drink.name,
            known('sizeUnit', format.volume(drink.volumeMl, unit)),
            format.abv(drink.abvPct),
          )}
          value={known('priceFor', format.price(drink))}
        />
      ))}
    </ListGroup>
  );
}

function Notes({ offer, settings }) {
  return (
    <View testID="import-notes" style={styles.notes}>
      {importNotes(offer.sheet, offer.plan, settings, format).map((note) => (
        <AppText key={note} kind="note" color="secondaryLabel">
          {note}
        </AppText>
      ))}
    </View>
  );
}

/** An answer shows at once, and `onAnswer` then brings the `offer` up to date with it. */
export function ImportSheet({ offer, journal, onAnswer, onImport, onClose }) {
  const [answers, setAnswers] = useState(offer.answers);
  const [isSaving, setSaving] = useState(false);
  const count = offer.plan.drinks.length;
  const isBusy = isSaving || answers !== offer.answers;
  const isReady = isAnswered(offer.sheet, answers);

  function answer(changes) {
    const next = { ...answers, ...changes };
    setAnswers(next);
    onAnswer(offer.sheet, next);
  }

  async function save() {
    setSaving(true);
    await onImport(offer);
    onClose();
  }

  return (
    <BottomSheet
      title={count > 0 ? `Import ${pluralise(count, 'drink')}?` : 'Nothing to import'}
      renderHeader={(heading) => <Summary offer={offer} heading={heading} />}
      onDismiss={() => isBusy || onClose()}
      footer={
        <SheetButtons
          testID="import-save"
          label="Import"
          disabled={!isReady || count === 0}
          isBusy={isBusy}
          onPress={save}
          onCancel={onClose}
        />
      }
    >
      <ImportQuestions
        questions={offer.sheet.questions}
        answers={answers}
        journal={journal}
        onAnswer={answer}
      />
      {count > 0 && <FirstDrinks offer={offer} unit={journal.settings.volumeUnit} />}
      <Notes offer={offer} settings={journal.settings} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: space[4] }, notes: { gap: space[8] } });
