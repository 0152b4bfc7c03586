// A pint glass as a picture, full or empty.
import { useSharedValue } from 'react-native-reanimated';
import { PintGlass } from './PintGlass';

export function StillGlass({ isFull = false, height = 96 }) {
  const level = useSharedValue(isFull ? 1 : 0);
  return <PintGlass level={level} height={height} />;
}
