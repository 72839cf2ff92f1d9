import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const registration = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const PhoneApp = registration.mock.calls.findLast(([name]) => name === 'main')[1]();

// A browser shows text anywhere, but a phone refuses it outside a Text.
const strayText = (node) =>
  node?.type === 'Text'
    ? []
    : (node?.children ?? []).flatMap((child) => (typeof child === 'string' ? [child] : strayText(child)));

export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

/** Renders whatever the real phone entry registered. */
export async function start() {
  render(<PhoneApp />);
  await settle();
}

export async function restart() {
  screen.unmount();
  await start();
}

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function launch() {
  await start();
  await press('radio', 'English');
}

export async function type(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export function expectResult(...parts) {
  for (const part of parts) expect(screen.getByTestId('result')).toHaveTextContent(part, { exact: false });
}
