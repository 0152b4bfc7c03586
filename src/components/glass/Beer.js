// A block of beer under its head, as large as the glass's canvas. It rises into place once if it
// `isPouring`, as one transform: nothing is redrawn.
import { useId } from 'react';
import { css, cubicBezier } from 'react-native-reanimated';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { HIDDEN_UNTIL_STARTED, MotionView, useMotion } from '../ui/motion/useMotion';
import { BASE, BEER, BUBBLES, FOAM, PINT, SHINE, SURFACE } from './pint';
import { PintCanvas } from './PintCanvas';

export function Beer({ isPouring }) {
  const { foam, beer, deepBeer } = usePalette();
  const depth = useId();
  const pour = useMotion(isPouring && styles.pour);
  return (
    <MotionView style={[styles.block, pour]}>
      <PintCanvas>
        <Defs>
          <LinearGradient id={depth} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={beer} />
            <Stop offset={1} stopColor={deepBeer} />
          </LinearGradient>
        </Defs>
        <Path d={FOAM} fill={foam} />
        <Path d={BEER} fill={`url(#${depth})`} />
        <Path d={SURFACE} fill="none" stroke={foam} strokeOpacity={0.45} strokeWidth={6} />
        <Path d={BASE} fill={foam} fillOpacity={0.35} />
        <Path d={SHINE} stroke={foam} strokeOpacity={0.45} strokeWidth={5} strokeLinecap="round" />
        <Path d={BUBBLES} fill={foam} fillOpacity={0.6} />
      </PintCanvas>
    </MotionView>
  );
}

const styles = css.create({
  block: { width: '100%', aspectRatio: PINT.aspectRatio },
  pour: {
    ...HIDDEN_UNTIL_STARTED,
    animationName: {
      from: { opacity: 1, transform: [{ translateY: '85%' }] },
      to: { opacity: 1, transform: [{ translateY: '0%' }] },
    },
    animationDuration: 650,
    animationTimingFunction: cubicBezier(0.3, 0.7, 0.4, 1),
  },
});
