// Drives the whole app through its screens, under jest's fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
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

export async function launch(keys) {
  resetPhone(keys);
  render(<App />);
  await wait();
}

export async function press(...handles) {
  for (const handle of handles) await perform(() => fireEvent.press(screen.getByTestId(handle)));
}

export const pressButton = (name) =>
  perform(() => fireEvent.press(screen.getByRole('button', { name })));

export const pressBack = () => perform(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** VoiceOver's gesture for leaving whatever holds an element. */
export const escapeFrom = (handle) =>
  perform(() => fireEvent(screen.getByTestId(handle), 'accessibilityEscape'));

export async function type(texts) {
  for (const [handle, text] of Object.entries(texts)) {
    await perform(() => fireEvent.changeText(screen.getByTestId(handle), text));
  }
}

/** Sends the event that the native picker sends for the option whose label starts with `text`. */
export function pick(handle, text) {
  const picker = screen.getByTestId(handle);
  const { items } = picker.props;
  const index = items.findIndex(({ label }) => label.startsWith(text));
  if (index < 0) throw new Error(`${handle} does not offer ${text}`);
  const [event, nativeEvent] =
    Platform.OS === 'ios'
      ? ['change', { newIndex: index, newValue: items[index].value }]
      : ['select', { position: index }];
  return perform(() => fireEvent(picker, event, { nativeEvent }));
}

export function expectTexts(texts) {
  for (const [handle, text] of Object.entries(texts)) {
    expect(screen.getByTestId(handle)).toHaveTextContent(text);
  }
}

export function expectTyped(texts) {
  for (const [handle, text] of Object.entries(texts)) {
    expect(screen.getByTestId(handle)).toHaveDisplayValue(text);
  }
}
