import { screen } from '@testing-library/react-native';
import { describeOn, launch, press } from '../../test/app';
import { storedKeys } from '../../test/journals';
import { withFakeTime } from '../../test/stores';

withFakeTime();

describeOn('ios', 'the swipe back', () => {
  test('starts only at the edge, and leaves the rest of a day to its rows', async () => {
    await launch(storedKeys());
    await press('log-glass', 'today-last');
    const day = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    expect(day.props.fullScreenSwipeEnabled).toBe('false');
  });
});
