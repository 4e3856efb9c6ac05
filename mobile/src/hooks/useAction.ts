import { useRef, useState } from 'react';

import { refusalOf } from '@/utils/refusalOf';

import { useToast } from './useToast';

/** Runs a press. While its promise is open it is busy and ignores more; a failure is shown. */
export function useAction(action?: () => unknown): { run: () => void; busy: boolean } {
  const toast = useToast();
  const locked = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(): void {
    if (locked.current) return;
    const outcome = action?.();
    if (!(outcome instanceof Promise)) return;
    locked.current = true;
    setBusy(true);
    outcome
      .catch((error: unknown) => toast(refusalOf(error).message))
      .finally(() => {
        locked.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
