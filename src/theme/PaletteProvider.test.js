import { render } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'react-native';
import { PaletteProvider } from './PaletteProvider';
import { DARK, LIGHT } from './palettes';

test.each([DARK, LIGHT])('the window behind the screens is $background when $scheme', (palette) => {
  useColorScheme.mockReturnValue(palette.scheme);
  render(<PaletteProvider />);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(palette.background);
});
