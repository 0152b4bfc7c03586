// The core flows through the whole app, as iOS and as Android.
import { screen } from '@testing-library/react-native';
import { expectTexts, launch, press, tapAt, type, wait } from '../app';
import { aDrink, storedDrinks, storedKeys } from '../journals';
import { FAILS } from '../memoryStorage';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

test('a fresh install is set up, logs a drink and undoes it', async () => {
  await launch({});
  await press('age-confirm');
  await type({ 'setup-price': '5.50' });
  await press('setup-save');
  expectTexts({ 'today-count': '0', 'week-count': '0' });
  await press('log-glass');
  expectTexts({ 'today-count': '1', 'week-spend': '£5.50' });
  await press('undo');
  expectTexts({ 'today-count': '0' });
  expect(storedDrinks(phone.storage.keys)).toEqual([]);
});

test('Undo expires, and paid and shared drinks outlast a restart', async () => {
  await launch(storedKeys({ settings: { weeklyIntention: 2 } }));
  await press('log-glass', 'log-glass', 'free-chip', 'log-glass');
  expect(screen.getByTestId('free-chip')).not.toBeChecked();
  await wait(6000);
  expect(screen.queryByTestId('undo')).toBeNull();
  screen.unmount();
  await launch(phone.storage.keys);
  expectTexts({ 'today-count': '3', 'week-spend': '£11.00', 'week-intention': '3 of 2' });
});

test('a US pint is 1.3 standard drinks', async () => {
  const settings = {
    region: 'US',
    alcoholMeasure: 'standard',
    volumeUnit: 'oz',
    defaultVolumeMl: 473,
  };
  await launch(storedKeys({ settings }));
  await press('log-glass');
  expectTexts({ 'today-measure': '16 oz · 1.3 standard drinks' });
});

test('a failed write takes the tap back and says so', async () => {
  await launch(storedKeys());
  phone.storage.plan('setItem', FAILS);
  await press('log-glass');
  expectTexts({ 'today-count': '0', 'error-toast': /isn't logged/ });
});

test('an unreadable journal opens on Retry once it can be read', async () => {
  await launch({ ...storedKeys(), drinks: '[' });
  expect(screen.getByText("Couldn't read your journal")).toBeOnTheScreen();
  phone.storage.keys.drinks = JSON.stringify([aDrink('2027-01-08')]);
  await press('retry');
  expectTexts({ 'today-count': '1' });
});

test('the other tabs show the same drink', async () => {
  await launch(storedKeys());
  await press('tab-spent', 'tab-days', 'month-prev', 'tab-today', 'log-glass', 'week-spend');
  expectTexts({ 'spent-total': '£5.50' });
  await press('tab-today', 'open-weeks');
  expectTexts({ 'week-row-2027-01-04': /£5\.50.*1 drink · 2\.8 units · 4 quiet days/ });
  await press('day-2027-01-08');
  expectTexts({ 'drink-row': /20:00.*£5\.50/ });
});

test('a recent drink is logged now, with Undo, and obeys the chip', async () => {
  await launch(storedKeys({ drinks: [aDrink('2026-12-01', { volumeMl: 284, price: 310 })] }));
  await press('next-drink', 'recent-drink', 'undo', 'free-chip', 'next-drink');
  expect(screen.getByTestId('recent-drink')).not.toHaveTextContent(/£/);
  await press('recent-drink');
  expect(storedDrinks(phone.storage.keys)).toMatchObject([
    {},
    { dayKey: '2027-01-08', volumeMl: 284, price: 0, shared: true },
  ]);
});

test('Again is a tap like any other: two are two, with Undo, the chip and a failed write', async () => {
  const stout = { name: 'Stout', price: 680 };
  await launch(
    storedKeys({ drinks: [aDrink('2027-01-08', { ...stout, loggedAt: '2027-01-08T19:00:00Z' })] }),
  );
  await tapAt('log-again', 280, 570);
  await tapAt('log-again', 280, 570);
  expectTexts({ 'today-count': '3' });
  await press('undo', 'free-chip');
  expectTexts({ 'log-again': 'Again · freeStout' });

  phone.storage.plan('setItem', FAILS);
  await press('log-again');
  expect(screen.getByTestId('free-chip')).toBeChecked();
  await press('log-again');
  expect(screen.getByTestId('free-chip')).not.toBeChecked();
  expect(storedDrinks(phone.storage.keys)).toMatchObject([
    stout,
    stout,
    { name: 'Stout', price: 0, shared: true },
  ]);
});

test('a title makes way for a toast, and is back once that is dismissed', async () => {
  await launch(storedKeys());
  phone.storage.plan('setItem', FAILS);
  await press('log-glass');
  const title = screen.getByRole('heading', { name: 'Today' });
  expect(title).not.toBeVisible();
  await press('error-toast');
  expect(title).toBeVisible();
});
