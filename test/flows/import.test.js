// Importing a spreadsheet and undoing it, through the screens.
import { screen } from '@testing-library/react-native';
import { choose, expectTexts, launch, press, pressButton } from '../app';
import { aDrink, storedDrinks, storedKeys } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

test('an import waits for its answers, stores what it showed, adds nothing twice and can be undone', async () => {
  const own = aDrink('2027-01-08');
  await launch(storedKeys({ drinks: [own] }));
  phone.picked = 'Date,Beer,ABV,Volume,Qty,Cost\n3/4/2025,Amber,5.2,12,2,13';
  await press('open-settings');
  expect(screen.queryByTestId('import-undo')).toBeNull();

  await press('import');
  expectTexts({ 'import-summary': /^Import 2 drinks\?Answer below/ });
  for (const answer of ['import-day-first', 'import-oz', 'import-price-row']) {
    expect(screen.getByTestId('import-save')).toBeDisabled();
    await press(answer);
  }
  await choose('import-currency', 'EUR');
  expectTexts({ 'import-summary': /^Import 2 drinks\?3 Apr 2025 · €13\.00$/ });
  expect(screen.getAllByTestId('import-drink')[0]).toHaveTextContent(
    /3 Apr 2025 · 21:00(?=.*€6\.50)(?=.*Amber · 355 ml · 5\.2%)/,
  );
  await press('import-save');
  const amber = { dayKey: '2025-04-03', volumeMl: 354.882, price: 650, currency: 'EUR' };
  expect(storedDrinks(phone.storage.keys)).toMatchObject([own, amber, amber]);

  await press('import', 'import-day-first', 'import-oz', 'import-price-row');
  expectTexts({ 'import-notes': /^2 drinks are in your journal already/ });
  expect(screen.getByTestId('import-save')).toBeDisabled();

  await press('sheet-cancel', 'import-undo');
  expect(storedDrinks(phone.storage.keys)).toHaveLength(3);
  await pressButton('Remove');
  expect(storedDrinks(phone.storage.keys)).toEqual([own]);
  expect(screen.queryByTestId('import-undo')).toBeNull();
});

test.each([
  [null, /Never/],
  ['2026-12-24T23:30:00.000-08:00', /24 Dec 2026/],
])('with the last export at %s, its row says %s', async (lastExportedAt, text) => {
  await launch(storedKeys({ settings: { lastExportedAt } }));
  await press('open-settings');
  expectTexts({ export: text });
  expectTexts({ export: /only backup/ });
});
