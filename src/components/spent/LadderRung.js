// One rung of the ladder: a picture on the rail that joins them all, some words and an amount.
import { View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

const PICTURE_SIZE = 32;

export function LadderRung({ picture, label, amount, isMarker }) {
  const styles = useStyles();
  const emphasis = isMarker && { kind: 'strong', color: 'brandLabel' };
  return (
    <View
      testID={isMarker ? 'ladder-marker' : 'ladder-item'}
      accessible
      style={[styles.rung, isMarker && styles.marker]}
    >
      <View style={styles.rail} />
      <View style={[styles.picture, isMarker && styles.markerPicture]}>{picture}</View>
      <View style={styles.words}>
        <AppText {...emphasis} style={styles.label}>
          {label}
        </AppText>
        <FittedText color="secondaryLabel" {...emphasis} tabular>
          {amount}
        </FittedText>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  rung: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    paddingHorizontal: space[12],
    paddingVertical: space[8],
  },
  marker: { backgroundColor: palette.brandTint },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space[12] + PICTURE_SIZE / 2 - 1,
    width: 2,
    backgroundColor: palette.outline,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.muted,
  },
  markerPicture: { borderWidth: 2, borderColor: palette.brand, backgroundColor: palette.card },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space[8],
  },
  // It wraps beside the amount, which drops beneath only if it needs most of the line.
  label: { flexGrow: 1, width: '60%' },
}));
