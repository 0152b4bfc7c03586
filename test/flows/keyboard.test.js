// Sheets and dialogs, with a keyboard open.
import { Keyboard } from 'react-native';
import { escapeFrom, launch, press, type } from '../app';
import { storedKeys } from '../journals';
import { withFakeTime } from '../stores';

withFakeTime();
afterEach(() => jest.restoreAllMocks());

test('the keyboard is dismissed as a sheet or a dialog opens, and never while typing', async () => {
  await launch(storedKeys());
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('next-drink');
  expect(dismiss).toHaveBeenCalledTimes(1);
  await type({ 'drink-price': '7', 'drink-size': '330' });
  expect(dismiss).toHaveBeenCalledTimes(1);
  await escapeFrom('drink-price');
  expect(dismiss).toHaveBeenCalledTimes(2);
});
