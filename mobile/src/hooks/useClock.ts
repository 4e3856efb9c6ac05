import { localDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { MINUTE_MS } from '@sunpatch/rules/durations';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 15_000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The device's date. It moves on at midnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => localDay());
}

/** The start of the current minute, in milliseconds. */
export function useMinute(): number {
  return useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
