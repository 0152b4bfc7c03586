// One layer of the glass's drawing, as large as its parent.
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { PINT } from './pint';

export function PintCanvas({ children }) {
  return (
    <Svg width="100%" height="100%" viewBox={PINT.viewBox} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
