import { createContext } from 'react';

import { useProvided } from '@/utils/contexts';

export type ToastAction = { label: string; onPress: () => unknown };
export type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}
