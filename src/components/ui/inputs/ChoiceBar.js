// A choice among a few `{ value, label, testID }` options, side by side on one track.
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { PressableScale } from '../buttons/PressableScale';
import { AppText } from '../text/AppText';

export function ChoiceBar({ label, options, value, onChange }) {
  const styles = useStyles();
  // Options are equal in width until large text needs more, and then they wrap.
  const share = { minWidth: `${Math.floor(99 / options.length)}%` };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <PressableScale
            key={option.value}
            testID={option.testID}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, share, isChosen && styles.chosen]}
          >
            <AppText kind="small" color={isChosen ? 'label' : 'tertiaryLabel'} centred>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: MIN_TOUCH_SIZE / 2 + 2,
    backgroundColor: palette.muted,
  },
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space[8],
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.brand },
}));
