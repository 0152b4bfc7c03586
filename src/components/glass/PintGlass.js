// A pint glass, full or empty, and never part-way to anything. Each new `pourId` pours it afresh.
// The beer is a plain block, seen through a glass-shaped hole in the colour of the `ground` behind.
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { Beer } from './Beer';
import { CANVAS, EMPTY_OUTLINE, FULL_OUTLINE, PINT } from './pint';
import { PintCanvas } from './PintCanvas';

export function PintGlass({ isFull, pourId, height = 96, ground = 'background' }) {
  const palette = usePalette();
  const outline = isFull ? FULL_OUTLINE : EMPTY_OUTLINE;
  return (
    <View aria-hidden style={[styles.glass, { height }]}>
      <PintCanvas>
        <Path d={outline} fill={palette.glass} />
      </PintCanvas>
      <View style={styles.inside}>
        {isFull && <Beer key={pourId} isPouring={Boolean(pourId)} />}
      </View>
      <PintCanvas>
        <Path d={`${CANVAS} ${outline}`} fillRule="evenodd" fill={palette[ground]} />
        <Path
          d={outline}
          fill="none"
          stroke={palette.glassRim}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </PintCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { aspectRatio: PINT.aspectRatio, pointerEvents: 'none' },
  // It ends at the glass's foot, so that no sliver of rising beer shows at the canvas's edge.
  inside: { height: `${(100 * PINT.foot) / PINT.height}%`, overflow: 'hidden' },
});
