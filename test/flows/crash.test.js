// The error boundary.
import { screen } from '@testing-library/react-native';
import { format } from '../../src/lib/locale';
import { expectTexts, launch, press, pressButton } from '../app';
import { storedDrinks, storedKeys } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

afterEach(() => jest.restoreAllMocks());

test('a screen that throws gives way to a notice, and Try again brings the journal back', async () => {
  await launch(storedKeys());
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(format, 'measure').mockImplementation(() => {
    throw new Error('A fault in drawing');
  });

  await press('log-glass');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(storedDrinks(phone.storage.keys)).toHaveLength(1);

  fault.mockRestore();
  await pressButton('Try again');
  expectTexts({ 'today-count': '1' });
});
