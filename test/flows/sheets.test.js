// Sheets: dragging them, their focus, and what their content can reach.
import { NavigationContainer, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Overlay } from '../../src/components/ui/overlays/Overlay';
import { OverlayHost } from '../../src/components/ui/overlays/OverlayHost';
import { StoreContext, useJournal } from '../../src/store/hooks';
import { escapeFrom, expectTyped, launch, press, type, wait } from '../app';
import { storedKeys } from '../journals';
import { phone } from '../phone';
import { openStore, withFakeTime } from '../stores';

withFakeTime();

const sheet = (options) => screen.queryByTestId('drink-save', options);

test.each([
  ['a short, slow drag leaves it', { translationY: 40, velocityY: 0 }, true],
  ['a long drag closes it', { translationY: 140, velocityY: 0 }, false],
  ['a short flick closes it', { translationY: 30, velocityY: 900 }, false],
  ['a drag that is flicked back leaves it', { translationY: 140, velocityY: -900 }, true],
])('%s', async (_, drag, staysOpen) => {
  await launch(storedKeys());
  await press('next-drink');
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{}, drag]));
  await wait();
  expect(sheet() !== null).toBe(staysOpen);
});

test.each([
  ['a sheet', ['next-drink'], 'drink', 'sheet-cancel'],
  ['Setup', ['open-settings', 'open-setup'], 'setup', 'back'],
])('%s cannot be left while it saves', async (_, way, prefix, exit) => {
  await launch(storedKeys());
  await press(...way);
  await type({ [`${prefix}-price`]: '7' });
  phone.storage.plan('setItem', { delay: 2000 });
  await press(`${prefix}-save`, exit);
  await escapeFrom(`${prefix}-price`);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expectTyped({ [`${prefix}-price`]: '7' });
  await wait(2000);
  expect(screen.queryByTestId(`${prefix}-save`)).toBeNull();
});

test('a closed sheet is out of reach at once, and stays only long enough to slide away', async () => {
  await launch(storedKeys());
  await press('next-drink', 'sheet-cancel');
  expect(sheet()).toBeNull();
  expect(sheet({ includeHiddenElements: true })).not.toBeNull();
  await wait();
  expect(sheet({ includeHiddenElements: true })).toBeNull();
});

test('a sheet and each dialog move a screen reader to their title', async () => {
  await launch(storedKeys());
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  const titles = [];
  AccessibilityInfo.sendAccessibilityEvent.mockImplementation((view, event) =>
    titles.push([view.props.children, event]),
  );
  for (const testIDs of [['next-drink'], ['sheet-cancel', 'open-settings', 'wipe'], ['confirm']]) {
    await press(...testIDs);
    await wait(200);
  }
  expect(titles).toEqual([
    ['A different one', 'focus'],
    ['Delete all data?', 'focus'],
    ['Delete it for good?', 'focus'],
  ]);
});

test("an overlay's content reads the journal and the route of its screen", async () => {
  const Stack = createNativeStackNavigator();
  const Content = () => <Text>{`${useRoute().name} on ${useJournal().today}`}</Text>;
  const Home = () => (
    <Overlay entrance="slide" onDismiss={jest.fn()}>
      <Content />
    </Overlay>
  );
  render(
    <StoreContext value={(await openStore()).store}>
      <OverlayHost>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={Home} />
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayHost>
    </StoreContext>,
  );
  await wait();
  expect(screen.getByText('Home on 2027-01-08')).toBeOnTheScreen();
});
