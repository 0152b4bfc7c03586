// A title between arrows that step to the previous and next `noun`. An arrow with no handler is off.
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../text/FittedText';
import { LiveRegion } from '../text/LiveRegion';
import { IconButton } from './IconButton';

/** `children` take the place of the plain title, which is still what a screen reader is told. */
export function ArrowStepper({ testIDPrefix, noun, title, onPrevious, onNext, style, children }) {
  const renderArrow = (id, icon, direction, onPress) => (
    <IconButton
      testID={`${testIDPrefix}-${id}`}
      icon={icon}
      label={`${direction} ${noun}`}
      repeatable
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <View style={[styles.stepper, style]}>
      {renderArrow('prev', 'chevron-back', 'Previous', onPrevious)}
      <LiveRegion message={title} style={styles.title}>
        {children ?? (
          <FittedText testID={`${testIDPrefix}-title`} kind="strong" centred>
            {title}
          </FittedText>
        )}
      </LiveRegion>
      {renderArrow('next', 'chevron-forward', 'Next', onNext)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
