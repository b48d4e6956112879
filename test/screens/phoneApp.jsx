import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { MINUTE, SECOND } from '../../constants/limits';

// With a cold cache, the first render also compiles much of React Native.
jest.setTimeout(5 * MINUTE);

let Root;

function runEntry() {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 14) });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  return register.mock.lastCall[1]();
}

export const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * SECOND));

/** Mounts what index.js registers. Its services last for the whole test file. */
export async function openApp() {
  Root ??= runEntry();
  render(<Root />);
  await wait(1);
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await wait(0);
}
