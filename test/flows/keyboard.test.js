// Sheets and questions, with a keyboard open.
import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { escapeFrom, expectTexts, launch, press, type, wait } from '../app';
import { storedKeys } from '../journals';
import { withFakeTime } from '../stores';

withFakeTime();
afterEach(() => jest.restoreAllMocks());

test('the keyboard is dismissed as a sheet or a question opens, and never while typing', async () => {
  await launch(storedKeys());
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('next-drink');
  expect(dismiss).toHaveBeenCalledTimes(1);
  await type({ 'drink-price': '7', 'drink-size': '330' });
  expect(dismiss).toHaveBeenCalledTimes(1);
  await escapeFrom('drink-price');
  expect(dismiss).toHaveBeenCalledTimes(2);
});

test('a sheet saved above a keyboard keeps a second tap from the glass, for a moment', async () => {
  const guard = () => screen.queryByTestId('double-tap-guard');
  await launch(storedKeys());
  await press('next-drink', 'drink-save');
  expect(guard()).toBeNull();

  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await press('next-drink', 'drink-save');
  expectTexts({ 'today-count': '2' });
  expect(guard()).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  await wait(400);
  expect(guard()).toBeNull();
});
