// A choice among a few `{ value, label, testID }` options on one track, whose thumb slides to it.
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { PressableScale } from '../buttons/PressableScale';
import { EASE_OUT, MotionView, unlessReduced } from '../motion/MotionView';
import { AppText } from '../text/AppText';

export function ChoiceBar({ label, options, value, onChange }) {
  const styles = useStyles();
  const slide = unlessReduced(motions.slide);
  const place = options.findIndex((option) => option.value === value);
  const thumb = {
    width: `${100 / options.length}%`,
    transform: [{ translateX: `${100 * place}%` }],
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <MotionView style={[StyleSheet.absoluteFill, styles.thumb, thumb, slide]} />
      {options.map((option, index) => (
        <PressableScale
          key={option.value}
          testID={option.testID}
          role="radio"
          aria-checked={index === place}
          repeatable
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <AppText kind="small" color={index === place ? 'label' : 'tertiaryLabel'} centred>
            {option.label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const motions = css.create({
  slide: {
    transitionProperty: 'transform',
    transitionDuration: 200,
    transitionTimingFunction: EASE_OUT,
  },
});

const useStyles = paletteStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: palette.muted },
  thumb: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.brand,
    backgroundColor: palette.card,
  },
  option: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: space[4] },
}));
