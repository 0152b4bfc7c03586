// Choosing from a list: a wheel in a sheet on iOS, the system's dialog on Android.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  describeOn,
  escapeFrom,
  expectTyped,
  launch,
  pick,
  press,
  pressButton,
  type,
} from '../app';
import { aDrink, storedDrinks, storedKeys } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

async function openQuickEditor() {
  await launch(storedKeys({ drinks: [aDrink('2027-01-02', { currency: 'THB', price: 12000 })] }));
  await press('next-drink');
}

async function expectToLog(details) {
  await press('drink-save');
  expect(storedDrinks(phone.storage.keys)[1]).toMatchObject(details);
}

describeOn('ios', 'the wheel', () => {
  beforeEach(async () => {
    await openQuickEditor();
    await press('drink-currency-open');
  });

  test('chooses on Done, and the last price in that currency follows', async () => {
    await pick('drink-currency', 'THB');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Currency: THB' })).toBeOnTheScreen();
    await expectToLog({ currency: 'THB', price: 12000 });
  });

  test('keeps the price when it is spun past other currencies and back', async () => {
    await pick('drink-currency', 'EUR');
    await pick('drink-currency', 'GBP');
    await pressButton('Done');
    await expectToLog({ currency: 'GBP', price: 550 });
  });

  test('chooses nothing when it is dismissed', async () => {
    await pick('drink-currency', 'THB');
    await escapeFrom('drink-currency');
    expect(screen.queryByTestId('drink-currency')).toBeNull();
    await expectToLog({ currency: 'GBP', price: 550 });
  });
});

describeOn('android', 'the dialog', () => {
  test('chooses at once, and the last price in that currency follows', async () => {
    await openQuickEditor();
    expect(screen.getByTestId('drink-currency')).toHaveProp('prompt', 'Currency');
    await pick('drink-currency', 'THB');
    await expectToLog({ currency: 'THB', price: 12000 });
  });

  test('keeps a second tap from whatever it uncovers as it closes', async () => {
    await openQuickEditor();
    fireEvent(screen.getByTestId('drink-currency'), 'blur');
    expect(screen.getByTestId('double-tap-guard')).toHaveStyle({ top: 0, bottom: 0 });
  });

  test('does so too when the choice reorders the list, whose new picker is never blurred', async () => {
    await launch(storedKeys());
    await press('tab-spent');
    await pick('display-currency', 'NOK');
    expect(screen.getByTestId('double-tap-guard')).toHaveStyle({ top: 0, bottom: 0 });
  });

  test('gives TalkBack its label and its choice', async () => {
    await openQuickEditor();
    expect(screen.getByTestId('drink-currency')).toHaveAccessibleName('Currency: GBP');
  });

  test('reports a tap on the current choice too, which keeps what was typed', async () => {
    await launch({});
    await press('age-confirm');
    await type({ 'setup-price': '6.20' });
    await pick('setup-region', 'UK & Ireland');
    await pick('setup-currency', 'GBP');
    expectTyped({ 'setup-price': '6.20' });
    await pick('setup-region', 'Thailand');
    await pick('setup-region', 'Canada');
    expectTyped({ 'setup-price': '' });
  });
});
