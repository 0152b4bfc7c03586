// The spare copy, recovery, export and restore, through the screens.
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { describeOn, expectTexts, launch, press, relaunch } from '../app';
import { aDrink, exportOf, storedDrinks, storedKeys, UK_SETTINGS } from '../journals';
import { FAILS } from '../memoryStorage';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

const drink = aDrink('2027-01-08');

const emptyTheStore = () =>
  Object.keys(phone.storage.keys).forEach((key) => delete phone.storage.keys[key]);

test('a store that has emptied itself is recovered from the spare copy', async () => {
  await launch(storedKeys());
  await press('log-glass', 'log-glass');
  await relaunch(emptyTheStore);
  expect(screen.getByText("Couldn't read your journal")).toBeOnTheScreen();
  await press('recover');
  expect(
    screen.getByText(/2 drinks can be kept, with 2 drinks from the spare copy/),
  ).toBeOnTheScreen();
  expect(phone.storage.keys).toEqual({});
  await press('confirm');
  await relaunch();
  expectTexts({ 'today-count': '2', 'week-spend': '£11.00' });
});

test('Delete all data leaves no file, and reopens at the Age gate', async () => {
  await launch(storedKeys({ drinks: [drink] }));
  await relaunch();
  await press('open-settings', 'export', 'export-csv');
  expect(phone.files.size).toBe(3);
  await press('wipe', 'confirm', 'confirm');
  expect(phone.files.size).toBe(0);
  await relaunch();
  expect(screen.getByTestId('age-confirm')).toBeOnTheScreen();
});

test('a Retry that fails says so, and a failed erase makes no claim that nothing changed', async () => {
  await launch({ ...storedKeys(), drinks: '[' });
  await press('retry');
  expectTexts({ 'error-toast': "Still couldn't read your journal." });
  phone.storage.plan('multiRemove', FAILS);
  await press('wipe', 'confirm', 'confirm');
  expectTexts({ 'error-toast': /Couldn't delete everything/ });
  expect(screen.queryByText(/nothing has been changed|out of space/i)).toBeNull();
});

test('a new phone restores from Setup, with no price to invent', async () => {
  await launch({});
  phone.picked = JSON.stringify(
    exportOf({ drinks: [drink], settings: { ...UK_SETTINGS, usualPriceMinor: 610 } }),
  );
  await press('age-confirm', 'restore');
  expect(screen.queryByTestId('restore-prefer-export')).toBeNull();
  await press('confirm');
  expectTexts({ 'today-count': '1', 'next-drink': /£6\.10/ });
});

test("the switch starts off in a journal with drinks, and takes the export's versions", async () => {
  await launch(storedKeys({ drinks: [drink] }));
  phone.picked = JSON.stringify(exportOf({ drinks: [{ ...drink, price: 720 }] }));
  await press('open-settings', 'restore');
  expect(
    screen.getByText(/differs from this phone in 1 drink \(price on 8 Jan 2027\)/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('restore-prefer-export')).not.toBeChecked();
  await press('restore-prefer-export', 'confirm');
  expect(storedDrinks(phone.storage.keys)).toEqual([{ ...drink, price: 720 }]);
});

test('the switch starts on in a journal with no drinks', async () => {
  await launch(storedKeys({ settings: { usualPriceMinor: 100 } }));
  phone.picked = JSON.stringify(exportOf({ drinks: [drink] }));
  await press('open-settings', 'restore');
  expect(screen.getByTestId('restore-prefer-export')).toBeChecked();
  await press('confirm');
  expect(JSON.parse(phone.storage.keys.settings)).toEqual(UK_SETTINGS);
});

test('coming back to the app moves Today on, although no timer has run meanwhile', async () => {
  await launch(storedKeys({ drinks: [drink] }));
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  jest.setSystemTime(new Date('2027-01-09T09:00:00Z'));
  expectTexts({ 'today-count': '1' });
  await act(async () => onChange('active'));
  expectTexts({ 'today-count': '0' });
});

describeOn('android', 'an export to a folder', () => {
  test('is saved there, and cancelling it is no error', async () => {
    await launch(storedKeys({ drinks: [drink] }));
    await press('open-settings', 'export-folder');
    expect(screen.queryByTestId(/toast/)).toBeNull();
    phone.pickedFolder = 'content://tree/Documents';
    await press('export-folder');
    const text = phone.files.get('content://tree/Documents/drink-journal-2027-01-08-2000.json');
    expect(JSON.parse(text).drinks).toEqual([drink]);
    expectTexts({ 'info-toast': /Saved as/ });
  });
});
