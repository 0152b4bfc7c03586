// A block of beer under its head, as large as the glass's canvas. It rises into place once if it
// `isPouring`, as one transform: nothing is redrawn.
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { Entrance } from '../ui/motion/Entrance';
import { BASE, BEER, BUBBLES, FOAM, PINT, SHINE, SURFACE } from './pint';
import { PintCanvas } from './PintCanvas';

const Pour = (props) => <Entrance {...props} type="pour" />;

export function Beer({ isPouring }) {
  const { foam, beer, deepBeer } = usePalette();
  const depth = useId();
  const Block = isPouring ? Pour : View;
  return (
    <Block style={styles.block}>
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
    </Block>
  );
}

const styles = StyleSheet.create({ block: { width: '100%', aspectRatio: PINT.aspectRatio } });
