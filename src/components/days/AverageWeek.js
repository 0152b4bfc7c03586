// An average week's four figures, and how many weeks they come from. With no `average` it keeps its size.
import { StyleSheet, View } from 'react-native';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { ListGroup } from '../ui/lists/ListGroup';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

/** `children` stand beneath the figures. */
export function AverageWeek({ testID, title, average, settings, children }) {
  const measure = settings.alcoholMeasure === 'units' ? 'Units' : 'Std drinks';
  const figures = average && [
    ...[average.count, average.alcohol, average.quietDays].map((each) => format.number(each, 1, 1)),
    format.spend(average.spend),
  ];

  return (
    <ListGroup testID={testID} title={title}>
      <View style={styles.figures}>
        {['Drinks', measure, 'Quiet days', 'Spent'].map((label, index) => (
          <View key={label} accessible style={styles.figure}>
            <FittedText kind="heading" tabular centred>
              {figures?.[index] ?? '—'}
            </FittedText>
            <AppText kind="note" color="tertiaryLabel" centred>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // A long amount, or large text, takes another line before it shrinks.
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8], padding: space[12] },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
