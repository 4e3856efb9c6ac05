import { AppState } from 'react-native';
import type { NativeEventSubscription } from 'react-native';

/** Calls `listener` each time the app's state changes to `active`. */
export function addForegroundListener(listener: () => void): NativeEventSubscription {
  return AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
}
