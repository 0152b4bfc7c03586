// Where a year's spend stands on the ladder.
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { SmallGlasses } from '../glass/SmallGlasses';
import { AppText } from '../ui/text/AppText';

import { FittedText } from '../ui/text/FittedText';

const GLASS = [{ x: 8, y: 11, fill: 0.85 }];

export function LadderMarker({ spend, isBelowAll }) {
  const styles = useStyles();
  return (
    <View testID="ladder-marker" accessible style={styles.marker}>
      <Svg width={16} height={22}>
        <SmallGlasses glasses={GLASS} />
      </Svg>
      <AppText kind="strong" color="brandLabel" style={styles.words}>
        {isBelowAll ? 'You are here, below a bus ticket' : 'You are here'}
      </AppText>
      {/* An amount that leaves a currency out stands only beside its warning, above the ladder. */}
      <FittedText kind="strong" color="brandLabel" tabular>
        {spend.missing.length === 0 && format.spend(spend)}
      </FittedText>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  marker: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space[8],
    padding: space[12],
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.brandTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
