import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Vibration } from 'react-native';

export const COUNT_SECONDS = 30;

const TICK_MS = 200;

type Count = { stage: 'ready' | 'counting' | 'done'; breaths: number; secondsLeft: number };

const READY: Count = { stage: 'ready', breaths: 0, secondsLeft: COUNT_SECONDS };

/** Counts taps for half a minute after the first, then hands on the rate for a whole one. */
export function useBreathCount(
  onRate: (rate: number) => void,
): Count & { tap: () => void; reset: () => void } {
  const [count, setCount] = useState(READY);
  const isCounting = count.stage === 'counting';
  const reset = (): void => setCount(READY);

  const finish = useEffectEvent(() => {
    setCount({ ...count, stage: 'done', secondsLeft: 0 });
    // Their eyes are on the pet, and a sound could wake it.
    Vibration.vibrate();
    if (count.breaths > 0) onRate((count.breaths * 60) / COUNT_SECONDS);
  });

  useEffect(() => {
    if (!isCounting) return;
    const endsAt = Date.now() + COUNT_SECONDS * 1_000;
    const timer = setInterval(() => {
      const secondsLeft = Math.ceil((endsAt - Date.now()) / 1_000);
      if (secondsLeft > 0) return setCount((last) => ({ ...last, secondsLeft }));
      clearInterval(timer);
      finish();
    }, TICK_MS);
    // A call in the middle would leave a count that is reassuringly low, and wrong.
    const leaving = AppState.addEventListener('change', () => setCount(READY));
    return () => {
      clearInterval(timer);
      leaving.remove();
    };
  }, [isCounting]);

  function tap(): void {
    setCount((last) => {
      if (last.stage === 'ready') return { ...last, stage: 'counting' };
      return last.stage === 'counting' ? { ...last, breaths: last.breaths + 1 } : last;
    });
  }

  return { ...count, tap, reset };
}
