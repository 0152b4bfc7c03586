// A pint glass filled to `level`, a shared value from 0 to 1.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { Liquid } from './Liquid';
import { BEER_TOP, BUBBLES, FOAM_TOP, OUTLINE, PINT, SHINE } from './pint';

export const PintGlass = memo(function PintGlass({ level, height }) {
  const { card, foam, beer, softInk } = usePalette();
  const size = { width: (height * PINT.width) / PINT.height, height };
  const canvas = { ...size, viewBox: PINT.viewBox };
  return (
    <View aria-hidden style={[size, styles.glass]}>
      <Svg {...canvas}>
        <Path d={OUTLINE} fill={card} />
      </Svg>
      <Liquid level={level} top={FOAM_TOP} height={height}>
        <Svg {...canvas}>
          <Path d={OUTLINE} fill={foam} />
        </Svg>
      </Liquid>
      <Liquid level={level} top={BEER_TOP} height={height}>
        <Svg {...canvas}>
          <Path d={OUTLINE} fill={beer} />
          <Path
            d={SHINE}
            stroke={foam}
            strokeOpacity={0.45}
            strokeWidth={6}
            strokeLinecap="round"
          />
          {BUBBLES.map(([x, y, radius]) => (
            <Circle key={y} cx={x} cy={y} r={radius} fill={foam} fillOpacity={0.6} />
          ))}
        </Svg>
      </Liquid>
      <Svg {...canvas} style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE} fill="none" stroke={softInk} strokeWidth={4} strokeLinejoin="round" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ glass: { overflow: 'hidden', pointerEvents: 'none' } });
