import { useCallback, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Copy } from '@/components/common/Copy';
import { corner, leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { typeface } from '@/constants/typeScale';
import { ToastContext } from '@/hooks/useToast';
import type { ShowToast, ToastAction } from '@/hooks/useToast';
import { refusalOf } from '@/utils/refusalOf';

type Toast = { serial: number; message: string; action?: ToastAction };

const SHOWN_MS = 7_000;

export function ToastProvider({
  first,
  children,
}: PropsWithChildren<{ first?: string }>): ReactNode {
  const [toast, setToast] = useState<Toast | null>(first ? { serial: 0, message: first } : null);
  const show = useCallback<ShowToast>((message, action) => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    setToast((last) => ({ serial: (last?.serial ?? 0) + 1, message, action }));
  }, []);

  async function act(action: ToastAction): Promise<void> {
    try {
      await action.onPress();
    } catch (error) {
      show(refusalOf(error).message);
    }
  }

  const action = toast?.action;
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Snackbar
          key={toast.serial}
          visible
          role="status"
          duration={SHOWN_MS}
          onDismiss={() => setToast((shown) => (shown === toast ? null : shown))}
          action={
            action && {
              label: action.label,
              labelStyle: styles.actionLabel,
              contentStyle: styles.action,
              onPress: () => void act(action),
            }
          }
          wrapperStyle={styles.place}
          style={[styles.toast, !action && styles.passive]}
        >
          <Copy color={palette.page}>{toast.message}</Copy>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { bottom: leastHeight.tabBar },
  toast: { borderRadius: corner.card },
  passive: { pointerEvents: 'none' },
  action: { minHeight: leastHeight.touch },
  actionLabel: { fontFamily: typeface.bold },
});
