import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Vibration } from 'react-native';

import { BreathCounter } from '@/features/measures/components/BreathCounter';

import appConfig from '../../mobile/app.json';
import { renderPart } from '../support/renderPart';

const advanceTimers = (ms) => act(() => jest.advanceTimersByTime(ms));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** Starts a count, taps `breathCount` times, and returns the `onRate` mock. */
function startCount(breathCount) {
  const onRate = jest.fn();
  renderPart(<BreathCounter petName="Biscuit" onRate={onRate} />);
  pressButton('Start counting');
  for (let index = 0; index < breathCount; index += 1) pressButton('Tap for each breath');
  return onRate;
}

test('12 taps in 30 seconds report a rate of 24', () => {
  const onRate = startCount(12);
  advanceTimers(30_000);
  expect(onRate.mock.calls).toEqual([[24]]);
});

test('no rate is reported before 30 seconds', () => {
  const onRate = startCount(12);
  advanceTimers(29_000);
  expect(onRate).not.toHaveBeenCalled();
});

test('a tap after the timer ends does not change the count', () => {
  startCount(12);
  advanceTimers(30_000);
  pressButton('12 breaths in 30 seconds');
  expect(screen.getByRole('button', { name: '12 breaths in 30 seconds' })).toBeOnTheScreen();
});

test('the device vibrates once when the timer ends', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  startCount(12);
  advanceTimers(60_000);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('the Android config does not block the VIBRATE permission', () => {
  expect(appConfig.expo.android.blockedPermissions).not.toContain('android.permission.VIBRATE');
});

test('a count is discarded when the app moves to the background', () => {
  const onRate = startCount(3);
  const [, onAppStateChange] = AppState.addEventListener.mock.calls.at(-1);
  act(() => onAppStateChange('background'));
  advanceTimers(60_000);
  expect(onRate).not.toHaveBeenCalled();
});
