// A choice among a few `{ value, label, testID }` options, side by side on one track.
import { View } from 'react-native';
import { corner, space, TARGET } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Touch } from './Touch';

export function OneOf({ label, options, value, onChange }) {
  const styles = useStyles();
  // Options are equal in width until large text needs more, and then they wrap.
  const share = { minWidth: `${Math.floor(99 / options.length)}%` };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.value}
            testID={option.testID}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, share, isChosen && styles.chosen]}
          >
            <AppText kind="small" ink={isChosen ? 'ink' : 'faintInk'} centred>
              {option.label}
            </AppText>
          </Touch>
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
    borderRadius: TARGET / 2 + 2,
    backgroundColor: palette.well,
  },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.brand },
}));
