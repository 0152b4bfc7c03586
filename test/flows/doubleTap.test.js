// The second tap of a double tap. Each step of a flow takes 100 ms.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { describeOn, expectTexts, launch, press, tapAt, wait } from '../app';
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
  // On Android, gestures pass through a view whose background is absent or wholly clear.
  expect(processColor(StyleSheet.flatten(cover.props.style).backgroundColor) >>> 24).toBe(1);
  await wait(300);
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

test.each(['responderRelease', 'responderTerminate'])(
  'the cover stays under a finger that lingers, until its %s',
  async (end) => {
    await tapAt('open-settings', 200, 300);
    fireEvent(screen.getByTestId('double-tap-guard'), 'responderGrant');
    await wait(1000);
    fireEvent(screen.getByTestId('double-tap-guard'), end);
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  },
);

describeOn('ios', 'VoiceOver', () => {
  async function activate(testID) {
    await act(async () =>
      screen.getByTestId(testID).props.onAccessibilityTap?.({ nativeEvent: {} }),
    );
    await wait();
  }

  test('presses a control without a touch, which a gesture or the cover could take', async () => {
    await activate('log-glass');
    expectTexts({ 'today-count': '1' });
    await activate('today-last');
    await activate('drink-row');
    expect(screen.getByTestId('drink-save')).toBeOnTheScreen();
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });

  test('cannot press a disabled one', async () => {
    await press('tab-days');
    await activate('day-2027-01-20');
    expect(screen.queryByTestId('back')).toBeNull();
  });
});

test('two taps on the glass are two drinks', async () => {
  await tapAt('log-glass', 200, 300);
  await tapAt('log-glass', 200, 300);
  expectTexts({ 'today-count': '2' });
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});
