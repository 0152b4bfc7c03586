// Adding, editing and deleting a drink through Days.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { expectTexts, expectTyped, launch, press, type } from '../app';
import { aDrink, SHARED, storedDrinks, storedKeys } from '../journals';
import { FAILS } from '../memoryStorage';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

const THURSDAY = '2027-01-07';

async function openThursday(drinks) {
  await launch(storedKeys({ drinks }));
  await press('tab-days', `day-${THURSDAY}`);
}

test('a drink added to a past day is at 21:00, earns a dot and counts in the week', async () => {
  await openThursday([]);
  await press('add-drink');
  await type({ 'drink-price': '6,20' });
  await press('drink-save');
  expectTexts({ 'drink-row': /21:00.*£6\.20/ });
  await press('back');
  expect(screen.getByTestId(`dot-${THURSDAY}`)).toBeOnTheScreen();
  await press('tab-today');
  expectTexts({ 'today-count': '0', 'week-count': '1', 'week-spend': '£6.20', 'week-quiet': '3' });
});

test('the time opens a keyboard with digits, and a hint shows only where it adds something', async () => {
  await openThursday([]);
  await press('add-drink');
  const keyboardType = Platform.select({ ios: 'numbers-and-punctuation', android: 'decimal-pad' });
  expect(screen.getByTestId('drink-time')).toHaveProp('keyboardType', keyboardType);
  const hints = () =>
    screen.queryAllByText(/^(21:\d\d|£.*|\d%|56\d ml)$/).map((text) => text.props.children.trim());
  // The one that is always there is a common size.
  expect(hints()).toEqual(['568 ml']);
  await type({ 'drink-time': '2130', 'drink-price': '6,2' });
  expect(hints()).toEqual(['21:30', '£6.20', '568 ml']);
});

test('a failed add keeps its count, and its error goes once the retry succeeds', async () => {
  await openThursday([]);
  phone.storage.plan('setItem', FAILS);
  await press('add-drink', 'drink-more', 'drink-more', 'drink-fewer', 'drink-save');
  expectTexts({ 'error-toast': /Couldn't add those drinks/ });
  await press('drink-save');
  expect(screen.queryByTestId('error-toast')).toBeNull();
  expect(storedDrinks(phone.storage.keys)).toHaveLength(2);
});

test('an edit outlasts a failed write, and changes only what was edited', async () => {
  const drink = aDrink(THURSDAY);
  await openThursday([drink]);
  await press('drink-row', 'drink-shared');
  await type({ 'drink-time': '9:30 pm', 'drink-size': '330' });

  phone.storage.plan('setItem', FAILS);
  await press('drink-save');
  expectTexts({ 'error-toast': /nothing has changed/ });
  expectTyped({ 'drink-time': '9:30 pm', 'drink-size': '330' });

  await press('drink-save');
  expectTexts({ 'drink-row': /21:30.*Shared · free.*330 ml · 5%/ });
  expect(storedDrinks(phone.storage.keys)).toEqual([
    { ...drink, ...SHARED, volumeMl: 330, loggedAt: `${THURSDAY}T21:30:00.000+00:00` },
  ]);
});

test("deleting a day's last drink asks first, and takes the dot away", async () => {
  await openThursday([aDrink(THURSDAY)]);
  await press('drink-row', 'drink-form-delete', 'cancel');
  expect(storedDrinks(phone.storage.keys)).toHaveLength(1);
  await press('drink-form-delete', 'confirm', 'back');
  expectTexts({ [`day-${THURSDAY}`]: '7' });
  expect(screen.queryByTestId(`dot-${THURSDAY}`)).toBeNull();
  expect(storedDrinks(phone.storage.keys)).toEqual([]);
});

test('a shared drink that is unshared says that its price is only the usual one', async () => {
  await openThursday([aDrink(THURSDAY, SHARED)]);
  await press('drink-row', 'drink-shared');
  expect(screen.getByText('Your usual price')).toBeOnTheScreen();
  await type({ 'drink-price': '6.00' });
  expect(screen.queryByText('Your usual price')).toBeNull();
});

test('a round is offered only where there is one, and is left alone until its switch is on', async () => {
  await openThursday([aDrink(THURSDAY), aDrink(THURSDAY), aDrink(THURSDAY)]);
  const openRow = (index) =>
    act(async () => fireEvent.press(screen.getAllByTestId('drink-row')[index]));
  await openRow(0);
  expectTexts({ 'drink-also': /Also the 2 others like it/ });
  await type({ 'drink-name': 'Stout' });
  await press('drink-save');
  await openRow(1);
  await press('drink-shared', 'drink-also', 'drink-save');
  expect(storedDrinks(phone.storage.keys)).toMatchObject([
    { name: 'Stout', price: 550 },
    SHARED,
    SHARED,
  ]);
  await openRow(0);
  expect(screen.queryByTestId('drink-also')).toBeNull();
});

test('Save counts the others only once there is a change for them to take', async () => {
  await openThursday([aDrink(THURSDAY), aDrink(THURSDAY)]);
  await act(async () => fireEvent.press(screen.getAllByTestId('drink-row')[0]));
  await press('drink-day-prev', 'drink-also');
  expectTexts({ 'drink-save': 'Save' });
  await type({ 'drink-price': '7.20' });
  expectTexts({ 'drink-save': 'Save 2' });
  await type({ 'drink-price': '5.50' });
  expectTexts({ 'drink-save': 'Save' });
});
