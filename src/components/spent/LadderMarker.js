// Where a year's spend stands on the ladder.
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { SmallGlasses } from '../glass/SmallGlasses';
import { AppText } from '../ui/AppText';

const GLASS = [{ x: 8, y: 11, fill: 0.85 }];

export function LadderMarker({ spend, isBelowAll }) {
  const styles = useStyles();
  return (
    <View testID="ladder-marker" accessible style={styles.marker}>
      <Svg width={16} height={22}>
        <SmallGlasses glasses={GLASS} />
      </Svg>
      <AppText kind="strong" ink="brandInk" style={styles.words}>
        {isBelowAll ? 'You are here, below a bus ticket' : 'You are here'}
      </AppText>
      <AppText kind="strong" ink="brandInk" figure>
        {format.spend(spend)}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  marker: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.tight,
    padding: space.snug,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.brandWash,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
