// A line along the foot of its parent, which runs down over the `duration` that ends at `endsAt`.
import { useState } from 'react';
import { css } from 'react-native-reanimated';
import { usePalette } from '../../theme/PaletteProvider';
import { MotionView } from '../ui/motion/MotionView';

export function Countdown({ endsAt, duration }) {
  const { brand } = usePalette();
  // A negative delay starts the line as far down as the time already is.
  const [animationDelay] = useState(() => endsAt - duration - Date.now());
  return (
    <MotionView
      style={[styles.line, { animationDelay, animationDuration: duration, backgroundColor: brand }]}
    />
  );
}

const styles = css.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    pointerEvents: 'none',
    transformOrigin: 'left',
    animationName: { from: { transform: [{ scaleX: 1 }] }, to: { transform: [{ scaleX: 0 }] } },
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  },
});
