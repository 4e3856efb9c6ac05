import { createContext } from 'react';

import { useProvided } from '@/utils/contexts';

export type ToastAction = { label: string; onPress: () => unknown };
/** A `low` priority toast is dropped while a `normal` one, which may offer Undo, is visible. */
export type ToastPriority = 'normal' | 'low';

export type ShowToast = (message: string, action?: ToastAction, priority?: ToastPriority) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}
