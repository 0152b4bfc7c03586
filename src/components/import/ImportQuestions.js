// The questions that a spreadsheet leaves open. Only the currency starts with an answer.
import { StyleSheet, View } from 'react-native';
import { dateLabel } from '../../journal/time/dateLabels';
import { space } from '../../theme/metrics';
import { CurrencyDropdown } from '../forms/CurrencyDropdown';
import { ToggleChip } from '../ui/buttons/ToggleChip';
import { AppText } from '../ui/text/AppText';

const SIZE_UNITS = [
  { value: 'ml', label: 'ml', testID: 'import-ml' },
  { value: 'cl', label: 'cl', testID: 'import-cl' },
  { value: 'oz', label: 'oz', testID: 'import-oz' },
];

const PRICES_FOR = [
  { value: 'each', label: 'Each drink', testID: 'import-price-each' },
  { value: 'row', label: 'The whole row', testID: 'import-price-row' },
];

const dateOrders = ({ dayFirst, monthFirst }) => [
  { value: 'dayFirst', label: dateLabel(dayFirst), testID: 'import-day-first' },
  { value: 'monthFirst', label: dateLabel(monthFirst), testID: 'import-month-first' },
];

function Choices({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <ToggleChip
          key={option.value}
          testID={option.testID}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          // An answer can change the sheet's height, and bring another control under the finger.
          repeatable={false}
          onPress={() => onChange(option.value)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

function Question({ as: Control = Choices, ...props }) {
  return (
    <View style={styles.question}>
      <AppText aria-hidden kind="section" color="tertiaryLabel" style={styles.label}>
        {props.label}
      </AppText>
      <Control {...props} />
    </View>
  );
}

export function ImportQuestions({ questions, answers, journal, onAnswer }) {
  const { dateOrder, sizeUnit, currency, priceFor } = questions;
  const bind = (name) => ({
    value: answers[name],
    onChange: (value) => onAnswer({ [name]: value }),
  });
  return (
    <>
      {dateOrder && (
        <Question
          {...bind('dateOrder')}
          label={`“${dateOrder.text}” is`}
          options={dateOrders(dateOrder)}
        />
      )}
      {sizeUnit && (
        <Question {...bind('sizeUnit')} label={`“${sizeUnit.title}” is in`} options={SIZE_UNITS} />
      )}
      {priceFor && (
        <Question {...bind('priceFor')} label={`“${priceFor.title}” is for`} options={PRICES_FOR} />
      )}
      {currency && (
        <Question
          {...bind('currency')}
          as={CurrencyDropdown}
          testID="import-currency"
          label={`“${currency.title}” is in`}
          journal={journal}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: space[8] },
  label: { paddingHorizontal: space[4] },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8] },
  choice: { flexGrow: 1 },
});
