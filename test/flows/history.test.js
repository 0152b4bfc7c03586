// Days, Spent and the rates, where what is shown depends on how they were reached.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectTexts, launch, press } from '../app';
import { aDrink, aRate, storedKeys } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

const launchWith = (...days) => launch(storedKeys({ drinks: days.map((day) => aDrink(day)) }));

test("Spent keeps its place between week and month, until Today's tile leads to it", async () => {
  await launchWith('2026-10-01', '2027-01-07');
  await press('tab-spent', 'period-month', 'period-prev', 'period-prev', 'period-week');
  expectTexts({ 'period-title': '16–22 Nov 2026' });
  await press('period-year', 'period-month', 'tab-today', 'tab-spent');
  expectTexts({ 'period-title': 'November 2026' });
  for (let visit = 0; visit < 2; visit += 1) {
    await press('period-prev', 'tab-today', 'week-spend');
    expectTexts({ 'period-title': '4–10 Jan' });
  }
});

test("a screen reader steps through the chart's points, and stops at its end", async () => {
  await launchWith('2027-01-04', '2027-01-05');
  await press('tab-spent');
  for (const [actionName, text] of [
    ['decrement', 'Monday 4 January · 1 drink · £5.50'],
    ['decrement', 'Monday 4 January · 1 drink · £5.50'],
    ['increment', 'Tuesday 5 January · 1 drink · £5.50'],
  ]) {
    const chart = screen.getByRole('adjustable');
    act(() => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } }));
    expect(chart).toHaveAccessibilityValue({ text });
  }
});

test('a future month that has been emptied invites no tap', async () => {
  await launchWith('2027-02-01');
  await press('tab-days', 'month-next', 'day-2027-02-01', 'drink-row');
  await press('drink-form-delete', 'confirm', 'back');
  expectTexts({ 'month-summary': 'This month is still to come.' });
});

test('a rate between two other currencies has a row, and can be removed', async () => {
  const rates = [aRate('THB', 'EUR', 0.026), aRate('THB', 'GBP', 0.022), aRate('EUR', 'GBP', 0.85)];
  await launch(storedKeys({ rates }));
  await press('open-settings', 'open-rates');
  expect(screen.getByText('1 THB = 0.026 EUR')).toBeOnTheScreen();
  await press('rate-row-THB-EUR', 'rate-remove', 'confirm');
  expect(JSON.parse(phone.storage.keys.rates)).toEqual(rates.slice(1));
});

test("Today's one line counts the currencies that it has no room to name", async () => {
  const codes = ['AUD', 'EUR', 'JPY', 'PHP', 'THB', 'VND'];
  await launch(storedKeys({ drinks: codes.map((currency) => aDrink('2027-01-07', { currency })) }));
  expectTexts({ 'rate-warning': 'Rate missing for 6 currencies — excluded' });
  expect(screen.getByLabelText(`Rate missing for ${codes.join(', ')} — excluded`)).toBeVisible();
});
