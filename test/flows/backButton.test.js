// Android's back button closes the topmost thing, and never drops typed text unasked.
import { screen } from '@testing-library/react-native';
import { describeOn, expectTexts, expectTyped, launch, press, pressBack, type } from '../app';
import { storedDrinks, storedKeys } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

const discardDialog = () => screen.queryByText('Discard your changes?');

describeOn('android', 'the back button', () => {
  beforeEach(() => launch(storedKeys()));

  test('closes an untouched sheet first, and the screen beneath it next', async () => {
    await press('tab-days', 'day-2027-01-07', 'add-drink');
    await pressBack();
    expect(screen.queryByTestId('drink-save')).toBeNull();
    expect(screen.getByTestId('add-drink')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByTestId('add-drink')).toBeNull();
    expect(screen.getByTestId('day-2027-01-07')).toBeOnTheScreen();
  });

  test('asks before dropping what was typed in a sheet, and keeps it if pressed again', async () => {
    await press('next-drink');
    await type({ 'drink-price': '7' });
    await pressBack();
    expect(discardDialog()).toBeOnTheScreen();
    await pressBack();
    expect(discardDialog()).toBeNull();
    expectTyped({ 'drink-price': '7' });

    await pressBack();
    await press('confirm');
    expectTexts({ 'today-count': '0' });
    expect(storedDrinks(phone.storage.keys)).toEqual([]);
  });

  test('asks before leaving an edited Setup', async () => {
    await press('open-settings', 'open-setup');
    await type({ 'setup-price': '7' });
    await pressBack();
    expect(discardDialog()).toBeOnTheScreen();
    await press('confirm');
    expect(screen.getByTestId('open-setup')).toBeOnTheScreen();
    expect(phone.storage.keys).toEqual(storedKeys());
  });
});
