// A block of beer under its head, as large as the glass's canvas. It rises into place once if it
// `isPouring`, as one transform: nothing is redrawn.
import Animated, { css, cubicBezier } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { useMotion } from '../ui/useMotion';
import { BEER, BUBBLES, FOAM, SHINE } from './pint';

export function Beer({ canvas, isPouring }) {
  const { foam, beer } = usePalette();
  const pour = useMotion(isPouring && styles.pour);
  return (
    <Animated.View style={pour}>
      <Svg {...canvas}>
        <Path d={FOAM} fill={foam} />
        <Path d={BEER} fill={beer} />
        <Path d={SHINE} stroke={foam} strokeOpacity={0.45} strokeWidth={6} strokeLinecap="round" />
        <Path d={BUBBLES} fill={foam} fillOpacity={0.6} />
      </Svg>
    </Animated.View>
  );
}

const styles = css.create({
  pour: {
    animationName: {
      from: { transform: [{ translateY: '85%' }] },
      to: { transform: [{ translateY: '0%' }] },
    },
    animationDuration: 650,
    animationTimingFunction: cubicBezier(0.3, 0.7, 0.4, 1),
  },
});
