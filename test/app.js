// Drives the whole app through its screens, under jest's fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import App from '../App';
import { resetPhone } from './phone';
import { pass } from './stores';

/** `describe`, for what only one platform does. */
export const describeOn = (platform, name, tests) =>
  (Platform.OS === platform ? describe : describe.skip)(name, tests);

export const wait = (ms = 100) => act(() => pass(ms));

async function perform(action) {
  await act(async () => action());
  await wait();
}

async function start() {
  render(<App />);
  await wait();
}

export function launch(keys) {
  resetPhone(keys);
  return start();
}

/** Sends the app to the background and closes it; runs `meanwhile`; and opens it on the same phone. */
export async function relaunch(meanwhile) {
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  await perform(() => onChange('background'));
  screen.unmount();
  meanwhile?.();
  await start();
}

export async function press(...testIDs) {
  for (const testID of testIDs) await perform(() => fireEvent.press(screen.getByTestId(testID)));
}

/** A press by a finger, at a point of the screen. */
export const tapAt = (testID, pageX, pageY) =>
  perform(() => fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX, pageY } }));

export const pressButton = (name) =>
  perform(() => fireEvent.press(screen.getByRole('button', { name })));

export const pressOption = (name) =>
  perform(() => fireEvent.press(screen.getByRole('radio', { name })));

export const pressBack = () => perform(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** VoiceOver's gesture for leaving whatever holds an element. */
export const escapeFrom = (testID) =>
  perform(() => fireEvent(screen.getByTestId(testID), 'accessibilityEscape'));

export async function type(texts) {
  for (const [testID, text] of Object.entries(texts)) {
    await perform(() => fireEvent.changeText(screen.getByTestId(testID), text));
  }
}

/** Sends the event that the native picker sends for the option whose label starts with `text`. */
export function pick(testID, text) {
  const picker = screen.getByTestId(testID);
  const { items } = picker.props;
  const index = items.findIndex(({ label }) => label.startsWith(text));
  if (index < 0) throw new Error(`${testID} does not offer ${text}`);
  const [event, nativeEvent] =
    Platform.OS === 'ios'
      ? ['change', { newIndex: index, newValue: items[index].value }]
      : ['select', { position: index }];
  return perform(() => fireEvent(picker, event, { nativeEvent }));
}

/** Chooses from a dropdown, by way of its wheel on iOS. */
export async function choose(testID, text) {
  if (Platform.OS === 'ios') await press(`${testID}-open`);
  await pick(testID, text);
  if (Platform.OS === 'ios') await pressButton('Done');
}

export function expectTexts(texts) {
  for (const [testID, text] of Object.entries(texts)) {
    expect(screen.getByTestId(testID)).toHaveTextContent(text);
  }
}

export function expectTyped(texts) {
  for (const [testID, text] of Object.entries(texts)) {
    expect(screen.getByTestId(testID)).toHaveDisplayValue(text);
  }
}
