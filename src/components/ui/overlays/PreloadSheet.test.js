import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { wait } from '../../../../test/app';
import { withFakeTime } from '../../../../test/stores';
import { BottomSheet } from './BottomSheet';
import { PreloadSheet } from './PreloadSheet';

withFakeTime();

test('a preloaded sheet is rendered after the first frame, and never mounted', async () => {
  const [rendered, mounted] = [jest.fn(), jest.fn()];
  function Content() {
    useEffect(() => mounted(), []);
    return <Text>{rendered()}</Text>;
  }
  render(
    <PreloadSheet>
      <BottomSheet title="A sheet">
        <Content />
      </BottomSheet>
    </PreloadSheet>,
  );
  expect(rendered).not.toHaveBeenCalled();
  await wait(500);
  expect(rendered).toHaveBeenCalled();
  expect(mounted).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});
