import { createContext, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useProvided } from '@/utils/contexts';

import { Overlay, OverlayHost } from './Overlay';

type ConfirmOptions = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};
type ConfirmDialogProps = ConfirmOptions & { onResult: (confirmed: boolean) => void };
type ShowConfirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<ShowConfirm | null>(null);

/** Returns a function that shows a dialog, and resolves to whether the member confirmed. */
export function useConfirm(): ShowConfirm {
  return useProvided(ConfirmContext);
}

function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  onResult,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * 0.8;
  return (
    <Overlay
      role="alertdialog"
      label={title}
      onClose={() => onResult(false)}
      placement={styles.placement}
      panel={styles.panel}
    >
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.body}>
        <Copy variant="title" role="heading">
          {title}
        </Copy>
        <Copy style={styles.message}>{body}</Copy>
        <ActionButton
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => onResult(true)}
        />
        <ActionButton
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={() => onResult(false)}
        />
      </ScrollView>
    </Overlay>
  );
}

/** Renders the `OverlayHost` inside its context, so that `useConfirm` also works inside a sheet. */
export function ModalProvider({ children }: PropsWithChildren): ReactNode {
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);
  const showConfirm = useCallback<ShowConfirm>(
    (options) =>
      new Promise((resolve) => {
        setDialogProps({
          ...options,
          onResult(confirmed) {
            setDialogProps(null);
            resolve(confirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={showConfirm}>
      <OverlayHost>
        {children}
        {dialogProps && <ConfirmDialog {...dialogProps} />}
      </OverlayHost>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  placement: { padding: space.wide },
  panel: { backgroundColor: palette.page, borderRadius: corner.sheet },
  body: { gap: space.small, padding: space.wide },
  message: { marginBottom: space.medium },
});
