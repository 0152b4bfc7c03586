import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { FittedText } from './FittedText';

test('shrunk text is held down by what each phone obeys, in a box that its line fits', () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  render(<FittedText kind="heading">IDR 1,330,000.00</FittedText>);
  expect(StyleSheet.flatten(screen.root.props.style)).toMatchObject({
    height: 51,
    ...Platform.select({ ios: { lineHeight: 25 }, android: { textAlignVertical: 'center' } }),
  });
});
