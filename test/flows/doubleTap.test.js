// The second tap of a double tap. Each step of a flow takes 100 ms.
import { screen } from '@testing-library/react-native';
import { expectTexts, launch, press, tapAt, wait } from '../app';
import { storedDrinks, storedKeys } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

beforeEach(() => launch(storedKeys()));

test.each([
  [0, 48, 399],
  [1, 49, 100],
  [1, 0, 400],
])('%d drinks are saved by a second tap %d points away and %d ms later', async (count, dx, ms) => {
  await press('tab-days', 'day-2027-01-07');
  await tapAt('add-drink', 200, 800);
  await wait(ms - 100);
  await tapAt('drink-save', 200 + dx, 800);
  expect(storedDrinks(phone.storage.keys)).toHaveLength(count);
});

test('the spot is covered meanwhile, which keeps the tap from native controls too', async () => {
  await press('next-drink');
  await tapAt('drink-save', 200, 300);
  const cover = screen.getByTestId('double-tap-guard');
  expect(cover).toHaveStyle({ left: 152, top: 252, width: 96, height: 96 });
  expect(cover.props.onStartShouldSetResponder()).toBe(true);
  await wait(300);
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

test('two taps on the glass are two drinks', async () => {
  await tapAt('log-glass', 200, 300);
  await tapAt('log-glass', 200, 300);
  expectTexts({ 'today-count': '2' });
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});
