// Whether the phone's text is set too large for things to stand side by side.
import { useWindowDimensions } from 'react-native';

export const useLargeText = () => useWindowDimensions().fontScale > 1.3;
