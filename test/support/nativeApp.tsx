import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { AppRegistry } from 'react-native';

import { startApp } from '@/providers/startApp';
import { PhoneMomentPicker } from '@/services/device/PhoneMomentPicker';

import { memoryStorage } from './device';

const LOAD_TIMEOUT_MS = 30_000;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };

/** Resolves to `apiUrl`, a sample member's `session`, the `ids` of sample records, and `stop`. */
export async function startSampleServer() {
  const child = fork('test/support/sampleServer.ts', { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const details = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then(([code]) => reject(new Error(`The sample server exited with code ${code}`)));
  });
  async function stop() {
    child.disconnect();
    await exited;
  }
  return { ...details, stop };
}

export function createMemoryDevice(apiUrl) {
  let storedToken = null;
  return {
    apiUrl,
    storage: memoryStorage(),
    tokens: {
      read: async () => storedToken,
      write: async (token) => void (storedToken = token),
      erase: async () => void (storedToken = null),
    },
    newId: randomUUID,
    files: { erase: jest.fn() },
    photoShelf: { list: async () => ({}), erase: jest.fn() },
    MomentPicker: PhoneMomentPicker,
    readLocale: () => ({ region: 'US', weekStart: 0, uses24HourClock: false }),
  };
}

const findHostElements = (predicate) =>
  screen.UNSAFE_root.findAll((element) => typeof element.type === 'string' && predicate(element));

/** Waits until no spinner is rendered, then lays out the views that render only once measured. */
export async function waitUntilLoaded() {
  await waitFor(
    () => {
      expect(findHostElements(({ type }) => type === 'Text').length).toBeGreaterThan(0);
      expect(findHostElements(({ type }) => type === 'ActivityIndicator').length).toBe(0);
    },
    { timeout: LOAD_TIMEOUT_MS },
  );
  const emptyViews = findHostElements(
    ({ props, children }) => props.onLayout && children.length === 0,
  );
  await act(async () => emptyViews.forEach((view) => fireEvent(view, 'layout', LAYOUT_EVENT)));
}

/** Renders the root component that `startApp` registers for `device`. */
export async function launchApp(device) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  startApp(device);
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await waitUntilLoaded();
}
