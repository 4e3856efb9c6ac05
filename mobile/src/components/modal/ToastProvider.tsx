import { useCallback, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Copy } from '@/components/common/Copy';
import { corner, leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { typeface } from '@/constants/typeScale';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { ToastContext } from '@/hooks/useToast';
import type { ShowToast, ToastAction, ToastPriority } from '@/hooks/useToast';
import { refusalOf } from '@/utils/refusalOf';

type Toast = { serial: number; message: string; action?: ToastAction; priority?: ToastPriority };

const DURATION_MS = 7_000;

export function ToastProvider({
  first,
  children,
}: PropsWithChildren<{ first?: string }>): ReactNode {
  const [toast, setToast] = useState<Toast | null>(first ? { serial: 0, message: first } : null);
  // The window is not resized for the keyboard, which would cover a toast at a fixed offset.
  const keyboardHeight = useKeyboardHeight();
  const showToast = useCallback<ShowToast>((message, action, priority = 'normal') => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    setToast((previous) => {
      if (priority === 'low' && previous?.priority === 'normal') return previous;
      return { serial: (previous?.serial ?? 0) + 1, message, action, priority };
    });
  }, []);

  async function runAction(action: ToastAction): Promise<void> {
    try {
      await action.onPress();
    } catch (error) {
      showToast(refusalOf(error).message);
    }
  }

  const action = toast?.action;
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.serial}
          visible
          role="status"
          duration={DURATION_MS}
          onDismiss={() => setToast((current) => (current === toast ? null : current))}
          action={
            action && {
              label: action.label,
              labelStyle: styles.actionLabel,
              contentStyle: styles.action,
              onPress: () => void runAction(action),
            }
          }
          wrapperStyle={{ bottom: keyboardHeight + leastHeight.tabBar }}
          style={[styles.toast, !action && styles.passive]}
        >
          <Copy color={palette.page}>{toast.message}</Copy>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: corner.card },
  passive: { pointerEvents: 'none' },
  action: { minHeight: leastHeight.touch },
  actionLabel: { fontFamily: typeface.bold },
});
