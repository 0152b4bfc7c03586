// Nothing is recorded until Setup is saved.
import { screen } from '@testing-library/react-native';
import { launch, press, pressButton } from '../app';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

beforeEach(() => launch({}));

test('declining shows the exit message, records nothing and can be taken back', async () => {
  await press('age-decline');
  expect(screen.getByText('This journal is for adults')).toBeOnTheScreen();
  expect(screen.queryByTestId('age-confirm')).toBeNull();
  await pressButton('Go back');
  expect(screen.getByTestId('age-confirm')).toBeOnTheScreen();
  expect(phone.storage.setItem).not.toHaveBeenCalled();
});

test('leaving before Setup is saved reopens at the gate', async () => {
  await press('age-confirm', 'setup-save');
  expect(screen.getByText('Enter a price in GBP.')).toBeOnTheScreen();
  screen.unmount();
  await launch(phone.storage.keys);
  expect(screen.getByTestId('age-confirm')).toBeOnTheScreen();
});
